import type { RouteProfile } from "@ride-tracker/core/contract";
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from "@ride-tracker/core/geo";
import { repeatedMeters, withoutSpurs } from "./circuit";
import { EngineError } from "./engine";
import { totalLength, type Leg, type Router, type Waypoint } from "./leg";
import { isUnpaved, metersWhere, traceLegs } from "./roads";
import { findSafeLeg } from "./safeLeg";

const HALF_ANGLE_DEGREES = 30;
/** How many repeated meters are as bad as an unpaved one. */
const DISLIKE_OF_UNPAVED: Record<RouteProfile, number> = {
  city: 0.4,
  road: 2,
  gravel: 0,
};

export interface Rider extends Router {
  start: Waypoint;
  /** Earlier legs of the same round trip. */
  ridden: Leg[];
}

/** One corner is at the start; `bearing` points between the other two. */
export interface Triangle {
  bearing: number;
  sideM: number;
}

export interface Circuit {
  legs: Leg[];
  lengthM: number;
  /** The share of it that is repeated or of the wrong surface. */
  nuisance: number;
}

function corner(
  start: Position,
  bearing: number,
  meters: number,
  profile: RouteProfile,
): Waypoint {
  const degrees = meters / METERS_PER_DEGREE;
  const angle = bearing * RADIANS_PER_DEGREE;
  const eastScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  return {
    lat: start.lat + degrees * Math.cos(angle),
    lon: start.lon + (degrees * Math.sin(angle)) / eastScale,
    search_cutoff: meters,
    search_filter: {
      exclude_tunnel: true,
      exclude_ferry: true,
      min_road_class: profile === "gravel" ? "service_other" : "residential",
    },
  };
}

async function measure(
  { engine, profile, ridden }: Rider,
  legs: Leg[],
): Promise<Circuit> {
  const dislike = DISLIKE_OF_UNPAVED[profile];
  const roads = dislike > 0 ? await traceLegs(engine, profile, legs) : [];
  const nuisanceM =
    repeatedMeters([...ridden, ...legs]) -
    repeatedMeters(ridden) +
    dislike * metersWhere(roads.flat(), isUnpaved);
  const lengthM = totalLength(legs);
  return { legs, lengthM, nuisance: nuisanceM / lengthM };
}

/** Start, two corners, start, each side avoiding those before it. */
async function rideTriangle(
  rider: Rider,
  { bearing, sideM }: Triangle,
): Promise<Leg[]> {
  const { profile, start, ridden } = rider;
  const corners = [-HALF_ANGLE_DEGREES, HALF_ANGLE_DEGREES].map((side) =>
    corner(start, bearing + side, sideM, profile),
  );
  const legs: Leg[] = [];
  let from = start;
  for (const to of [...corners, start]) {
    const leg = await findSafeLeg(rider, [from, to], [...ridden, ...legs]);
    // Both corners can fall on the same end of a road.
    if (!leg) continue;
    legs.push(leg);
    const { lat, lon } = leg.points[leg.points.length - 1];
    from = { lat, lon, search_cutoff: start.search_cutoff };
  }
  return legs;
}

/** The triangle without its spurs, then whole: in a valley with one road, the spur is the ride. */
export async function tryTriangle(
  rider: Rider,
  triangle: Triangle,
): Promise<Circuit[]> {
  try {
    const whole = await rideTriangle(rider, triangle);
    if (whole.length === 0) return [];
    const trimmed = withoutSpurs(whole);
    const hadSpurs = totalLength(trimmed) < totalLength(whole);
    const variants = hadSpurs ? [trimmed, whole] : [whole];
    return await Promise.all(variants.map((legs) => measure(rider, legs)));
  } catch (error) {
    if (error instanceof EngineError) return [];
    throw error;
  }
}
