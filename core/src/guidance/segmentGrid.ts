import {
  bearingBetween,
  degreesBetween,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from "../geo";
import { firstIndexWhere } from "./search";

export interface Segment {
  from: Position;
  to: Position;
  /** How far along the route `from` is. */
  startM: number;
  lengthM: number;
}

/** A place where the route comes closest to a position. Each leg or lap makes its own. */
export interface Pass {
  alongM: number;
  awayM: number;
  bearing: number;
}

/** Keeps cells from shrinking to nothing at the poles. */
const NARROWEST_EAST_SCALE = 0.02;

/** Finds the route near a position in a time that does not depend on the route's length. */
export class SegmentGrid {
  /** Each cell lists, in route order, the segments that come within reach of it. */
  private readonly cells = new Map<number, number[]>();
  private readonly rowDegrees: number;

  constructor(
    private readonly segments: readonly Segment[],
    private readonly cellM: number,
    private readonly reachM: number,
  ) {
    this.rowDegrees = cellM / METERS_PER_DEGREE;
    for (let index = 0; index < segments.length; index++) this.add(index);
  }

  /** The passes within reach, on the part of the route between `fromM` and `toM`. */
  passesNear(position: Position, fromM = 0, toM = Infinity): Pass[] {
    const row = Math.floor(position.lat / this.rowDegrees);
    const columns = this.columnsIn(row);
    const column = Math.floor((position.lon / 360) * columns);
    const cell = this.cells.get(this.keyOf(row, column, columns)) ?? [];
    const eastScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
    const first = firstIndexWhere(cell, (index) => {
      const { startM, lengthM } = this.segments[index];
      return startM + lengthM >= fromM;
    });

    const passes: Pass[] = [];
    // A segment's end is closest only if the next segment leads away from the position.
    let pendingEnd: Pass | null = null;
    for (let at = first; at < cell.length; at++) {
      const { from, to, startM, lengthM } = this.segments[cell[at]];
      if (startM > toM) break;
      const x = degreesBetween(from.lon, position.lon) * eastScale;
      const y = position.lat - from.lat;
      const dx = degreesBetween(from.lon, to.lon) * eastScale;
      const dy = to.lat - from.lat;
      const share = (x * dx + y * dy) / (dx * dx + dy * dy) || 0;
      const follows = at > first && cell[at - 1] === cell[at] - 1;
      if (pendingEnd && (!follows || share <= 0)) passes.push(pendingEnd);
      pendingEnd = null;
      if (follows && share <= 0) continue;

      const onSegment = Math.max(0, Math.min(share, 1));
      const awayM =
        Math.hypot(x - dx * onSegment, y - dy * onSegment) * METERS_PER_DEGREE;
      if (awayM > this.reachM) continue;
      const pass = {
        alongM: startM + lengthM * onSegment,
        awayM,
        bearing: bearingBetween(from, to),
      };
      if (share >= 1) pendingEnd = pass;
      else passes.push(pass);
    }
    if (pendingEnd) passes.push(pendingEnd);
    return passes;
  }

  private columnsIn(row: number): number {
    const lat = (row + 0.5) * this.rowDegrees;
    const eastScale = Math.cos(lat * RADIANS_PER_DEGREE);
    return Math.ceil(
      (360 / this.rowDegrees) * Math.max(eastScale, NARROWEST_EAST_SCALE),
    );
  }

  /** Columns wrap, so that a route may cross the antimeridian. */
  private keyOf(row: number, column: number, columns: number): number {
    const widestRow = Math.ceil(360 / this.rowDegrees);
    return row * widestRow + (((column % columns) + columns) % columns);
  }

  private add(index: number): void {
    const { from, to } = this.segments[index];
    const toLon = from.lon + degreesBetween(from.lon, to.lon);
    // In cells, with a little to spare for the width of a cell varying across its row.
    const reach = (this.reachM / this.cellM) * 1.05;
    const south = Math.min(from.lat, to.lat) / this.rowDegrees - reach;
    const north = Math.max(from.lat, to.lat) / this.rowDegrees + reach;
    for (let row = Math.floor(south); row <= north; row++) {
      const columns = this.columnsIn(row);
      const west = (Math.min(from.lon, toLon) / 360) * columns - reach;
      const east = (Math.max(from.lon, toLon) / 360) * columns + reach;
      for (let column = Math.floor(west); column <= east; column++) {
        const key = this.keyOf(row, column, columns);
        const cell = this.cells.get(key);
        if (cell) cell.push(index);
        else this.cells.set(key, [index]);
      }
    }
  }
}
