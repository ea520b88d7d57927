import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification } from "./notificationTypes";

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Prompts only while the system still allows it. Never rejects. */
export async function requestNotificationPermission(): Promise<boolean> {
  try {
    return (await Notifications.requestPermissionsAsync()).granted;
  } catch {
    return false;
  }
}

/** Shows it, if the rider allows notifications. Never rejects: the app shows the same news itself. */
export async function notify({
  id,
  channel,
  title,
  body,
  inSec,
}: LocalNotification): Promise<void> {
  try {
    if (Platform.OS === "android")
      await Notifications.setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: channel.urgent
          ? Notifications.AndroidImportance.HIGH
          : Notifications.AndroidImportance.DEFAULT,
        enableVibrate: true,
      });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: inSec
        ? {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: inSec,
            channelId: channel.id,
          }
        : Platform.OS === "android"
          ? { channelId: channel.id }
          : null,
    });
  } catch (error) {
    console.warn("A notification could not be shown.", error);
  }
}

/** Takes it back, whether it is shown or still to come. Never rejects. */
export async function cancelNotification(id: string): Promise<void> {
  await Promise.allSettled([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);
}
