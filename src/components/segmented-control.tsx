import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null shows no selection, for a question that the user has not answered. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textMedium'}
                maxFontSizeMultiplier={1.5}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: palette.surfaceVariant,
  },
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.button - 3 },
  selected: { backgroundColor: palette.primary },
}));
