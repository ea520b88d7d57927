import type { CourseTurn, Guidance } from "@ride-tracker/core/guidance";
import { SECOND_MS } from "@ride-tracker/core/ride";
import { currentFormat, t } from "../i18n";

function turnText({ type, street, exit }: CourseTurn): string {
  const instruction =
    type === "roundabout" && exit
      ? t("guidance.roundaboutExit", { exit })
      : t(`guidance.turn.${type}`);
  return street
    ? t("guidance.ontoStreet", { instruction, street })
    : instruction;
}

/** The next turn, or why there is none. */
export function instructionText({ status, nextTurn }: Guidance): string {
  if (nextTurn) return turnText(nextTurn);
  return t(`guidance.${status === "onCourse" ? "finding" : status}`);
}

export function remainingText({ remainingM, remainingSec }: Guidance): string {
  const format = currentFormat();
  const distance = format.distance(remainingM).text;
  if (remainingSec === null) return t("guidance.remaining", { distance });
  const time = format.date(Date.now() + remainingSec * SECOND_MS, "time");
  return t("guidance.remainingWithEta", { distance, time });
}
