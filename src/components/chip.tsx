import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleName?: string;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'switch';
  /** The state of a radio or switch chip. */
  checked?: boolean;
  variant?: 'outlined' | 'tonal' | 'plain';
  size?: 'regular' | 'large';
}

export function Chip({
  label,
  onPress,
  accessibleName,
  icon,
  role,
  checked,
  variant = 'outlined',
  size = 'regular',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = checked ? 'tonal' : variant;
  const contentColor = appearance === 'outlined' ? 'textMedium' : 'info';
  const leadingIcon = checked ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          styles[size],
          styles[appearance],
          checked && !icon && styles.withCheckMark,
        ]}
      >
        {leadingIcon && <Icon source={leadingIcon} color={contentColor} size={16} />}
        <AppText variant="bodyStrong" color={contentColor} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.sheet,
    paddingVertical: 2,
  },
  regular: { minHeight: 36, paddingHorizontal: spacing.md },
  large: { minHeight: 48, paddingHorizontal: 18 },
  // Gives up the mark's width, so that choosing a chip does not move its neighbors.
  withCheckMark: { paddingHorizontal: 7 },
  outlined: { borderColor: palette.outline, backgroundColor: palette.surface },
  tonal: { backgroundColor: palette.infoContainer },
  plain: { paddingHorizontal: 0 },
}));
