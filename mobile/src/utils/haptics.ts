import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const hapticEffects = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export function triggerHaptic(kind: keyof typeof hapticEffects): void {
  hapticEffects[kind]().catch((error: unknown) => console.warn('Haptic feedback failed', error));
}
