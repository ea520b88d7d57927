import type { TrackPoint } from "../track";
import type { Candidate } from "./fix";
import type { TimedPosition } from "./pace";
import { startRide, type RideState } from "./rideState";

interface HeldFixV1 {
  point: TrackPoint;
  arrivedAt: number;
}

/** What still matters of the state that release 0.1.0 wrote. It has no `version`. */
export interface RideStateV1 extends Pick<
  RideState,
  | "id"
  | "status"
  | "startedAt"
  | "bikeId"
  | "routeId"
  | "simulated"
  | "weightKg"
  | "fixCount"
  | "batchCount"
  | "observed"
> {
  heardAt: number;
  legs: { current: number; pauses: { from: number; to: number | null }[] };
  timeline: {
    recent: TimedPosition[];
    leg: number;
    offsetMs: number;
    ahead: HeldFixV1[];
    behind: HeldFixV1[];
  };
  jumps: { last: TrackPoint | null; held: TrackPoint[]; pauseOwed: boolean };
}

/** The same ride, except for its summary, which has to be made anew from its points. */
export function upgradeRideState(old: RideStateV1): RideState {
  const {
    status,
    fixCount,
    batchCount,
    observed,
    heardAt,
    legs,
    timeline,
    jumps,
  } = old;
  const ride = { ...startRide(old), status, fixCount, batchCount, observed };
  const pausedSinceLastPoint =
    legs.current !== timeline.leg ||
    jumps.pauseOwed ||
    jumps.held.some(({ afterPause }) => afterPause);
  const leg = pausedSinceLastPoint ? ride.leg + 2 : ride.leg;
  const held = ({ point, arrivedAt }: HeldFixV1): Candidate => ({
    ...point,
    arrivedAt,
    leg,
  });
  const heard = (point: TrackPoint): Candidate =>
    held({ point, arrivedAt: heardAt });

  ride.statusSince = legs.pauses.at(-1)?.from ?? ride.startedAt;
  ride.lastFixAt = timeline.recent.length > 0 ? heardAt : null;
  ride.filters.legs = {
    reached: leg,
    starts: legs.pauses.flatMap(({ from, to }) =>
      to === null ? [from] : [from, to],
    ),
    held: [],
  };
  ride.filters.steps = {
    recent: timeline.recent,
    leg,
    shiftMs: timeline.offsetMs,
    steppedBackFrom: null,
    ahead: timeline.ahead.map(held),
    behind: timeline.behind.map(held),
  };
  ride.filters.jumps = {
    last: jumps.last && heard(jumps.last),
    held: jumps.held.map(heard),
    pauseOwed: false,
  };
  return ride;
}

/** A state to go on from, for points whose own state is lost. Its summary has to be made too. */
export function stateForPoints(
  id: string,
  points: readonly TrackPoint[],
  batchCount: number,
): RideState {
  const { t, lat, lon } = points[points.length - 1];
  const ride = {
    ...startRide({ id, startedAt: points[0].t }),
    batchCount,
    lastFixAt: t,
  };
  ride.filters.legs = { reached: ride.leg, starts: [], held: [] };
  ride.filters.steps.recent = [{ t, lat, lon }];
  return ride;
}
