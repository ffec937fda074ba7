import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

interface LeaveGuard {
  /** Disables the guard and calls `navigate`. */
  leaveScreen: (navigate: () => void) => void;
  /** True once `leaveScreen` has been called. */
  isLeaving: () => boolean;
}

/**
 * While `isEnabled`, the header button, the Android back button and the iOS swipe call
 * `onIntercept` instead of leaving the screen.
 */
export function useLeaveGuard(
  isEnabled: boolean,
  onIntercept: (resumeNavigation: () => void) => Promise<void>,
): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current) resumeNavigation();
    else void onIntercept(resumeNavigation);
  });

  function leaveScreen(navigate: () => void): void {
    isLeavingRef.current = true;
    // The user may have left during a slow write.
    if (navigation.isFocused()) navigate();
  }

  return { leaveScreen, isLeaving: () => isLeavingRef.current };
}
