import type { DuePart } from "@ride-tracker/core/garage";
import { currentFormat, t } from ".";
import { partName } from "./names";

/** The same words in the app and in the notification. */
export function reminderText({ bike, part }: DuePart): {
  title: string;
  body: string;
} {
  const { kilometers, kilometersDone } = currentFormat();
  const urgency = part.wear === "overdue" ? "overdue" : "dueSoon";
  return {
    title: t(`garage.reminder.${urgency}`, { part: partName(part) }),
    body: t("garage.reminder.detail", {
      bike: bike.name,
      used: kilometersDone(part.kmSinceService).value,
      interval: kilometers(part.serviceIntervalKm).text,
    }),
  };
}
