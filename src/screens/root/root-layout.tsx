import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ScreenStack } from '@/components/layout/screen-stack';
import { ConfirmationProvider } from '@/components/overlays/confirmation';
import { OverlayProvider } from '@/components/overlays/overlay';
import { useApplication } from '@/hooks/use-application';
import { FONT_ASSETS } from '@/ui/fonts';

export function RootLayout(): ReactElement | null {
  const { settingsStore } = useApplication();
  const hasSettings = useStore(settingsStore.state, (state) => state.isLoaded);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  // Nothing renders before the settings are read, so the wrong theme is never shown.
  const isReady = hasSettings && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <OverlayProvider>
          <ConfirmationProvider>
            <ScreenStack />
          </ConfirmationProvider>
        </OverlayProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
