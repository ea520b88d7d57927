import type { Reminder } from "@ride-tracker/core/recorder";
import type { Store } from "@ride-tracker/core/store";
import { AppState, Vibration } from "react-native";
import { cancelNotification, notify } from "../device/notifications";
import { t } from "../i18n";
import { adoptProfilePreferences } from "../i18n/profilePreferences";

/** One id for every reminder, so that each replaces the last. */
const NOTIFICATION_ID = "ride-reminder";
const PATTERN_MS = [0, 400, 200, 400];
/** Time enough to name a ride. */
const UNSAVED_AFTER_SEC = 300;

function send(reminder: Reminder | "unsaved", inSec?: number): Promise<void> {
  return notify({
    id: NOTIFICATION_ID,
    channel: { id: "ride", name: t("recorder.reminderChannel"), urgent: true },
    title: t(`recorder.reminders.${reminder}.title`),
    body: t(`recorder.reminders.${reminder}.body`),
    inSec,
  });
}

/** Works with no UI. */
export async function remindRider(
  reminder: Reminder,
  store: Store,
): Promise<void> {
  Vibration.vibrate(PATTERN_MS);
  // On screen, the offer to resume is there to see.
  if (reminder === "ridingWhilePaused" && AppState.currentState === "active")
    return;
  await adoptProfilePreferences(store);
  await send(reminder);
}

/** The system shows it, so it comes although the app is closed by then. */
export function remindToSave(): Promise<void> {
  return send("unsaved", UNSAVED_AFTER_SEC);
}

export function cancelReminder(): Promise<void> {
  return cancelNotification(NOTIFICATION_ID);
}
