import type { Attachments } from "@ride-tracker/core/recorder";

/** What rides along with the recorder. This loads with no UI too. */
export const attachments: Attachments = {
  onFault: (error) => console.warn(error),
};
