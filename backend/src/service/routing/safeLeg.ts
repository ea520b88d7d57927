import { partWay } from "@ride-tracker/core/geo";
import { EngineError } from "./engine";
import { findLeg, type Leg, type Router, type Waypoint } from "./leg";
import { metersWhere, traceLegs } from "./roads";

// Valhalla lets bikes into any trunk tunnel that the map does not close to them, and has no option against it.

/** Less than this is an underpass or a border post. */
const UNDERPASS_M = 150;
/** Valhalla's limit. */
const MAX_BARRED = 50;
const NO_PATH = 442;

/** Like `findLeg`, but on no motorway and through no trunk tunnel. */
export async function findSafeLeg(
  router: Router,
  stops: [Waypoint, Waypoint],
  ridden?: Leg[],
): Promise<Leg | null> {
  const { engine, profile, barred } = router;
  for (let attempt = 0; attempt < MAX_BARRED; attempt++) {
    const leg = await findLeg(router, stops, ridden);
    if (!leg) return null;
    const [roads] = await traceLegs(engine, profile, [leg]);
    if (metersWhere(roads, (road) => road.isForMotors) < UNDERPASS_M)
      return leg;
    const [longest] = roads
      .filter((road) => road.isForMotors)
      .sort((a, b) => b.meters - a.meters);
    const middleM =
      metersWhere(roads.slice(0, roads.indexOf(longest)), () => true) +
      longest.meters / 2;
    const next = Math.max(
      1,
      leg.points.findIndex(({ alongM }) => alongM >= middleM),
    );
    const [from, to] = leg.points.slice(next - 1);
    const middle = partWay(from, to, 0.5);
    if (
      !barred.some(({ lat, lon }) => lat === middle.lat && lon === middle.lon)
    )
      barred.push(middle);
    if (barred.length > MAX_BARRED) barred.shift();
  }
  throw new EngineError(NO_PATH, "Every way is for motors only.");
}
