import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useApplication } from '@/hooks/use-application';
import { useSetting } from '@/hooks/use-setting';
import { PALETTES } from '@/ui/palette';
import { PaletteContext } from '@/ui/theme';

/** Derives the palette from the settings, and applies it to the system's own surfaces. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { services } = useApplication();
  const theme = useSetting('theme');
  const usesDynamicColor = useSetting('dynamicColor');
  const [dynamicColors] = useState(services.getDynamicColors);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const scheme = theme === 'system' ? systemScheme : theme;
  const palette =
    usesDynamicColor && dynamicColors
      ? { ...PALETTES[scheme], ...dynamicColors[scheme] }
      : PALETTES[scheme];

  useEffect(() => {
    services.setNativeTheme(theme);
  }, [services, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette.background]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
