import {
  getMaterial3Theme,
  isDynamicThemeSupported,
  type Material3Scheme,
} from '@pchmn/expo-material3-theme';

import type { BaseColors, DynamicColors } from '@/domain/dynamic-colors';

function mapSharedRoles(scheme: Material3Scheme): Omit<BaseColors, 'background' | 'surface'> {
  return {
    surfaceVariant: scheme.surfaceContainerHigh,
    outline: scheme.surfaceVariant,
    controlOutline: scheme.outline,
    textHigh: scheme.onSurface,
    textMedium: scheme.onSurfaceVariant,
    textLow: scheme.onSurfaceVariant,
    primary: scheme.primary,
    onPrimary: scheme.onPrimary,
  };
}

export function getDynamicColors(): DynamicColors | null {
  if (!isDynamicThemeSupported) return null;
  const { light, dark } = getMaterial3Theme();
  // Cards are lighter than the background in both schemes.
  return {
    light: {
      ...mapSharedRoles(light),
      background: light.surfaceContainerLow,
      surface: light.surfaceContainerLowest,
    },
    dark: {
      ...mapSharedRoles(dark),
      background: dark.surfaceContainerLowest,
      surface: dark.surfaceContainerLow,
    },
  };
}
