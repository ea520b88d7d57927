import { MINUTE_MS, SECOND_MS } from "../ride";
import type { TrackPoint } from "../track";
import {
  FIXES_TO_AGREE,
  GAP_MS,
  isFromFuture,
  keepsGoing,
  leapsAhead,
  overtakes,
  phoneSteppedBack,
  steppedForwards,
  timeAcrossStep,
  type Mark,
} from "./clockSteps";
import type { Arrival } from "./fix";
import type { Sighting } from "./pauses";

/** Just under a second, so that jitter does not halve a 1 Hz source. */
const MIN_STEP_MS = 900;
const LONGEST_STEP_IN_RUN_MS = 30 * SECOND_MS;
const MAX_HELD = 300;

/** Turns the fixes' clock, which can step, into the ride's, which only advances. Plain JSON. */
export interface Timeline {
  /** The last few accepted fixes, on their own clock, and their leg. */
  recent: Mark[];
  leg: number;
  /** The ride's time minus the fixes'. */
  offsetMs: number;
  /** The leg in which fixes proved to run on another clock than its beginning. */
  reclockedLeg: number | null;
  /** Where the phone's clock stood when it last stepped back. */
  steppedBackFrom: number | null;
  /** Runs in doubt: much later than the last fix, and not later than it. */
  ahead: Sighting[];
  behind: Sighting[];
}

export function startTimeline(): Timeline {
  return {
    recent: [],
    leg: 0,
    offsetMs: 0,
    reclockedLeg: null,
    steppedBackFrom: null,
    ahead: [],
    behind: [],
  };
}

export function lastMark({ recent }: Timeline): Mark | undefined {
  return recent[recent.length - 1];
}

/** By time, except that fixes from before a step back go ahead of those after it. */
export function inRidingOrder(
  timeline: Timeline,
  arrivals: readonly Arrival[],
): Arrival[] {
  const sorted = [...arrivals].sort((a, b) => a.point.t - b.point.t);
  const last = lastMark(timeline);
  if (!last || timeline.behind.length > 0) return sorted;
  const firstLater = Math.max(
    0,
    sorted.findIndex(({ point }) => point.t > last.t),
  );
  return [...sorted.slice(firstLater), ...sorted.slice(0, firstLater)];
}

function accept(timeline: Timeline, { point, leg }: Sighting): TrackPoint[] {
  const last = lastMark(timeline);
  if (last && point.t - last.t < MIN_STEP_MS) return [];
  const afterPause = leg !== timeline.leg;
  timeline.leg = leg;
  timeline.recent.push({ t: point.t, lat: point.lat, lon: point.lon });
  if (timeline.recent.length > FIXES_TO_AGREE) timeline.recent.shift();
  return [{ ...point, t: point.t + timeline.offsetMs, afterPause }];
}

function release(timeline: Timeline, run: readonly Sighting[]): TrackPoint[] {
  timeline.ahead = [];
  timeline.behind = [];
  return run.flatMap((sighting) => accept(timeline, sighting));
}

/** Makes the first fix of a new clock follow on from the last of the old. */
function joinClocks(timeline: Timeline, { point, legBeganAt }: Sighting): void {
  const last = lastMark(timeline);
  const due = last
    ? last.t + timeAcrossStep(timeline.recent, point)
    : legBeganAt;
  timeline.offsetMs += due - point.t;
  timeline.recent = [];
}

function repeatsRecent({ recent }: Timeline, { t, lat, lon }: Mark): boolean {
  return recent.some(
    (mark) => mark.t === t && mark.lat === lat && mark.lon === lon,
  );
}

function holdBehind(
  timeline: Timeline,
  sighting: Sighting,
  lastTime: number,
): TrackPoint[] {
  const { point } = sighting;
  const last = lastMark(timeline);
  const run = timeline.behind;
  if (repeatsRecent(timeline, point)) {
    timeline.behind = [];
    return [];
  }
  const newest = run[run.length - 1]?.point;
  if (newest && point.t <= newest.t && point.t >= run[0].point.t) return [];
  if (
    newest &&
    !(point.t > newest.t && point.t - newest.t <= LONGEST_STEP_IN_RUN_MS)
  )
    run.length = 0;
  if (run.push(sighting) > MAX_HELD) run.shift();

  if (phoneSteppedBack(lastTime, run)) timeline.steppedBackFrom = lastTime;
  else if (!keepsGoing(run) && !(last && overtakes(last, run))) return [];
  if (!last || run[0].point.t <= last.t) joinClocks(timeline, run[0]);
  timeline.reclockedLeg = sighting.leg;
  return release(timeline, run);
}

function holdAhead(timeline: Timeline, sighting: Sighting): TrackPoint[] {
  const run = timeline.ahead;
  if (run.push(sighting) < FIXES_TO_AGREE) return [];
  if (run[0].leg === timeline.leg && steppedForwards(timeline.recent, run))
    joinClocks(timeline, run[0]);
  return release(timeline, run);
}

/** A batch from before the clock stepped back, delivered late or again. */
function isOnAbandonedClock(
  { steppedBackFrom }: Timeline,
  arrival: Arrival,
): boolean {
  return (
    steppedBackFrom !== null &&
    Math.abs(arrival.point.t - steppedBackFrom) < 10 * MINUTE_MS &&
    isFromFuture(arrival)
  );
}

/**
 * Takes the next fix and changes `timeline`. Returns the points now believed, on
 * the ride's clock: usually this one, none while its time is in doubt, or several.
 */
export function placeInTime(
  timeline: Timeline,
  sighting: Sighting,
): TrackPoint[] {
  const { t } = sighting.point;
  const notAfter =
    timeline.reclockedLeg === sighting.leg ? 0 : sighting.legBeganAt - 1;
  const lastTime = Math.max(lastMark(timeline)?.t ?? 0, notAfter);
  if (t <= lastTime) return holdBehind(timeline, sighting, lastTime);
  timeline.behind = [];

  const run = timeline.ahead;
  if (run.length > 0 && t >= run[0].point.t) {
    const stepMs = t - run[run.length - 1].point.t;
    if (stepMs <= 0) return [];
    if (stepMs <= GAP_MS) return holdAhead(timeline, sighting);
    return [...release(timeline, run), ...placeInTime(timeline, sighting)];
  }
  timeline.ahead = [];
  if (!leapsAhead(timeline.recent, sighting, lastTime))
    return accept(timeline, sighting);
  return isOnAbandonedClock(timeline, sighting)
    ? []
    : holdAhead(timeline, sighting);
}

/** At the end of a ride: the held fixes that nothing speaks against. */
export function flushTimeline(timeline: Timeline): TrackPoint[] {
  return release(
    timeline,
    timeline.ahead.filter((sighting) => !isFromFuture(sighting)),
  );
}
