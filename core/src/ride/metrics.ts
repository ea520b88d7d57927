import type { Split } from "../contract";
import type { TrackPoint } from "../track";
import { addAltitude, startClimb, type Climb } from "./climb";
import { addPower, type Power } from "./energy";
import { advance, startMotion, type Motion } from "./motion";
import { addSpeed, startTopSpeed, type TopSpeed } from "./topSpeed";
import {
  SPLIT_M,
  splitBetween,
  startTotals,
  totalsAt,
  type Totals,
} from "./totals";
import { SECOND_MS } from "../time";

/** One sensor reading speaks for no more of a gap than this. */
const MAX_READING_MS = 30 * SECOND_MS;

/** Plain JSON of bounded size. Read it through `liveReadings` and `rideFigures`. */
export interface MetricsState {
  startedAt: number | null;
  endedAt: number | null;
  motion: Motion;
  /** The end of the last step that counted. */
  riddenTo: number | null;
  totals: Totals;
  splitStart: Totals;
  climb: Climb;
  topSpeed: TopSpeed;
  power: Power;
  maxHr: number | null;
}

export function startMetrics(): MetricsState {
  return {
    startedAt: null,
    endedAt: null,
    motion: startMotion(),
    riddenTo: null,
    totals: startTotals(),
    splitStart: startTotals(),
    climb: startClimb(),
    topSpeed: startTopSpeed(),
    power: { sum: 0, ms: 0, idleMs: 0 },
    maxHr: null,
  };
}

export function readingMs(stepMs: number): number {
  return Math.min(stepMs, MAX_READING_MS);
}

function countStep(
  state: MetricsState,
  from: TrackPoint,
  to: TrackPoint,
  meters: number,
  ms: number,
  finished: Split[],
): void {
  const { totals, climb } = state;
  const splitEndM = state.splitStart.distanceM + SPLIT_M;
  const before = totals.distanceM + meters >= splitEndM ? { ...totals } : null;

  const isJoined = from.t === state.riddenTo;
  if (!isJoined) {
    climb.afterBreak = true;
    if (from.altM !== null) addAltitude(climb, from.altM, 0, 0);
  }
  if (to.altM !== null)
    addAltitude(climb, to.altM, meters, ms || to.t - from.t);
  state.riddenTo = to.t;
  totals.distanceM += meters;
  totals.movingMs += ms;
  if (ms === 0) totals.pushedM += meters;
  totals.ascentM = climb.ascentM;
  const sensorMs = readingMs(ms);
  if (to.hr !== null) {
    totals.hrSum += to.hr * sensorMs;
    totals.hrMs += sensorMs;
  }
  if (to.powerW !== null) addPower(state.power, to.powerW, sensorMs);
  if (ms > 0) addSpeed(state.topSpeed, from, to, ms);

  if (!before) return;
  for (let endM = splitEndM; endM <= totals.distanceM; endM += SPLIT_M) {
    const end = totalsAt(before, totals, endM);
    finished.push(splitBetween(state.splitStart, end, climb.readings > 0));
    state.splitStart = end;
  }
}

/**
 * Takes the next point, later than every one before, and changes `state`.
 * Returns the kilometer splits that it finished; keep them for `rideFigures`.
 */
export function addPoint(state: MetricsState, point: TrackPoint): Split[] {
  const finished: Split[] = [];
  state.startedAt ??= point.t;
  state.endedAt = point.t;
  if (point.hr !== null && point.hr > (state.maxHr ?? 0))
    state.maxHr = point.hr;
  advance(state.motion, point, (from, to, meters, ms) =>
    countStep(state, from, to, meters, ms, finished),
  );
  return finished;
}
