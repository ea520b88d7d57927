import FitParser from "fit-file-parser";
import { blankPoint, MAX_TRACK_POINTS, type TrackPoint } from "../track";
import { RideFileError } from "./errors";
import { sliceFit, type FitMessages } from "./fitSlices";
import { NO_TIME, type FileContents, type OnProgress } from "./reading";

/** A damaged file can put any value in any field. */
type Message = Partial<
  Record<
    | "timestamp"
    | "position_lat"
    | "position_long"
    | "altitude"
    | "enhanced_altitude"
    | "speed"
    | "enhanced_speed"
    | "heart_rate"
    | "cadence"
    | "power"
    | "event"
    | "event_type",
    unknown
  >
>;

/** Earlier times count seconds since the device was switched on. */
const FIRST_REAL_TIME = Date.UTC(1998, 6, 4);

const MAY_BE_A_RIDE = ["cycling", "e_biking", "generic"];

const numberOf = (value: unknown): number | null =>
  typeof value === "number" ? value : null;

function timeOf({ timestamp }: Message): number {
  const ms = timestamp instanceof Date ? timestamp.getTime() : 0;
  return ms >= FIRST_REAL_TIME ? ms : NO_TIME;
}

/** Some devices spread one moment's readings over several records. */
function addRecord(points: TrackPoint[], record: Message): void {
  const t = timeOf(record);
  const lat = numberOf(record.position_lat) ?? NaN;
  const lon = numberOf(record.position_long) ?? NaN;
  let point = points[points.length - 1];
  if (!point || t === NO_TIME || point.t !== t) {
    point = blankPoint(t, lat, lon);
    points.push(point);
  } else if (Number.isNaN(point.lat + point.lon)) {
    point.lat = lat;
    point.lon = lon;
  }
  point.altM ??= numberOf(record.enhanced_altitude ?? record.altitude);
  point.speedMs ??= numberOf(record.enhanced_speed ?? record.speed);
  point.hr ??= numberOf(record.heart_rate);
  point.cadence ??= numberOf(record.cadence);
  point.powerW ??= numberOf(record.power);
}

interface TimerEvent {
  t: number;
  stops: boolean;
}

function toTimerEvents(event: Message): TimerEvent[] {
  const t = timeOf(event);
  const stops = String(event.event_type).startsWith("stop");
  return event.event === "timer" &&
    t !== NO_TIME &&
    (stops || event.event_type === "start")
    ? [{ t, stops }]
    : [];
}

/** Marks the point after each timer stop, and drops those recorded until it restarts. */
function applyPauses(points: TrackPoint[], events: TimerEvent[]): TrackPoint[] {
  events.sort((a, b) => a.t - b.t);
  const lastStart = events.filter(({ stops }) => !stops).pop()?.t ?? 0;
  let next = 0;
  let stopped = false;
  let pauseOwed = false;
  return points.filter((point) => {
    const { t } = point;
    if (t === NO_TIME) return true;
    // A record at the very second of a stop is still ridden.
    for (; next < events.length; next++) {
      const event = events[next];
      if (event.stops ? event.t >= t : event.t > t) break;
      stopped = event.stops;
      pauseOwed ||= stopped;
    }
    if (stopped && t < lastStart) return false;
    point.afterPause ||= pauseOwed;
    pauseOwed = false;
    return true;
  });
}

type Parsed = Awaited<ReturnType<FitParser["parseAsync"]>>;

/** One bad message makes the parser drop all, so this halves its way to the last good one. */
async function parseSoundPart(
  parser: FitParser,
  slice: FitMessages,
): Promise<{ messages: Parsed | null; isWhole: boolean }> {
  let messages: Parsed | null = null;
  let sound = 0;
  let unsound = slice.count + 1;
  for (let count = slice.count; count > sound; count = (sound + unsound) >> 1) {
    const parsed = await parser.parseAsync(slice.upTo(count)).catch(() => null);
    if (parsed) [messages, sound] = [parsed, count];
    else unsound = count;
  }
  return { messages, isWhole: sound === slice.count };
}

export async function readFit(
  bytes: Uint8Array,
  onProgress: OnProgress,
  hasEnough?: (points: TrackPoint[]) => boolean,
): Promise<FileContents> {
  const parser = new FitParser();
  const points: TrackPoint[] = [];
  const timerEvents: TimerEvent[] = [];
  const sports = new Set<unknown>();
  let cutOff = false;
  for (const slice of sliceFit(bytes)) {
    if (slice.type === "cutOff") {
      cutOff = true;
      break;
    }
    const { messages, isWhole } = await parseSoundPart(parser, slice);
    for (const record of messages?.records ?? []) addRecord(points, record);
    for (const event of messages?.events ?? [])
      timerEvents.push(...toTimerEvents(event));
    for (const { sport = "generic" } of [
      ...(messages?.sessions ?? []),
      ...(messages?.sports ?? []),
    ])
      sports.add(sport);
    if (points.length > MAX_TRACK_POINTS) throw new RideFileError("tooLong");
    await onProgress(slice.done);
    if ((cutOff = !isWhole) || hasEnough?.(points)) break;
  }
  const isOtherSport =
    sports.size > 0 && !MAY_BE_A_RIDE.some((sport) => sports.has(sport));
  return {
    name: null,
    lineCount: 1,
    isOtherSport,
    points: applyPauses(points, timerEvents),
    cutOff,
  };
}
