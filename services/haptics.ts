import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '.';

/** Feedback only accompanies a visible change, so a phone without a vibrator needs no fallback. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export const haptics: Haptics = {
  playTick: () => ignoreFailure(selectionAsync()),
  playRejection: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
};
