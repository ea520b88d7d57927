import type { LocalNotification } from "./notificationTypes";

const shown = new Map<string, Notification>();

export async function requestNotificationPermission(): Promise<boolean> {
  if (typeof Notification === "undefined") return false;
  return (await Notification.requestPermission()) === "granted";
}

export async function notify({
  id,
  title,
  body,
}: LocalNotification): Promise<void> {
  try {
    shown.set(id, new Notification(title, { body, tag: id }));
  } catch {
    // Mobile browsers show notifications only through a service worker.
  }
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}
