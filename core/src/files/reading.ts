import type { TrackPoint } from "../track";

/** Told the share done, from 0 to 1. Work waits for it, so it can let a screen draw. */
export type OnProgress = (done: number) => void | Promise<void>;

export const NO_TIME = 0;

export interface FileContents {
  name: string | null;
  /** The file says that it is a run, a swim or the like. */
  isOtherSport: boolean;
  /** How many separate tracks or routes it holds. */
  lineCount: number;
  /** As the file states them: not rounded, and any number may be impossible. */
  points: TrackPoint[];
  /** The file ends early or turns unreadable; `points` are those before that. */
  cutOff: boolean;
}

/** Keeps what `convert` returns; the pause before a dropped point passes to the next. */
export function keepPoints(
  points: readonly TrackPoint[],
  convert: (point: TrackPoint, index: number) => TrackPoint | null,
): TrackPoint[] {
  const kept: TrackPoint[] = [];
  let pauseOwed = false;
  for (let index = 0; index < points.length; index++) {
    pauseOwed ||= points[index].afterPause;
    const point = convert(points[index], index);
    if (!point) continue;
    const afterPause = pauseOwed && kept.length > 0;
    kept.push(
      point.afterPause === afterPause ? point : { ...point, afterPause },
    );
    pauseOwed = false;
  }
  return kept;
}
