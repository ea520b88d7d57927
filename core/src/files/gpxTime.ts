import { parseISO } from "date-fns/parseISO";
import { SECOND_MS } from "../time";
import { NO_TIME } from "./reading";

const MAX_TIME_LENGTH = 64;
const AROUND_SECONDS = /^(.*T\d\d:\d\d):([0-5]\d(?:\.\d+)?)(Z|[+-].*)?$/;

/** GPX times are UTC, where ISO 8601 would read one without a zone as local. */
const parseUtc = (time: string): number =>
  parseISO(/:.*[Z+-]/.test(time) ? time : `${time}Z`).getTime();

/** Parsing is slow, and a track's points come many to a minute. */
let lastMinute = { text: "", ms: NaN };

export function readGpxTime(given: string): number {
  const time = given.trim().slice(0, MAX_TIME_LENGTH).toUpperCase();
  const parts = AROUND_SECONDS.exec(time);
  const text = parts ? parts[1] + (parts[3] ?? "") : time;
  if (text !== lastMinute.text) lastMinute = { text, ms: parseUtc(text) };
  const ms = Math.trunc(lastMinute.ms + Number(parts?.[2] ?? 0) * SECOND_MS);
  return ms > 0 ? ms : NO_TIME;
}
