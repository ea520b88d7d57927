import { MINUTE_MS, SECOND_MS } from "../time";

// The one place that relates the phone's clock, which dates the rider's commands, to the fixes'.
// A fix seems as old as the clocks differ, plus the time that it waited. Waiting ends, and a
// difference lasts, so an age that the deliveries keep is the difference.

/** Deliveries jitter by this much. */
export const CLOCK_SLACK_MS = 2 * SECOND_MS;
/** A busy system can deliver evenly late for a while. */
const NEW_OFFSET_AFTER_MS = MINUTE_MS;

/** A fix's own time, and the phone's when it was delivered. */
interface Delivered {
  t: number;
  arrivedAt: number;
}

/** Plain JSON. */
export interface PhoneClock {
  /** The phone's clock minus the fixes'. Taken to be 0 until it is `measured`. */
  offsetMs: number;
  measured: boolean;
  /** The first of the latest deliveries, if they all speak for another offset. */
  dissent: Delivered | null;
}

export function startPhoneClock(): PhoneClock {
  return { offsetMs: 0, measured: false, dissent: null };
}

const ageOf = ({ t, arrivedAt }: Delivered): number => arrivedAt - t;

/** `early` is a fix that is dated in the future. */
export function timingOf(
  { offsetMs }: PhoneClock,
  fix: Delivered,
): "early" | "onTime" | "late" {
  const delayMs = ageOf(fix) - offsetMs;
  if (delayMs > CLOCK_SLACK_MS) return "late";
  return delayMs < -CLOCK_SLACK_MS ? "early" : "onTime";
}

/** When a fix was taken, on the phone's clock. */
export function takenAt({ offsetMs }: PhoneClock, fix: Delivered): number {
  return Math.min(fix.t + offsetMs, fix.arrivedAt);
}

function hasLasted(
  clock: PhoneClock,
  first: Delivered,
  newest: Delivered,
): boolean {
  return (
    Math.min(newest.t - first.t, newest.arrivedAt - first.arrivedAt) >=
    (clock.measured ? NEW_OFFSET_AFTER_MS : CLOCK_SLACK_MS)
  );
}

/** Takes the newest fix of a delivery, usable or not, and changes `clock`. */
export function compareClocks(clock: PhoneClock, newest: Delivered): void {
  const ageMs = ageOf(newest);
  const { dissent, measured, offsetMs } = clock;
  if (timingOf(clock, newest) === "onTime") {
    // The youngest fix waited least.
    clock.offsetMs = measured ? Math.min(offsetMs, ageMs) : ageMs;
  } else if (!dissent || Math.abs(ageMs - ageOf(dissent)) > CLOCK_SLACK_MS) {
    clock.dissent = newest;
    return;
  } else if (hasLasted(clock, dissent, newest)) {
    clock.offsetMs = ageMs;
  } else return;
  clock.measured = true;
  clock.dissent = null;
}
