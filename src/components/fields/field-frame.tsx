import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/stack';
import { createStyleHook } from '@/ui/theme';
import { radius } from '@/ui/tokens';

interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and error message that every form field has. */
export function FieldFrame({
  label,
  error,
  isFocused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <Column gap="xs" style={style}>
      <AppText aria-hidden variant="detailStrong" color="textMedium">
        {label}
      </AppText>
      <View style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </View>
      {hasError && (
        <AppText role="alert" variant="detailStrong" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.info, boxShadow: `0 0 0 1px ${palette.info}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
}));
