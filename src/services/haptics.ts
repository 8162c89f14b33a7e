import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: (): Promise<void> => selectionAsync(),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  error: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

/** Ignores failure: a phone without a vibration motor rejects the call. */
export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
