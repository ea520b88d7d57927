export interface LocalNotification {
  /** A later notification with the same id takes this one's place. */
  id: string;
  /** The category that Android lists in its settings, with a translated name. */
  channel: { id: string; name: string; urgent?: boolean };
  title: string;
  body: string;
  /** Shows it this much later. */
  inSec?: number;
}
