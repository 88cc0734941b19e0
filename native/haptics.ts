import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '@/types/adapters.type';

const FEEDBACK_FUNCTIONS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export function createHaptics(onError: (error: unknown) => void): Haptics {
  return { playFeedback: (kind) => void FEEDBACK_FUNCTIONS[kind]().catch(onError) };
}
