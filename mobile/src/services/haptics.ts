import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** A device without haptics rejects, and that is no reason to disturb the player. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  tick: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  refusal: (): void => play(notificationAsync(NotificationFeedbackType.Warning)),
};
