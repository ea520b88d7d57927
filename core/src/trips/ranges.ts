import { z } from "zod";
import { between } from "../contract";
import type { TripFilter } from "./list";

export type DayRange = Pick<TripFilter, "firstDay" | "lastDay">;

/** The first tap picks one day, the second stretches the range to it, the third starts over. */
export function pickDay(
  { firstDay, lastDay }: DayRange,
  day: string,
): DayRange {
  if (!firstDay || firstDay !== lastDay) return { firstDay: day, lastDay: day };
  return day < firstDay
    ? { firstDay: day, lastDay: firstDay }
    : { firstDay, lastDay: day };
}

const bound = between(0, 100_000).nullable();
export const distanceRangeSchema = z.object({ minKm: bound, maxKm: bound });
export type DistanceRange = z.infer<typeof distanceRangeSchema>;

/** Bounds typed the wrong way round mean the same range. */
export function orderedRange({ minKm, maxKm }: DistanceRange): DistanceRange {
  return minKm !== null && maxKm !== null && minKm > maxKm
    ? { minKm: maxKm, maxKm: minKm }
    : { minKm, maxKm };
}
