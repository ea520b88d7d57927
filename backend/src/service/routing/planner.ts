import type {
  Bounds,
  PlannedRoute,
  RouteProfile,
  RouteRequest,
} from "@ride-tracker/core/contract";
import { toPosition } from "@ride-tracker/core/geo";
import { analyse } from "./analysis";
import { drawCourse } from "./course";
import { EngineError, type Engine } from "./engine";
import { HeightProfile } from "./heights";
import { findLeg, totalLength, type Leg, type Stop } from "./leg";
import { findLoop } from "./loop";
import { cannotPlan, checkRequest } from "./request";
import { traceLegs } from "./roads";

/** Without a limit, Valhalla silently moves a point up to 35 km to reach a road. */
const ROAD_WITHIN_M = 1000;
/** Valhalla's error codes. */
const NO_ROAD_CODES = [171];
const NO_PATH_CODES = [170, 442];
/** A round trip that misses its target by more than this share of it is no answer. */
const USELESS_MISS = 0.5;

function explain(error: unknown): never {
  const code = (error instanceof EngineError && error.code) || 0;
  if (NO_ROAD_CODES.includes(code))
    throw cannotPlan(
      "no_road_nearby",
      `A waypoint is more than ${ROAD_WITHIN_M} m from any road or path in the region.`,
    );
  if (NO_PATH_CODES.includes(code))
    throw cannotPlan("no_way", "No road or path joins these waypoints.");
  throw error;
}

async function legsThrough(
  engine: Engine,
  profile: RouteProfile,
  stops: Stop[],
): Promise<Leg[]> {
  const legs: Leg[] = [];
  for (let index = 1; index < stops.length; index++) {
    const leg = await findLeg(engine, profile, [
      stops[index - 1],
      stops[index],
    ]);
    if (leg) legs.push(leg);
  }
  if (legs.length > 0) return legs;
  throw cannotPlan("same_place", "The waypoints are all at the same place.");
}

async function legsRound(
  engine: Engine,
  profile: RouteProfile,
  start: Stop,
  targetM: number,
): Promise<Leg[]> {
  // The search passes over corners that have no road; a start that has none is an error.
  await findLeg(engine, profile, [start, start]);
  const legs = await findLoop({ engine, profile, start }, targetM);
  if (Math.abs(totalLength(legs) / targetM - 1) <= USELESS_MISS) return legs;
  throw cannotPlan(
    "no_round_trip",
    "The roads around this start allow no round trip of that length.",
  );
}

export async function planRoute(
  engine: Engine,
  bounds: Bounds,
  request: RouteRequest,
): Promise<PlannedRoute> {
  checkRequest(request, bounds);
  const { mode, profile, waypoints, targetKm } = request;
  const stops = waypoints.map((waypoint) => ({
    ...toPosition(waypoint),
    search_cutoff: ROAD_WITHIN_M,
  }));
  const targetM = mode === "loop" && targetKm ? targetKm * 1000 : null;
  const legs = await (
    targetM
      ? legsRound(engine, profile, stops[0], targetM)
      : legsThrough(engine, profile, stops)
  ).catch(explain);
  const roads = await traceLegs(engine, profile, legs);
  const heights = HeightProfile.of(legs);
  return {
    mode,
    profile,
    waypoints,
    ...drawCourse(legs, roads, heights),
    ...analyse({ profile, legs, roads: roads.flat(), heights, targetM }),
  };
}
