import type {
  Bounds,
  PlannedRoute,
  RouteRequest,
} from "@ride-tracker/core/contract";
import { toPosition } from "@ride-tracker/core/geo";
import { analyse } from "./analysis";
import { drawCourse } from "./course";
import { EngineError, type Engine } from "./engine";
import { HeightProfile } from "./heights";
import {
  findLeg,
  totalLength,
  type Leg,
  type Router,
  type Waypoint,
} from "./leg";
import { findLoop } from "./loop";
import { cannotPlan, checkRequest } from "./request";
import { traceLegs } from "./roads";
import { findSafeLeg } from "./safeLeg";

/** Without a limit, Valhalla silently moves a point up to 35 km to reach a road. */
const ROAD_WITHIN_M = 1000;
/** Valhalla's error codes. */
const NO_ROAD_CODES = [171];
const NO_PATH_CODES = [170, 442];
/** A round trip that misses its target by more than this share of it is no answer. */
const USELESS_MISS = 0.5;

const hasCode = (error: unknown, codes: number[]): boolean =>
  error instanceof EngineError && codes.includes(error.code ?? 0);

/** One by one, since the engine would not say which stop has no road. */
async function checkStops(router: Router, stops: Waypoint[]): Promise<void> {
  for (const [index, stop] of stops.entries())
    await findLeg(router, [stop, stop]).catch((error) => {
      if (!hasCode(error, NO_ROAD_CODES)) throw error;
      throw cannotPlan(
        "no_road_nearby",
        `Waypoint ${index + 1} is more than ${ROAD_WITHIN_M} m from any road or path in the region.`,
        index + 1,
      );
    });
}

function explain(error: unknown): never {
  if (hasCode(error, [...NO_PATH_CODES, ...NO_ROAD_CODES]))
    throw cannotPlan("no_way", "No road or path joins these waypoints.");
  throw error;
}

async function legsThrough(router: Router, stops: Waypoint[]): Promise<Leg[]> {
  const legs: Leg[] = [];
  for (let index = 1; index < stops.length; index++) {
    const leg = await findSafeLeg(router, [stops[index - 1], stops[index]]);
    if (leg) legs.push(leg);
  }
  if (legs.length > 0) return legs;
  throw cannotPlan("same_place", "The waypoints are all at the same place.");
}

async function legsRound(
  router: Router,
  start: Waypoint,
  targetM: number,
): Promise<Leg[]> {
  const legs = await findLoop({ ...router, start }, targetM);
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
    search_filter: { exclude_tunnel: true },
  }));
  const targetM = mode === "loop" && targetKm ? targetKm * 1000 : null;
  const router = { engine, profile, barred: [] };
  await checkStops(router, stops).catch(explain);
  const legs = await (
    targetM ? legsRound(router, stops[0], targetM) : legsThrough(router, stops)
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
