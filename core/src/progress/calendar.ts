import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";

/** Milliseconds since 1970, cut at local midnights. The end is not part of it. */
export type Period = [start: number, end: number];

/** `count` weeks from Monday to Monday, newest first, leaving out the newest `skip`. */
export function weeksBack(now: number, count: number, skip = 0): Period[] {
  const monday = startOfISOWeek(now);
  const [year, month, day] = [
    monday.getFullYear(),
    monday.getMonth(),
    monday.getDate(),
  ];
  // By the calendar, since a week with a clock change is not 168 hours long.
  const ends = Array.from({ length: count + 1 }, (_, index) =>
    new Date(year, month, day + 7 * (1 - skip - index)).getTime(),
  );
  return ends.slice(1).map((start, index) => [start, ends[index]]);
}

export function monthOf(now: number): Period {
  const start = startOfMonth(now);
  return [start.getTime(), startOfMonth(addMonths(start, 1)).getTime()];
}

export function yearOf(now: number): Period {
  const start = startOfYear(now);
  return [start.getTime(), addYears(start, 1).getTime()];
}
