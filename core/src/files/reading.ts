import type { TrackPoint } from "../track";

/** Told the share done, from 0 to 1. Work waits for it, so it can let a screen draw. */
export type OnProgress = (done: number) => void | Promise<void>;

/** A point as a file states it: any number may be out of range, and the time missing. */
export type FilePoint = Omit<TrackPoint, "t"> & { t: number | null };

export interface FileContents {
  name: string | null;
  points: FilePoint[];
  /** The file ends early or turns unreadable; `points` are those before that. */
  cutOff: boolean;
}

/** Maps a step's own progress onto its part of the whole. */
export function partOf(
  onProgress: OnProgress | undefined,
  from: number,
  to: number,
): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}
