import { toInstant, type RideFigures, type Split } from "../contract";
import type { TrackPoint } from "../track";
import { averagePower, calories } from "./energy";
import { addPoint, startMetrics, type MetricsState } from "./metrics";
import { topKmh } from "./topSpeed";
import { averageOf, splitBetween, wholeSeconds } from "./totals";
import { kmhOver } from "./units";

/** For calories, when the rider's weight is not known. */
const DEFAULT_WEIGHT_KG = 75;

/** `null` means not known. */
export interface LiveReadings {
  distanceM: number;
  movingSec: number;
  ascentM: number | null;
  speedKmh: number | null;
  avgKmh: number;
  autoPaused: boolean;
}

const hundredths = (value: number): number => Math.round(value * 100) / 100;

export function liveReadings(state: MetricsState): LiveReadings {
  const { totals, motion } = state;
  return {
    distanceM: Math.round(totals.distanceM),
    movingSec: wholeSeconds(totals.movingMs),
    ascentM: state.climb.readings > 0 ? Math.round(totals.ascentM) : null,
    speedKmh: motion.standstill ? 0 : motion.speedKmh,
    avgKmh:
      totals.movingMs > 0
        ? hundredths(
            kmhOver(totals.distanceM - totals.pushedM, totals.movingMs),
          )
        : 0,
    autoPaused: motion.standstill !== null,
  };
}

/** `finishedSplits` are all that `addPoint` returned. Leaves `state` as it is. */
export function rideFigures(
  state: MetricsState,
  finishedSplits: readonly Split[],
  weightKg: number = DEFAULT_WEIGHT_KG,
): RideFigures {
  const { totals, power } = state;
  const { distanceM, movingSec, ascentM, avgKmh } = liveReadings(state);
  const rest = splitBetween(state.splitStart, totals, ascentM !== null);
  const hasRest = rest.distanceM > 0 || rest.sec > 0 || Boolean(rest.ascentM);
  return {
    startedAt: toInstant(state.startedAt ?? 0),
    endedAt: toInstant(state.endedAt ?? 0),
    movingSec,
    distanceM,
    ascentM,
    avgKmh,
    maxKmh: Math.max(
      hundredths(topKmh(state.topSpeed, totals.movingMs)),
      avgKmh,
    ),
    avgHr: averageOf(totals.hrSum, totals.hrMs),
    maxHr: state.maxHr,
    avgPowerW: averagePower(power),
    kcal: calories(power, totals.movingMs, avgKmh, weightKg),
    splits: hasRest ? [...finishedSplits, rest] : [...finishedSplits],
  };
}

/** The figures of a whole track. */
export function measureTrack(
  points: readonly TrackPoint[],
  weightKg?: number,
): RideFigures {
  const state = startMetrics();
  const splits = points.flatMap((point) => addPoint(state, point));
  return rideFigures(state, splits, weightKg);
}
