import type { Ride } from "../contract";

export const MAX_POSTER_METRICS = 4;

/** In the order in which a poster shows them. */
const POSTER_METRICS = [
  "distanceM",
  "movingSec",
  "avgKmh",
  "ascentM",
  "maxKmh",
  "kcal",
  "avgHr",
  "avgPowerW",
] as const satisfies (keyof Ride)[];

export type PosterMetric = (typeof POSTER_METRICS)[number];
type Figures = Pick<Ride, PosterMetric>;

/** Those that were measured on this ride. */
export function availableMetrics(ride: Figures): PosterMetric[] {
  return POSTER_METRICS.filter((metric) => ride[metric] !== null);
}

/** Never one that tells of the rider's body: those are the rider's to add. */
export function defaultMetrics(ride: Figures): PosterMetric[] {
  return availableMetrics(ride).slice(0, MAX_POSTER_METRICS);
}

/** A metric beyond the limit is not added. */
export function toggleMetric(
  chosen: PosterMetric[],
  metric: PosterMetric,
): PosterMetric[] {
  const next = POSTER_METRICS.filter(
    (it) => chosen.includes(it) !== (it === metric),
  );
  return next.length > MAX_POSTER_METRICS ? chosen : next;
}
