import { phone } from "./phone";

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: "timeInterval" };
export const setNotificationHandler = jest.fn();
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setNotificationChannelAsync = jest.fn(async () => null);

export const scheduleNotificationAsync = jest.fn(
  async ({ identifier, content, trigger }) => {
    const dueAt = Date.now() + 1000 * (trigger?.seconds ?? 0);
    phone.notifications.set(identifier, { ...content, dueAt });
    return identifier;
  },
);

const removeIf = (isDue) => async (identifier) => {
  if (phone.notifications.get(identifier)?.dueAt <= Date.now() === isDue)
    phone.notifications.delete(identifier);
};
export const dismissNotificationAsync = removeIf(true);
export const cancelScheduledNotificationAsync = removeIf(false);
