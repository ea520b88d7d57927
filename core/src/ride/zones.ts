import type { TrackPoint } from "../track";
import { readingMs } from "./metrics";
import { forEachRiddenStep } from "./motion";
import { wholeSeconds } from "./totals";

const MAX_HR_AT_BIRTH = 220;
const ZONE_STARTS_PCT = [50, 60, 70, 80, 90];

export interface HeartRateZone {
  /** 1 to 5. */
  zone: number;
  fromBpm: number;
  toBpm: number;
}

export interface TimeInZone extends HeartRateZone {
  sec: number;
}

export function maxHeartRate(
  rider: { birthYear: number; maxHrOverride: number | null },
  now: Date,
): number {
  const age = now.getFullYear() - rider.birthYear;
  return rider.maxHrOverride ?? MAX_HR_AT_BIRTH - age;
}

export function heartRateZones(maxHr: number): HeartRateZone[] {
  const starts = ZONE_STARTS_PCT.map((pct) => Math.round((maxHr * pct) / 100));
  return starts.map((fromBpm, index) => ({
    zone: index + 1,
    fromBpm,
    toBpm: (starts[index + 1] ?? maxHr + 1) - 1,
  }));
}

/** Moving time in each zone. Time below zone 1 is in none; above the maximum it is in zone 5. */
export function timeInZones(
  points: readonly TrackPoint[],
  maxHr: number,
): TimeInZone[] {
  const zones = heartRateZones(maxHr);
  const ms = zones.map(() => 0);
  forEachRiddenStep(points, (_from, to, _meters, stepMs) => {
    let index = zones.length - 1;
    while (index >= 0 && (to.hr ?? 0) < zones[index].fromBpm) index--;
    if (index >= 0) ms[index] += readingMs(stepMs);
  });
  return zones.map((zone, index) => ({
    ...zone,
    sec: wholeSeconds(ms[index]),
  }));
}
