import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorRole } from '@/ui/palette';
import { createStyleHook } from '@/ui/theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  floating: 'onPrimary',
  secondary: 'textHigh',
  destructive: 'onStatus',
  text: 'info',
  destructiveText: 'error',
} satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {icon && <Icon source={icon} color={contentColor} size={20} />}
      <AppText variant="label" color={contentColor} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: palette.primary },
  floating: {
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.card,
    backgroundColor: palette.primary,
    boxShadow: FLOATING_SHADOW,
  },
  secondary: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
  destructive: { backgroundColor: palette.error },
  text: { minHeight: MIN_TOUCH_SIZE },
  destructiveText: { minHeight: MIN_TOUCH_SIZE },
}));
