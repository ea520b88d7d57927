import type { LocalNotification } from "./notificationTypes";

const shown = new Map<string, Notification>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

export async function requestNotificationPermission(): Promise<boolean> {
  if (typeof Notification === "undefined") return false;
  return (await Notification.requestPermission()) === "granted";
}

async function show({ id, title, body }: LocalNotification): Promise<void> {
  // Mobile browsers show notifications only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker) await worker.showNotification(title, { body, tag: id });
  else shown.set(id, new Notification(title, { body, tag: id }));
}

/** One that is still to come is lost with the page. */
export async function notify(notification: LocalNotification): Promise<void> {
  const { id, inSec = 0 } = notification;
  clearTimeout(timers.get(id));
  // It fails where the rider has not allowed notifications.
  const showNow = (): void => void show(notification).catch(() => undefined);
  timers.set(id, setTimeout(showNow, inSec * 1000));
}

export async function cancelNotification(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  shown.get(id)?.close();
  shown.delete(id);
  const worker = await navigator.serviceWorker?.getRegistration();
  for (const open of (await worker?.getNotifications({ tag: id })) ?? [])
    open.close();
}
