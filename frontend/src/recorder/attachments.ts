import type { Attachments } from "@ride-tracker/core/recorder";
import { routeFollower } from "../guidance/routeFollower";
import { rideSensors } from "../sensors";
import { remindRider } from "./reminders";

/** What rides along with the recorder. This loads with no UI too. */
export const attachments: Attachments = {
  sensors: rideSensors,
  observer: routeFollower,
  onReminder: (reminder, store) =>
    void remindRider(reminder, store).catch(console.warn),
  onFault: (error) => console.warn(error),
};
