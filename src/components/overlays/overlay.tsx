import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Column } from '@/components/stack';
import { useRequiredContext } from '@/ui/required-context';

interface OverlayStack {
  /** The open overlays, from the bottom one to the top one. */
  overlayIds: string[];
  setOverlayIds: (update: (overlayIds: string[]) => string[]) => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Draws overlays above `children`. Screen readers reach only what is on top. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <PortalProvider>
        <Column fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </Column>
      </PortalProvider>
    </OverlayStackContext>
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
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(OverlayStackContext, 'OverlayProvider');
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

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
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
