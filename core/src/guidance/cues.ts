import type { Guidance } from "./guidance";

/** About twenty seconds ahead, at a brisk pace. */
const ANNOUNCE_TURN_M = 150;

export type Cue = "offCourse" | "backOnCourse" | "turnAhead" | "arrived";

function closeTurnAt(guidance: Guidance | undefined): number | null {
  const turn = guidance?.nextTurn;
  return turn && turn.inM <= ANNOUNCE_TURN_M ? turn.alongM : null;
}

/** What a rider who is not looking at the screen should be told of a change. */
export function cueBetween(
  before: Guidance | undefined,
  now: Guidance,
): Cue | null {
  if (
    now.status !== before?.status &&
    (now.status === "offCourse" || now.status === "arrived")
  )
    return now.status;
  const turnAt = closeTurnAt(now);
  if (turnAt !== null && turnAt !== closeTurnAt(before)) return "turnAhead";
  return before?.status === "offCourse" && now.status !== "offCourse"
    ? "backOnCourse"
    : null;
}
