import { MINUTE_MS } from "../time";
import { currentLeg } from "./legs";
import type { RideState } from "./rideState";
import { isGrowing } from "./waiting";

const REMIND_AFTER_MS = 15 * MINUTE_MS;

/** What a rider whose phone is in a pocket should be told. */
export type Reminder = "ridingWhilePaused" | "standstill";

function standingMs(ride: RideState, at: number): number {
  const { stops, metrics } = ride.summary;
  const sinceCommandMs = at - ride.statusSince;
  if (ride.status === "paused") return sinceCommandMs;
  const stoodMs = metrics.motion.standstill
    ? (stops.current?.stop.stoodMs ?? 0)
    : 0;
  // Indoors no usable fix may come at all.
  return Math.min(sinceCommandMs, stoodMs + at - (ride.lastFixAt ?? 0));
}

/** What calls for a reminder now, and since when. */
function causeOf(ride: RideState, at: number): [Reminder, number] | null {
  const { status, waiting, filters, summary, startedAt } = ride;
  if (status === "finished") return null;
  if (isGrowing(waiting, currentLeg(filters.legs))) {
    const { cause, from } = waiting.stretches[waiting.stretches.length - 1];
    return cause === "pause" ? ["ridingWhilePaused", from] : null;
  }
  if (standingMs(ride, at) < REMIND_AFTER_MS) return null;
  return [
    "standstill",
    summary.stops.current?.stop.t ?? summary.lastPoint?.t ?? startedAt,
  ];
}

/** The reminder that is due at `at`, once for each cause. Changes `ride`. */
export function takeReminder(ride: RideState, at: number): Reminder | null {
  const [reminder, since] = causeOf(ride, at) ?? [];
  if (!reminder || since === undefined || since <= ride.remindedOf) return null;
  ride.remindedOf = since;
  return reminder;
}
