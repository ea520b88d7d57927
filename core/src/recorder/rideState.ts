import { liveReadings, type LiveReadings } from "../ride";
import { SECOND_MS } from "../time";
import type { TrackPoint } from "../track";
import { startFilters, type Filters } from "./filters";
import { currentLeg, isPause } from "./legs";
import { longStops, type Ending, type Stop } from "./longStops";
import { endingOf, startSummary, type Summary } from "./summary";
import { startWaiting, type Waiting, type WaitingStretch } from "./waiting";

export const RIDE_STATE_VERSION = 2;
/** Less than this is the drift of a phone that went nowhere. */
const MIN_RIDE_M = 20;
/** Without a fix for this long, the speed is not known. */
const STALE_AFTER_MS = 8 * SECOND_MS;

export type RideStatus = "recording" | "paused" | "finished";

export interface RideChoice {
  bikeId?: string | null;
  routeId?: string | null;
  /** Follows the route from its start, even if it is the one that was followed. */
  isNewLap?: boolean;
}

interface RideFacts extends Required<Omit<RideChoice, "isNewLap">> {
  id: string;
  status: RideStatus;
  /** These three are on the phone's clock. */
  startedAt: number;
  statusSince: number;
  /** When the newest usable fix was taken. */
  lastFixAt: number | null;
  simulated: boolean;
  /** Every fix delivered so far, usable or not. */
  fixCount: number;
  /** The observer's state. */
  observed?: unknown;
}

/** All that is needed to carry on with a ride. Plain JSON of bounded size, changed in place. */
export interface RideState extends RideFacts {
  version: typeof RIDE_STATE_VERSION;
  weightKg?: number;
  batchCount: number;
  /** The leg of the last point. A point of a later one comes after a pause. */
  leg: number;
  /** The last cause for a reminder, by the ride's time at which it began. */
  remindedOf: number;
  filters: Filters;
  summary: Summary;
  waiting: Waiting;
}

/** An unfinished ride as screens see it. */
export interface LiveRide extends RideFacts, Pick<Ending, "skipped"> {
  pointCount: number;
  lastPoint: TrackPoint | null;
  live: LiveReadings;
  figures: Ending["figures"] | null;
  /** Fixes have come before, and none in the last few seconds. */
  stale: boolean;
  /** Whether it went anywhere. */
  canSave: boolean;
  /** Where it can be ended instead of at its last point. */
  stops: Stop[];
  /** `resumes` marks the one from the current pause. */
  waiting: (WaitingStretch & { resumes: boolean })[];
}

export function startRide(
  facts: Pick<RideState, "id" | "startedAt" | "weightKg"> &
    RideChoice & { simulated?: boolean },
): RideState {
  return {
    version: RIDE_STATE_VERSION,
    id: facts.id,
    status: "recording",
    startedAt: facts.startedAt,
    statusSince: facts.startedAt,
    lastFixAt: null,
    bikeId: facts.bikeId ?? null,
    routeId: facts.routeId ?? null,
    simulated: facts.simulated ?? false,
    weightKg: facts.weightKg,
    fixCount: 0,
    batchCount: 0,
    leg: 1,
    remindedOf: 0,
    filters: startFilters(facts.startedAt),
    summary: startSummary(),
    waiting: startWaiting(),
  };
}

/** Location updates run through pauses, and end only at Finish. */
export function isUnderWay(
  ride: { status: RideStatus } | null | undefined,
): boolean {
  return ride != null && ride.status !== "finished";
}

export function wentSomewhere({ distanceM }: { distanceM: number }): boolean {
  return distanceM >= MIN_RIDE_M;
}

export function changeStatus(
  ride: RideState,
  status: RideStatus,
  at: number,
): void {
  if (status === ride.status) return;
  const { starts } = ride.filters.legs;
  starts.push(at);
  // Stop ends a pause too: what the rider adds from that pause must not reach past it.
  if (ride.status === "paused" && status === "finished") starts.push(at);
  ride.waiting.lately = [];
  ride.status = status;
  ride.statusSince = at;
}

export function changeChoice(
  ride: RideState,
  { bikeId, routeId, isNewLap }: RideChoice,
): void {
  if (bikeId !== undefined) ride.bikeId = bikeId;
  if (routeId === undefined || (routeId === ride.routeId && !isNewLap)) return;
  ride.routeId = routeId;
  ride.observed = undefined;
}

export function toLiveRide(ride: RideState, now: number): LiveRide {
  const {
    version,
    weightKg,
    batchCount,
    leg,
    remindedOf,
    filters,
    summary,
    waiting,
    ...facts
  } = ride;
  const { figures, skipped } = endingOf(summary, weightKg);
  const stale = now - (ride.lastFixAt ?? now) >= STALE_AFTER_MS;
  const live = liveReadings(summary.metrics);
  return {
    ...facts,
    pointCount: summary.pointCount,
    lastPoint: summary.lastPoint,
    live:
      ride.status === "recording" && !stale
        ? live
        : { ...live, speedKmh: null, autoPaused: false },
    stale,
    figures: summary.pointCount > 0 ? figures : null,
    skipped,
    canSave: wentSomewhere(figures),
    stops: longStops(summary.stops).filter((stop) =>
      wentSomewhere(stop.figures),
    ),
    waiting: waiting.stretches.map(({ leg, ...stretch }) => ({
      ...stretch,
      resumes: isPause(leg) && leg === currentLeg(filters.legs),
    })),
  };
}
