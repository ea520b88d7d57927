import {
  shownInTenths,
  shownSoFar,
  shownUnit,
  toShown,
  type MetricUnit,
  type Units,
} from "@ride-tracker/core/units";
import type { TFunction } from "i18next";

/** A measurement in parts, for `Metric`, and as one `text` for sentences. */
export interface Figure {
  value: string;
  unit?: string;
  text: string;
}

type Amount = number | null | undefined;
type Moment = string | number | Date | null | undefined;

const DATE_STYLES = {
  day: { day: "numeric", month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  weekday: { weekday: "long", day: "numeric", month: "long" },
  dayTime: {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
  },
  time: { hour: "numeric", minute: "2-digit" },
  monthYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Takes stored (metric) values and gives them in the rider's language and units. */
export interface Format {
  locale: string;
  units: Units;
  unitName(stored: MetricUnit): string;
  number(value: Amount, decimals?: number): string;
  /** Without grouping, as a field or a year needs it. */
  plainNumber(value: number, maxDecimals?: number): string;
  distance(meters: Amount, decimals?: number): Figure;
  /** Whole kilometers or miles, for totals, goals and intervals. */
  kilometers(km: Amount, decimals?: number): Figure;
  /** Rounded down, so that a threshold never looks reached before it is. */
  kilometersDone(km: number, decimals?: number): Figure;
  /** Rounded up, so that something left never shows as nothing. */
  kilometersLeft(km: number, decimals?: number): Figure;
  /** A bound or a goal: with its tenths, if it has any. */
  kilometersInTenths(km: number): Figure;
  /** Meters or feet when near, as for the next turn. */
  shortDistance(meters: Amount): Figure;
  speed(kmh: Amount): Figure;
  height(meters: Amount): Figure;
  weight(kg: Amount): Figure;
  heartRate(bpm: Amount): Figure;
  cadence(rpm: Amount): Figure;
  power(watts: Amount): Figure;
  energy(kcal: Amount): Figure;
  percent(outOf100: Amount): Figure;
  /** 7:05 or 1:07:05. */
  duration(seconds: Amount): Figure;
  /** 1 h 7 min. */
  roughDuration(seconds: Amount): Figure;
  date(moment: Moment, style?: keyof typeof DATE_STYLES): string;
}

export const UNKNOWN = "—";
const isKnown = (amount: Amount): amount is number => Number.isFinite(amount);
const unitless = (text: string): Figure => ({ value: text, text });
const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** Building an Intl formatter costs far more than using one. */
function cached<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Value;
  };
}

export function createFormat(
  locale: string,
  units: Units,
  t: TFunction,
): Format {
  const fixed = cached(
    (decimals: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  const plain = cached(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        maximumFractionDigits,
        useGrouping: false,
      }),
  );
  const dates = cached(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  );
  const percents = new Intl.NumberFormat(locale, { style: "percent" });

  const unitName = (stored: MetricUnit): string =>
    t(`units.${shownUnit(stored, units)}`);
  const number = (value: Amount, decimals = 0): string => {
    if (!isKnown(value)) return UNKNOWN;
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
    return fixed(decimals).format(roundsToZero ? 0 : value);
  };
  const figure = (amount: Amount, unit: string, decimals = 0): Figure => {
    if (!isKnown(amount)) return unitless(UNKNOWN);
    const value = number(amount, decimals);
    return { value, unit, text: `${value}\u00a0${unit}` };
  };
  const converted = (
    amount: Amount,
    stored: MetricUnit,
    decimals: number,
  ): Figure =>
    figure(
      amount && toShown(amount, stored, units),
      unitName(stored),
      decimals,
    );
  const distance = (meters: Amount, decimals = 1): Figure =>
    converted(meters && meters / 1000, "km", decimals);
  const kilometersLeft = (km: number, decimals = 0): Figure => {
    const scale = 10 ** decimals;
    // Twelve digits drop the noise of binary fractions before it is rounded away from.
    const scaled = Number((toShown(km, "km", units) * scale).toPrecision(12));
    return figure(Math.ceil(scaled) / scale, unitName("km"), decimals);
  };

  return {
    locale,
    units,
    unitName,
    number,
    plainNumber: (value, maxDecimals = 0) => plain(maxDecimals).format(value),
    distance,
    kilometers: (km, decimals = 0) => converted(km, "km", decimals),
    kilometersDone: (km, decimals = 0) =>
      figure(shownSoFar(km, units, decimals), unitName("km"), decimals),
    kilometersLeft,
    kilometersInTenths: (km) =>
      converted(km, "km", Number.isInteger(shownInTenths(km, units)) ? 0 : 1),
    shortDistance(meters) {
      const near = Math.round(toShown(meters ?? NaN, "m", units) / 10) * 10;
      return near < 1000 ? figure(near, unitName("m")) : distance(meters);
    },
    speed: (kmh) => converted(kmh, "kmh", 1),
    height: (meters) => converted(meters, "m", 0),
    weight: (kg) => converted(kg, "kg", 1),
    heartRate: (bpm) => figure(bpm, t("units.bpm")),
    cadence: (rpm) => figure(rpm, t("units.rpm")),
    power: (watts) => figure(watts, t("units.w")),
    energy: (kcal) => figure(kcal, t("units.kcal")),
    percent: (share) =>
      unitless(isKnown(share) ? percents.format(share / 100) : UNKNOWN),
    duration(seconds) {
      if (!isKnown(seconds)) return unitless(UNKNOWN);
      const whole = Math.max(0, Math.floor(seconds));
      const hours = Math.floor(whole / 3600);
      const minutes = Math.floor(whole / 60) % 60;
      const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
      return unitless(`${lead}:${twoDigits(whole % 60)}`);
    },
    roughDuration(seconds) {
      if (!isKnown(seconds)) return unitless(UNKNOWN);
      const total = Math.round(seconds / 60);
      const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
      return unitless(
        parts.hours > 0
          ? t("units.hoursMinutes", parts)
          : t("units.minutes", parts),
      );
    },
    date(moment, style = "day") {
      const date = new Date(moment ?? NaN);
      if (Number.isNaN(date.getTime())) return UNKNOWN;
      const text = dates(style).format(date);
      // A month is only ever a heading, and most languages write it in lower case.
      return style === "monthYear"
        ? text[0].toUpperCase() + text.slice(1)
        : text;
    },
  };
}
