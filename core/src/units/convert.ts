import type { Profile } from "../contract";

export type Units = Profile["units"];

const KM_PER_MILE = 1.609344;

/** By stored unit: what an imperial rider sees instead, and how many stored units one of those is. */
const IMPERIAL = {
  km: { unit: "mi", size: KM_PER_MILE },
  kmh: { unit: "mph", size: KM_PER_MILE },
  m: { unit: "ft", size: 0.3048 },
  mm: { unit: "in", size: 25.4 },
  kg: { unit: "lb", size: 0.45359237 },
} as const;

export type MetricUnit = keyof typeof IMPERIAL;
export type ShownUnit = MetricUnit | (typeof IMPERIAL)[MetricUnit]["unit"];

export function shownUnit(unit: MetricUnit, units: Units): ShownUnit {
  return units === "imperial" ? IMPERIAL[unit].unit : unit;
}

export function toShown(value: number, unit: MetricUnit, units: Units): number {
  return units === "imperial" ? value / IMPERIAL[unit].size : value;
}

export function toStored(
  value: number,
  unit: MetricUnit,
  units: Units,
): number {
  return units === "imperial" ? value * IMPERIAL[unit].size : value;
}

/** What has been ridden of a threshold, as it is shown: rounded down, but for the last meter lost in converting. */
export function shownSoFar(km: number, units: Units, decimals = 0): number {
  return (
    Math.floor(
      Math.round(toShown(km, "km", units) * 1000) / 10 ** (3 - decimals),
    ) /
    10 ** decimals
  );
}

/** A distance as a ride's card shows it. */
export function shownInTenths(km: number, units: Units): number {
  return Math.round(toShown(km, "km", units) * 10) / 10;
}
