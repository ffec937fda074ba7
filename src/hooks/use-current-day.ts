import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApplication } from './use-application';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of today, and updates when the app returns from a night in the background. */
export function useCurrentDay(): Date {
  const { services } = useApplication();
  const dayStartMs = useSyncExternalStore(subscribeToAppState, () =>
    new Date(services.getCurrentTime()).setHours(0, 0, 0, 0),
  );
  return new Date(dayStartMs);
}
