import {
  ROUTE_WARNINGS,
  SURFACES,
  TRAFFIC_LEVELS,
  type PlannedRoute,
  type RouteProfile,
  type RouteWarning,
} from "@ride-tracker/core/contract";
import { ascentOf } from "@ride-tracker/core/ride";
import { repeatedMeters } from "./circuit";
import type { HeightProfile } from "./heights";
import { totalLength, type Leg } from "./leg";
import { LOOP_TOLERANCE } from "./loop";
import { isUnpaved, metersWhere, type RoadPiece } from "./roads";

/** Less of something than this is not worth a warning. */
const NOTABLE_M = 200;
const STEEP_GRADE = 0.1;
const NOTABLE_REPEATS = 0.2;

export interface Survey {
  profile: RouteProfile;
  legs: Leg[];
  roads: RoadPiece[];
  heights: HeightProfile | null;
  /** Of a round trip. */
  targetM: number | null;
}

/** Whole percentages that add up to 100, for the `kinds` that have any. */
function breakdown<Kind extends string>(
  kinds: readonly Kind[],
  roads: RoadPiece[],
  kindOf: (road: RoadPiece) => Kind,
): [Kind, number][] {
  const totalM = metersWhere(roads, () => true);
  let sumM = 0;
  const pctSoFar = (): number => Math.round((100 * sumM) / totalM);
  return kinds.flatMap((kind): [Kind, number][] => {
    const before = pctSoFar();
    sumM += metersWhere(roads, (road) => kindOf(road) === kind);
    const pct = pctSoFar() - before;
    return pct > 0 ? [[kind, pct]] : [];
  });
}

function warningsOf(survey: Survey): RouteWarning[] {
  const { profile, legs, roads, heights, targetM } = survey;
  const hasMuch = (test: (road: RoadPiece) => boolean): boolean =>
    metersWhere(roads, test) >= NOTABLE_M;
  const grades = heights?.grades() ?? [];
  const lengthM = totalLength(legs);
  const applies: Record<RouteWarning, boolean> = {
    busy_road: hasMuch(({ traffic }) => traffic === "high"),
    unpaved: profile !== "gravel" && hasMuch(isUnpaved),
    rough_trail: hasMuch(({ surface }) => surface === "trail"),
    steep_climb: grades.some((grade) => grade >= STEEP_GRADE),
    steep_descent: grades.some((grade) => grade <= -STEEP_GRADE),
    steps: roads.some(({ use }) => use === "steps"),
    ferry: roads.some(({ use }) => use.endsWith("ferry")),
    tunnel: hasMuch(({ tunnel }) => tunnel),
    repeats:
      targetM !== null && repeatedMeters(legs) > NOTABLE_REPEATS * lengthM,
    off_target:
      targetM !== null && Math.abs(lengthM / targetM - 1) > LOOP_TOLERANCE,
  };
  return ROUTE_WARNINGS.filter((warning) => applies[warning]);
}

export function analyse(
  survey: Survey,
): Pick<
  PlannedRoute,
  "distanceM" | "ascentM" | "surfaces" | "traffic" | "warnings"
> {
  const { legs, roads, heights } = survey;
  return {
    distanceM: Math.round(totalLength(legs)),
    ascentM: heights && ascentOf(heights.samples),
    surfaces: breakdown(SURFACES, roads, (road) => road.surface).map(
      ([type, pct]) => ({ type, pct }),
    ),
    traffic: breakdown(TRAFFIC_LEVELS, roads, (road) => road.traffic).map(
      ([level, pct]) => ({ level, pct }),
    ),
    warnings: warningsOf(survey),
  };
}
