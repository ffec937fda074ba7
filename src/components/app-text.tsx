import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { typography, type TextVariant } from '@/ui/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textHigh',
  centered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'], textAlign: 'left' },
  centered: { textAlign: 'center' },
});
