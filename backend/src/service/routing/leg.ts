import polyline from "@googlemaps/polyline-codec";
import type { RouteProfile, Turn } from "@ride-tracker/core/contract";
import { metersBetween, type Position } from "@ride-tracker/core/geo";
import type { Engine } from "./engine";
import { turnsByPoint, type Maneuver } from "./turns";

export const HEIGHT_INTERVAL_M = 30;
const SAME_SPOT_M = 1;
const SHAPE_DIGITS = 6;
/** How much dearer a road is the second time. */
const REPEAT_COST_FACTOR = 4;

const BICYCLES: Record<RouteProfile, object> = {
  city: {
    bicycle_type: "hybrid",
    use_roads: 0.2,
    use_hills: 0.25,
    avoid_bad_surfaces: 0.7,
  },
  // At 1, unpaved roads would be forbidden, even where there is no other way.
  road: {
    bicycle_type: "road",
    use_roads: 0.75,
    use_hills: 0.6,
    avoid_bad_surfaces: 0.99,
  },
  // Valhalla's cyclo-cross bike is so slow on loose gravel that it would go round it.
  gravel: {
    bicycle_type: "mountain",
    use_roads: 0,
    use_hills: 0.6,
    avoid_bad_surfaces: 0.9,
  },
};

export interface LegPoint extends Position {
  /** From the point at which `heights` begins. */
  alongM: number;
  turn?: Omit<Turn, "index">;
}

/** The way from one stop to the next. */
export interface Leg {
  points: LegPoint[];
  /** One for each `HEIGHT_INTERVAL_M`, level across bridges and through tunnels. */
  heights: number[];
}

/** A position, with Valhalla's options for finding the road at it. */
export interface Waypoint extends Position {
  search_cutoff: number;
  search_filter?: object;
}

/** What one plan's searches share. */
export interface Router {
  engine: Engine;
  profile: RouteProfile;
  /** A point on each road that has turned out to be no place for a bike. */
  barred: Position[];
}

interface RouteReply {
  trip: {
    legs: { shape: string; maneuvers: Maneuver[]; elevation?: number[] }[];
  };
}

export function costingFor(profile: RouteProfile): object {
  return {
    costing: "bicycle",
    costing_options: { bicycle: { ...BICYCLES[profile], use_ferry: 0.2 } },
  };
}

export function encodeShape(points: readonly Position[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    SHAPE_DIGITS,
  );
}

export function totalLength(legs: Leg[]): number {
  return legs.reduce(
    (sum, { points }) =>
      sum + points[points.length - 1].alongM - points[0].alongM,
    0,
  );
}

/** The best way between two stops that keeps off the `ridden` legs where it can; `null` if they are one spot. */
export async function findLeg(
  { engine, profile, barred }: Router,
  stops: [Waypoint, Waypoint],
  ridden: Leg[] = [],
): Promise<Leg | null> {
  const { trip } = await engine.call<RouteReply>("route", {
    ...costingFor(profile),
    locations: stops,
    exclude_locations: barred,
    directions_type: "maneuvers",
    elevation_interval: HEIGHT_INTERVAL_M,
    linear_cost_factors: ridden
      .flatMap(({ points }) => [points, points.toReversed()])
      .map((line) => ({
        shape: encodeShape(line),
        factor: REPEAT_COST_FACTOR,
      })),
  });
  const [{ shape, maneuvers, elevation = [] }] = trip.legs;
  const turns = turnsByPoint(maneuvers);
  const points: LegPoint[] = [];
  for (const [lat, lon] of polyline.decode(shape, SHAPE_DIGITS)) {
    const last = points.at(-1);
    const alongM = last ? last.alongM + metersBetween(last, { lat, lon }) : 0;
    points.push({ lat, lon, alongM, turn: turns.get(points.length) });
  }
  const leg = { points, heights: elevation };
  return totalLength([leg]) < SAME_SPOT_M ? null : leg;
}
