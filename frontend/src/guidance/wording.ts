import type { TurnType } from "@ride-tracker/core/contract";
import type {
  CourseTurn,
  Guidance,
  WayBack,
} from "@ride-tracker/core/guidance";
import { SECOND_MS } from "@ride-tracker/core/time";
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

type Side = Exclude<TurnType, `${string}_${"left" | "right"}`>;
const sideOf = (type: TurnType): Side =>
  type.replace(/^(slight|sharp|keep)_/, "") as Side;

const COMPASS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

/** By the compass, since the map always has north at the top. */
export function wayBackText({ distanceM, bearing }: WayBack): string {
  return t("guidance.wayBack", {
    distance: currentFormat().shortDistance(distanceM).text,
    direction: t(
      `guidance.compass.${COMPASS[(Math.round(bearing / 45) + 8) % 8]}`,
    ),
  });
}

/** The next turn, or why there is none. */
export function instructionText({
  status,
  nextTurn,
  thenTurns = [],
}: Guidance): string {
  if (nextTurn && thenTurns.length === 0) return turnText(nextTurn);
  if (nextTurn)
    return thenTurns.reduce(
      (first, type) => t(`guidance.then.${sideOf(type)}`, { first }),
      turnText({ ...nextTurn, street: null }),
    );
  return t(`guidance.${status === "onCourse" ? "finding" : status}`);
}

export function remainingText({ remainingM, remainingSec }: Guidance): string {
  const format = currentFormat();
  const distance = format.distance(remainingM).text;
  if (remainingSec === null) return t("guidance.remaining", { distance });
  const time = format.date(Date.now() + remainingSec * SECOND_MS, "time");
  return t("guidance.remainingWithEta", { distance, time });
}
