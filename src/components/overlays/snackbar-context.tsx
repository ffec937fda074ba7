import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/ui/required-context';

const SHORT_TIMEOUT_MS = 4_000;
const LONG_TIMEOUT_MS = 8_000;

export interface SnackbarMessage {
  text: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Runs while the message is shown, and may dismiss it early. Returns its own cleanup. */
  subscribe?: (dismiss: () => void) => () => void;
}

/** Replaces the current message. Null dismisses it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'SnackbarProvider');
}

/** Holds the current message, so that it survives navigation. The focused screen draws it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const dismiss = (): void => setMessage((current) => (current === message ? null : current));
    const needsReadingTime = message.action !== undefined || message.detail !== undefined;
    const timer = setTimeout(dismiss, needsReadingTime ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    const unsubscribe = message.subscribe?.(dismiss);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [message]);

  return (
    <ShowSnackbarContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}
