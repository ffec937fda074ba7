import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/ui/theme';

/** A stack navigator whose screens draw their own header. */
export function ScreenStack(): ReactElement {
  const { background } = usePalette();
  const prefersReducedMotion = useReducedMotion();
  return (
    // The navigator's own background is visible during a transition.
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack
        screenOptions={{ headerShown: false, animation: prefersReducedMotion ? 'none' : 'default' }}
      />
    </ThemeProvider>
  );
}
