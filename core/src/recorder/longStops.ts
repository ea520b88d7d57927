import type { RideFigures } from "../contract";
import { metersBetween } from "../geo";
import { type SkippedGaps } from "../ride";
import { MINUTE_MS } from "../time";
import type { TimedPosition } from "./pace";

/** Time enough to load a bike into a car. */
const LONG_STOP_MS = 5 * MINUTE_MS;
/** Drift and a stroll stay within this of where the rider stopped. */
const STOP_RADIUS_M = 150;
/** For this long, a rider who halts again nearby is still arriving. */
const ARRIVING_MS = 2 * MINUTE_MS;
/** Past this many, the shortest is forgotten, so that the ride's state stays bounded. */
const MAX_STOPS = 30;

/** The ride as it would be if it ended at its point of time `t`. */
export interface Ending {
  t: number;
  figures: Omit<RideFigures, "splits">;
  skipped: SkippedGaps;
}

export interface Stop extends Ending {
  stoodMs: number;
}

/** Plain JSON. */
export interface Stops {
  /** The long stops that the rider has left. */
  past: Stop[];
  /** The place where the rider last halted, until they leave it. */
  current: { arrival: TimedPosition; stop: Stop } | null;
}

export function startStops(): Stops {
  return { past: [], current: null };
}

const isLong = ({ stoodMs }: Stop): boolean => stoodMs >= LONG_STOP_MS;

/** Notes that the rider, or their fixes, came to a halt at the ride's last point. */
export function noteHalt(
  stops: Stops,
  { t, lat, lon }: TimedPosition,
  ending: () => Ending,
): void {
  const arrival = stops.current?.arrival ?? { t, lat, lon };
  if (t - arrival.t <= ARRIVING_MS)
    stops.current = { arrival, stop: { ...ending(), stoodMs: 0 } };
}

/** Takes the next point. `stoodUntil` is how long the rider may have stayed if it lies elsewhere. */
export function notePosition(
  stops: Stops,
  point: TimedPosition,
  stoodUntil: number,
): void {
  if (!stops.current) return;
  const { arrival, stop } = stops.current;
  const left = metersBetween(arrival, point) > STOP_RADIUS_M;
  stop.stoodMs = (left ? stoodUntil : point.t) - stop.t;
  if (!left) return;
  stops.current = null;
  if (!isLong(stop) || stops.past.push(stop) <= MAX_STOPS) return;
  const shortest = stops.past.reduce((a, b) => (b.stoodMs < a.stoodMs ? b : a));
  stops.past = stops.past.filter((other) => other !== shortest);
}

/** Oldest first, with the one that the rider is still at. */
export function longStops({ past, current }: Stops): Stop[] {
  return current && isLong(current.stop)
    ? [...past, { ...current.stop }]
    : [...past];
}
