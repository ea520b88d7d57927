import * as Haptics from "expo-haptics";

// A device without a motor rejects, and nothing depends on the buzz.
const play = (feedback: Promise<void>): void =>
  void feedback.catch(() => undefined);

export const haptics = {
  select: (): void => play(Haptics.selectionAsync()),
  impact: (): void =>
    play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void =>
    play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
