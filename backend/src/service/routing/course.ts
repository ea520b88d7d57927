import {
  ROUTE_MAX_POINTS,
  ROUTE_MAX_TURNS,
  type PlannedRoute,
  type Turn,
} from "@ride-tracker/core/contract";
import {
  bearingBetween,
  degreesBetween,
  simplifyLine,
} from "@ride-tracker/core/geo";
import { turnTypeOf } from "@ride-tracker/core/guidance";
import type { HeightProfile } from "./heights";
import type { Leg, LegPoint } from "./leg";
import type { RoadPiece } from "./roads";

const TOLERANCE_M = 1;

/** The legs as one line. Valhalla knows no turn where two of them meet, so the shape decides. */
function joinLegs(legs: Leg[], roads: RoadPiece[][]): LegPoint[] {
  const line: LegPoint[] = [{ ...legs[0].points[0], turn: undefined }];
  legs.forEach(({ points: [first, ...rest] }, index) => {
    const joint = line[line.length - 1];
    if (index > 0) {
      const type = turnTypeOf(
        degreesBetween(
          bearingBetween(line[line.length - 2], joint),
          bearingBetween(first, rest[0]),
        ),
      );
      const street = roads[index][0]?.street ?? null;
      joint.turn = type ? { type, street } : undefined;
    }
    const offsetM = joint.alongM - first.alongM;
    for (const point of rest)
      line.push({ ...point, alongM: point.alongM + offsetM });
  });
  line[line.length - 1].turn = { type: "arrive", street: null };
  return line;
}

/** Geometry and turns, within the contract's limits. Every turn keeps its point. */
export function drawCourse(
  legs: Leg[],
  roads: RoadPiece[][],
  heights: HeightProfile | null,
): Pick<PlannedRoute, "geometry" | "turns"> {
  const line = joinLegs(legs, roads);
  const turning = line.filter((point) => point.turn);
  const announced = new Set(
    turning.toSpliced(ROUTE_MAX_TURNS - 1, turning.length - ROUTE_MAX_TURNS),
  );
  const maxPoints = ROUTE_MAX_POINTS - ROUTE_MAX_TURNS;
  const shaping = new Set(
    line.length > maxPoints ? simplifyLine(line, TOLERANCE_M, maxPoints) : line,
  );
  const kept = line.filter((at) => shaping.has(at) || announced.has(at));
  return {
    geometry: kept.map(({ lat, lon, alongM }) => [
      lat,
      lon,
      heights && heights.at(alongM),
    ]),
    turns: kept.flatMap((point, index): Turn[] =>
      point.turn && announced.has(point) ? [{ index, ...point.turn }] : [],
    ),
  };
}
