import { simplifyLine, type Position } from "../geo";
import { sum } from "../numbers";
import { breaksIn } from "../ride";
import { MINUTE_MS } from "../time";
import type { TrackPoint } from "../track";
import { closestApproachM, hiddenCenter, HIDDEN_RADIUS_M } from "./circles";

const TOLERANCE_M = 3;
const MAX_POINTS = 2000;
const MAX_LINES = 200;
/** A longer gap may be bridged, but can as well lead to a stray fix, away from the rider's door. */
const LONGEST_SHOWN_GAP_MS = 10 * MINUTE_MS;

/** The runs of `line` that are left when the steps that fail `keeps` are taken out. */
function runsOf<P>(
  line: readonly P[],
  keeps: (from: P, to: P) => boolean,
): P[][] {
  const runs: P[][] = [];
  let run: P[] | null = null;
  for (let index = 1; index < line.length; index++) {
    if (!keeps(line[index - 1], line[index])) run = null;
    else if (run) run.push(line[index]);
    else runs.push((run = [line[index - 1], line[index]]));
  }
  return runs;
}

function longest<P>(runs: P[][]): P[][] {
  const kept = new Set(
    [...runs].sort((a, b) => b.length - a.length).slice(0, MAX_LINES),
  );
  return runs.filter((run) => kept.has(run));
}

/**
 * What others may see of a track: bare coordinates, in lines that never enter the circles around
 * its start and end, however often the ride passes through them. Empty for a very short ride.
 */
export function visibleLines(
  track: readonly TrackPoint[],
  secret: string,
): Position[][] {
  const breaks = breaksIn(track);
  const ridden = runsOf(
    track,
    (from, to) => !breaks.has(to) && to.t - from.t <= LONGEST_SHOWN_GAP_MS,
  );
  if (ridden.length === 0) return [];
  // The track may begin or end with a stray fix, far from where the riding did.
  const ends = new Set([
    track[0],
    ridden[0][0],
    ridden.at(-1)!.at(-1)!,
    track.at(-1)!,
  ]);
  const centers = [...ends].map((end) => hiddenCenter(end, secret));
  const clearBy = (marginM: number, from: Position, to: Position): boolean =>
    centers.every(
      (center) =>
        closestApproachM(center, from, to) > HIDDEN_RADIUS_M + marginM,
    );

  const runs = longest(
    ridden.flatMap((run) =>
      runsOf(run, (from, to) => clearBy(2 * TOLERANCE_M, from, to)),
    ),
  );
  const total = sum(runs.map((run) => run.length));
  return runs.flatMap((run) => {
    const simple = simplifyLine(
      run,
      TOLERANCE_M,
      Math.max(2, (MAX_POINTS * run.length) / total),
    );
    // Simplifying a very long ride cuts corners by more than the margin.
    return runsOf(
      simple.map(({ lat, lon }) => ({ lat, lon })),
      (from, to) => clearBy(0, from, to),
    );
  });
}
