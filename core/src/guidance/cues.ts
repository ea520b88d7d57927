import type { Guidance } from "./guidance";

/** About twenty seconds ahead, at a brisk pace. */
const ANNOUNCE_TURN_M = 150;

export type Cue =
  "offCourse" | "wrongWay" | "backOnCourse" | "turnAhead" | "arrived";

function closeTurnAt(guidance: Guidance | undefined): number | null {
  const turn = guidance?.nextTurn;
  return turn && turn.inM <= ANNOUNCE_TURN_M ? turn.alongM : null;
}

/** What a rider who is not looking at the screen should be told of a change. */
export function cueBetween(
  before: Guidance | undefined,
  now: Guidance,
): Cue | null {
  const { status } = now;
  const newsworthy = status !== "finding" && status !== "onCourse";
  if (newsworthy && status !== before?.status) return status;
  const turnAt = closeTurnAt(now);
  if (turnAt !== null && turnAt !== closeTurnAt(before)) return "turnAhead";
  const wasAstray =
    before?.status === "offCourse" || before?.status === "wrongWay";
  return wasAstray && !newsworthy ? "backOnCourse" : null;
}
