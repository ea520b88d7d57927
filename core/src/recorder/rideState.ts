import type { RideFigures, Split } from "../contract";
import {
  addPoint,
  filterJumps,
  flushJumpFilter,
  liveReadings,
  rideFigures,
  startJumpFilter,
  startMetrics,
  type JumpFilterState,
  type LiveReadings,
  type MetricsState,
} from "../ride";
import type { TrackPoint } from "../track";
import type { Shield } from "./attachments";
import type { Arrival } from "./fix";
import { assignLeg, beginPause, startLegs, type Legs } from "./pauses";
import {
  flushTimeline,
  inRidingOrder,
  lastMark,
  placeInTime,
  startTimeline,
  type Timeline,
} from "./timeline";

export type RideStatus = "recording" | "paused" | "finished";

export interface RideChoice {
  bikeId?: string | null;
  routeId?: string | null;
}

interface RideFacts extends Required<RideChoice> {
  id: string;
  status: RideStatus;
  startedAt: number;
  simulated: boolean;
  pointCount: number;
  lastPoint: TrackPoint | null;
  /** Every fix delivered so far, usable or not. */
  fixCount: number;
  /** When a usable fix last arrived, or else the rider started or resumed. */
  heardAt: number;
  /** The observer's state. */
  observed?: unknown;
}

/** All that is needed to carry on with a ride. Plain JSON of bounded size, changed in place. */
export interface RideState extends RideFacts {
  weightKg?: number;
  batchCount: number;
  /** Of the manual pauses that accepted points have passed. */
  pauseCount: number;
  legs: Legs;
  timeline: Timeline;
  jumps: JumpFilterState;
  metrics: MetricsState;
}

/** An unfinished ride as screens see it. */
export interface LiveRide extends RideFacts {
  hasFix: boolean;
  live: LiveReadings;
  figures: Omit<RideFigures, "splits"> | null;
}

/** Accepted points, and the kilometer splits that they finished. */
export interface Stretch {
  points: TrackPoint[];
  splits: Split[];
}

export function startRide(
  facts: Pick<RideState, "id" | "startedAt" | "weightKg"> &
    RideChoice & { simulated?: boolean },
): RideState {
  return {
    id: facts.id,
    status: "recording",
    startedAt: facts.startedAt,
    bikeId: facts.bikeId ?? null,
    routeId: facts.routeId ?? null,
    simulated: facts.simulated ?? false,
    weightKg: facts.weightKg,
    pointCount: 0,
    lastPoint: null,
    fixCount: 0,
    heardAt: facts.startedAt,
    batchCount: 0,
    pauseCount: 0,
    legs: startLegs(facts.startedAt),
    timeline: startTimeline(),
    jumps: startJumpFilter(),
    metrics: startMetrics(),
  };
}

/** Location updates run through pauses, and end only at Finish. */
export function isUnderWay(
  ride: { status: RideStatus } | null | undefined,
): boolean {
  return ride != null && ride.status !== "finished";
}

export function changeStatus(
  ride: RideState,
  status: RideStatus,
  at: number,
): void {
  const { pauses } = ride.legs;
  if (ride.status === "recording" && status !== "recording")
    beginPause(ride.legs, at, lastMark(ride.timeline)?.t, ride.heardAt);
  if (ride.status !== "recording" && status === "recording") {
    pauses[pauses.length - 1].to = at;
    ride.heardAt = at;
  }
  ride.status = status;
}

export function changeChoice(
  ride: RideState,
  { bikeId, routeId }: RideChoice,
): void {
  if (bikeId !== undefined) ride.bikeId = bikeId;
  if (routeId === undefined || routeId === ride.routeId) return;
  ride.routeId = routeId;
  ride.observed = undefined;
}

function append(
  ride: RideState,
  point: TrackPoint,
  into: Stretch,
  shield: Shield,
): void {
  if (ride.pointCount++ === 0) point.afterPause = false;
  if (point.afterPause) ride.pauseCount++;
  ride.lastPoint = { ...point };
  into.points.push(point);
  into.splits.push(...addPoint(ride.metrics, point));
  ride.observed = shield.observe(ride.observed, point, () =>
    liveReadings(ride.metrics),
  );
}

function screen(
  ride: RideState,
  candidates: TrackPoint[],
  into: Stretch,
  shield: Shield,
): void {
  for (const candidate of candidates) {
    for (const point of filterJumps(ride.jumps, candidate))
      append(ride, point, into, shield);
  }
}

/** Puts the fixes that pass every rule `into` the open stretch. False if all fell in a pause. */
export function takeArrivals(
  ride: RideState,
  arrivals: readonly Arrival[],
  into: Stretch,
  shield: Shield,
): boolean {
  let changed = false;
  for (const arrival of inRidingOrder(ride.timeline, arrivals)) {
    const sighting = assignLeg(ride.legs, arrival);
    if (!sighting) continue;
    changed = true;
    ride.heardAt = arrival.arrivedAt;
    screen(ride, placeInTime(ride.timeline, sighting), into, shield);
  }
  return changed;
}

/** At the end of a ride, no later fix will confirm those still in doubt. */
export function takeHeld(ride: RideState, into: Stretch, shield: Shield): void {
  screen(ride, flushTimeline(ride.timeline), into, shield);
  for (const point of flushJumpFilter(ride.jumps))
    append(ride, point, into, shield);
}

export function toLiveRide(ride: RideState, now: number): LiveRide {
  const {
    weightKg,
    batchCount,
    pauseCount,
    legs,
    timeline,
    jumps,
    metrics,
    ...facts
  } = ride;
  const { splits, ...figures } = rideFigures(metrics, [], weightKg);
  const rideNow = (ride.lastPoint?.t ?? 0) + now - ride.heardAt;
  return {
    ...facts,
    hasFix: lastMark(timeline) !== undefined,
    live:
      ride.status === "recording"
        ? liveReadings(metrics, rideNow)
        : { ...liveReadings(metrics), speedKmh: null, autoPaused: false },
    figures: ride.pointCount > 0 ? figures : null,
  };
}
