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

/**
 * Keeps what `convert` returns; the pause before a dropped point passes to the next.
 * If nothing changes it returns `points` itself, as each list of a million costs 10 MB.
 */
export function keepPoints(
  points: TrackPoint[],
  convert: (point: TrackPoint) => TrackPoint | null,
): TrackPoint[] {
  let kept: TrackPoint[] | undefined;
  let pauseOwed = false;
  for (let index = 0; index < points.length; index++) {
    const given = points[index];
    pauseOwed ||= given.afterPause;
    const afterPause = pauseOwed && (kept?.length ?? index) > 0;
    let point = convert(given);
    if (point && point.afterPause !== afterPause)
      point = { ...point, afterPause };
    if (point !== given) kept ??= points.slice(0, index);
    if (!point) continue;
    kept?.push(point);
    pauseOwed = false;
  }
  return kept ?? points;
}
