import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function playHaptic(): void {
  // A device without a vibrator rejects; the action itself must still succeed.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

/** Confirms a tick or a move to a user who is not looking at the screen. */
export function announceAction(message: string): void {
  playHaptic();
  AccessibilityInfo.announceForAccessibility(message);
}
