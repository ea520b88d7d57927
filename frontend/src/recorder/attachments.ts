import type { Attachments } from "@ride-tracker/core/recorder";
import { routeFollower } from "../guidance/routeFollower";
import { rideSensors } from "../sensors";

/** What rides along with the recorder. This loads with no UI too. */
export const attachments: Attachments = {
  sensors: rideSensors,
  observer: routeFollower,
  onFault: (error) => console.warn(error),
};
