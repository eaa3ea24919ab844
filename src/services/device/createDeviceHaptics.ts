import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../Haptics';

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  tick: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(kind) {
      FEEDBACK_BY_KIND[kind]().catch(console.warn);
    },
  };
}
