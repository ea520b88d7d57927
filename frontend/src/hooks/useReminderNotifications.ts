import { watchReminders } from "@ride-tracker/core/garage";
import { useEffect } from "react";
import { useOptionalAccount } from "../context/AccountContext";
import { notify } from "../device/notifications";
import { t } from "../i18n";
import { reminderText } from "../i18n/reminderText";

/** Sends the service reminders, whichever screen saved the ride. Mounted once. */
export function useReminderNotifications(): void {
  const store = useOptionalAccount()?.store;
  useEffect(
    () =>
      store &&
      watchReminders(store, (due) =>
        notify({
          id: `service-${due.part.id}`,
          channel: { id: "service", name: t("garage.reminder.channel") },
          ...reminderText(due),
        }),
      ),
    [store],
  );
}
