import type { DuePart } from "@ride-tracker/core/garage";
import { currentFormat, t } from ".";

/** The same words in the app and in the notification. */
export function reminderText({ bike, part }: DuePart): {
  title: string;
  body: string;
} {
  const { kilometers } = currentFormat();
  const urgency = part.wear === "overdue" ? "overdue" : "dueSoon";
  return {
    title: t(`garage.reminder.${urgency}`, { part: part.label }),
    body: t("garage.reminder.detail", {
      bike: bike.name,
      used: kilometers(part.kmSinceService).value,
      interval: kilometers(part.serviceIntervalKm).text,
    }),
  };
}
