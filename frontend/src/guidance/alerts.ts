import type { Cue, Guidance } from "@ride-tracker/core/guidance";
import { AppState, Vibration } from "react-native";
import { cancelNotification, notify } from "../device/notifications";
import { currentFormat, t } from "../i18n";
import { instructionText, remainingText, wayBackText } from "./wording";

/** One id for every cue, so that each replaces the last. */
const NOTIFICATION_ID = "guidance";
/** Each can be told from the others without a look. */
const VIBRATIONS_MS = {
  turnAhead: [0, 300],
  wrongWay: [0, 500, 200, 500],
  offCourse: [0, 500, 200, 500, 200, 500],
  arrived: [0, 150, 100, 150, 100, 800],
};

export function clearGuidanceAlert(): void {
  void cancelNotification(NOTIFICATION_ID);
}

function detailOf(guidance: Guidance): string {
  if (guidance.wayBack) return wayBackText(guidance.wayBack);
  if (!guidance.nextTurn) return "";
  return t("guidance.turnAhead", {
    distance: currentFormat().shortDistance(guidance.nextTurn.inM).text,
    remaining: remainingText(guidance),
  });
}

/** With the screen locked, a notification says what the overlay would show. */
export async function alertRider(cue: Cue, guidance: Guidance): Promise<void> {
  if (cue === "backOnCourse") return clearGuidanceAlert();
  Vibration.vibrate(VIBRATIONS_MS[cue]);
  if (AppState.currentState === "active") return;
  await notify({
    id: NOTIFICATION_ID,
    channel:
      cue === "offCourse"
        ? {
            id: "off-course",
            name: t("guidance.offCourseChannel"),
            urgent: true,
          }
        : { id: "turns", name: t("guidance.turnChannel") },
    title: instructionText(guidance),
    body: detailOf(guidance),
  });
}
