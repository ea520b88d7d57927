import type { Route, Turn } from "../contract";
import {
  lengthOf,
  metersBetween,
  partWay,
  toPosition,
  type Position,
} from "../geo";
import { firstIndexWhere } from "./search";
import { SegmentGrid, type Segment } from "./segmentGrid";
import { turnsFromShape } from "./turnsFromShape";

const OFF_COURSE_M = 50;

const LONGEST_SEGMENT_M = 200;
/** Bounds the work of preparing a route whose points are continents apart. */
const MOST_EXTRA_SEGMENTS = 20_000;
const LOOP_ENDS_WITHIN_M = 200;

export interface CourseTurn extends Omit<Turn, "index"> {
  alongM: number;
}

/** A route prepared for following. It is made again after a restart, never stored. */
export interface Course {
  lengthM: number;
  isLoop: boolean;
  segments: Segment[];
  /** Where it begins, since a route that goes nowhere has no segment. */
  start: Position;
  grid: SegmentGrid;
  /** In order, ending with the arrival. */
  turns: CourseTurn[];
}

export function positionAt(
  { segments, start }: Course,
  alongM: number,
): Position {
  const next = firstIndexWhere(segments, ({ startM }) => startM > alongM);
  if (next === 0) return start;
  const { from, to, startM, lengthM } = segments[next - 1];
  return partWay(from, to, Math.min(1, (alongM - startM) / lengthM));
}

export function prepareCourse(
  route: Pick<Route, "geometry" | "turns">,
): Course {
  const points = route.geometry.map(toPosition);
  const longestM = Math.max(
    LONGEST_SEGMENT_M,
    lengthOf(points) / MOST_EXTRA_SEGMENTS,
  );
  const segments: Segment[] = [];
  const alongM = [0];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const meters = metersBetween(from, to);
    const parts = Math.ceil(meters / longestM);
    for (let part = 0; part < parts; part++) {
      segments.push({
        from: partWay(from, to, part / parts),
        to: partWay(from, to, (part + 1) / parts),
        startM: alongM[index - 1] + (meters * part) / parts,
        lengthM: meters / parts,
      });
    }
    alongM.push(alongM[index - 1] + meters);
  }

  const lengthM = alongM[points.length - 1];
  const turns = (
    route.turns.length > 0 ? route.turns : turnsFromShape(points, alongM)
  )
    .filter(({ index, type }) => type !== "arrive" && index < points.length)
    .map(({ index, ...turn }) => ({ ...turn, alongM: alongM[index] }))
    .sort((a, b) => a.alongM - b.alongM);
  return {
    lengthM,
    isLoop:
      metersBetween(points[0], points[points.length - 1]) < LOOP_ENDS_WITHIN_M,
    segments,
    start: points[0],
    grid: new SegmentGrid(segments, longestM, OFF_COURSE_M),
    turns: [...turns, { type: "arrive", street: null, alongM: lengthM }],
  };
}
