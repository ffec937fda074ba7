import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Column } from '@/components/stack';

type CountUpdater = (update: (count: number) => number) => void;

const OverlayCountContext = createContext<CountUpdater | null>(null);

/** Draws overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <Column fill collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  label: string;
  /** Called for the Android back button and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. It is a portal, not a `Modal`, because iOS cannot present a modal
 * while another is closing, as when a menu action opens a confirmation. `children` render outside
 * the navigator, so they cannot use the route's hooks.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  // Subscribes once, because the listener that was added last handles the press.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
