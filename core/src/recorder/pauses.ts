import { MINUTE_MS } from "../ride";
import type { Arrival } from "./fix";

/** A fix that seems older than this on arrival is on another clock than the phone's. */
const LONGEST_DELAY_MS = 2 * MINUTE_MS;

/** The rider's Pause or Stop, and Resume, on the phone's clock. */
interface Pause {
  from: number;
  to: number | null;
  /** The last fix before it, if that was on the phone's clock: what lies between is only late. */
  lastFixAt: number | null;
}

/** The stretches between pauses. Fixes arrive late, so each is sorted in by its own time. */
export interface Legs {
  /** The number of the leg that fixes have reached, and when the rider began it. */
  current: number;
  beganAt: number;
  /** The pauses that no fix has passed yet, oldest first. */
  pauses: Pause[];
}

export interface Sighting extends Arrival {
  leg: number;
  legBeganAt: number;
}

export function startLegs(at: number): Legs {
  return { current: 0, beganAt: at, pauses: [] };
}

export function beginPause(
  legs: Legs,
  at: number,
  lastFixAt: number | undefined,
  heardAt: number,
): void {
  const onPhoneClock =
    lastFixAt !== undefined && heardAt - lastFixAt <= LONGEST_DELAY_MS;
  legs.pauses.push({
    from: at,
    to: null,
    lastFixAt: onPhoneClock ? lastFixAt : null,
  });
}

function wasTakenBefore(
  moment: number,
  { point, arrivedAt }: Arrival,
): boolean {
  const clockSteppedBack = arrivedAt < moment;
  return (
    point.t < moment &&
    !clockSteppedBack &&
    arrivedAt - point.t <= LONGEST_DELAY_MS
  );
}

/** Gives a fix its leg, or `null` if it was taken during a pause. Changes `legs`. */
export function assignLeg(legs: Legs, arrival: Arrival): Sighting | null {
  const { t } = arrival.point;
  while (legs.pauses.length > 0) {
    const { from, to, lastFixAt } = legs.pauses[0];
    const wasAwaited = t > (lastFixAt ?? Infinity) && t <= from;
    if (wasAwaited || t === from || wasTakenBefore(from, arrival)) break;
    if (to === null || wasTakenBefore(to, arrival)) return null;
    legs.pauses.shift();
    legs.current++;
    legs.beganAt = to;
  }
  return { ...arrival, leg: legs.current, legBeganAt: legs.beganAt };
}
