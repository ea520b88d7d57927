import { metersBetween } from "../geo";
import { MINUTE_MS, SECOND_MS } from "../time";
import type { Candidate } from "./fix";
import {
  dueStepMs,
  FIXES_TO_AGREE,
  paceOf,
  timeToReach,
  type TimedPosition,
} from "./pace";
import { CLOCK_SLACK_MS, timingOf, type PhoneClock } from "./phoneClock";

/** Just under a second, so that jitter does not halve a 1 Hz source. */
const MIN_STEP_MS = 900;
const GAP_MS = 5 * SECOND_MS;
const LONG_GAP_MS = 10 * MINUTE_MS;
const LONGEST_STEP_IN_RUN_MS = 30 * SECOND_MS;
const MAX_HELD = 300;

/** Turns the fixes' times, which can step and repeat, into the ride's, which only advance. Plain JSON. */
export interface StepFilter {
  /** The last few accepted fixes, with their own times, and their leg. */
  recent: TimedPosition[];
  leg: number;
  /** The ride's time minus the fixes'. */
  shiftMs: number;
  /** Where the fixes' clock stood when it last stepped back. */
  steppedBackFrom: number | null;
  /** Runs in doubt: much later than the last fix, and not later than it. */
  ahead: Candidate[];
  behind: Candidate[];
}

export function startStepFilter(): StepFilter {
  return {
    recent: [],
    leg: 0,
    shiftMs: 0,
    steppedBackFrom: null,
    ahead: [],
    behind: [],
  };
}

function lastOf({ recent }: StepFilter): TimedPosition | undefined {
  return recent[recent.length - 1];
}

/** By time, except that fixes from before a step back go ahead of those after it. */
export function inRidingOrder(
  filter: StepFilter,
  fixes: readonly Candidate[],
): Candidate[] {
  const sorted = [...fixes].sort((a, b) => a.t - b.t);
  const last = lastOf(filter);
  if (!last || filter.behind.length > 0) return sorted;
  const firstLater = Math.max(
    0,
    sorted.findIndex(({ t }) => t > last.t),
  );
  return [...sorted.slice(firstLater), ...sorted.slice(0, firstLater)];
}

function accept(filter: StepFilter, fix: Candidate): Candidate[] {
  const last = lastOf(filter);
  if (last && fix.t - last.t < MIN_STEP_MS) return [];
  filter.leg = fix.leg;
  filter.recent.push({ t: fix.t, lat: fix.lat, lon: fix.lon });
  if (filter.recent.length > FIXES_TO_AGREE) filter.recent.shift();
  return [filter.shiftMs ? { ...fix, t: fix.t + filter.shiftMs } : fix];
}

function release(filter: StepFilter, run: readonly Candidate[]): Candidate[] {
  filter.ahead = [];
  filter.behind = [];
  return run.flatMap((fix) => accept(filter, fix));
}

/** Makes the first fix of a new clock follow on from the last of the old. */
function joinClocks(filter: StepFilter, first: Candidate): void {
  const { recent } = filter;
  filter.shiftMs +=
    recent[recent.length - 1].t + timeToReach(recent, first) - first.t;
  filter.recent = [];
}

/** A repeat leads up to the last fix; this run starts there, and is elsewhere at its time. */
function overtakes(last: TimedPosition, run: readonly Candidate[]): boolean {
  const newest = run[run.length - 1];
  const startM = metersBetween(last, run[0]);
  return (
    last.t - newest.t < SECOND_MS &&
    startM < 50 &&
    metersBetween(last, newest) > startM + 10
  );
}

function holdBehind(
  filter: StepFilter,
  clock: PhoneClock,
  fix: Candidate,
  last: TimedPosition,
): Candidate[] {
  const run = filter.behind;
  const isRepeat = filter.recent.some(
    ({ t, lat, lon }) => t === fix.t && lat === fix.lat && lon === fix.lon,
  );
  if (isRepeat) {
    filter.behind = [];
    return [];
  }
  const newest: Candidate | undefined = run[run.length - 1];
  if (newest && fix.t <= newest.t && fix.t >= run[0].t) return [];
  if (newest && (fix.t < newest.t || fix.t - newest.t > LONGEST_STEP_IN_RUN_MS))
    run.length = 0;
  if (run.push(fix) > MAX_HELD) run.shift();

  // Late and repeated batches are behind too, but are not on time.
  const steppedBack =
    run.length >= FIXES_TO_AGREE &&
    timingOf(clock, fix) === "onTime" &&
    fix.t < last.t - CLOCK_SLACK_MS;
  if (steppedBack) filter.steppedBackFrom = last.t;
  else if (!overtakes(last, run)) return [];
  joinClocks(filter, run[0]);
  return release(filter, run);
}

function holdAhead(filter: StepFilter, fix: Candidate): Candidate[] {
  const run = filter.ahead;
  if (run.push(fix) < FIXES_TO_AGREE) return [];
  // Nobody rides at speed, vanishes, and rides on at speed from the very next spot.
  const steppedForwards =
    run[0].leg === filter.leg &&
    dueStepMs(filter.recent, run[0]) !== null &&
    paceOf(run) !== null;
  if (steppedForwards) joinClocks(filter, run[0]);
  return release(filter, run);
}

/** Takes a fix that comes after a gap, or is the first. */
function takeAfterGap(
  filter: StepFilter,
  clock: PhoneClock,
  fix: Candidate,
): Candidate[] {
  const last = lastOf(filter);
  const { steppedBackFrom } = filter;
  if (timingOf(clock, fix) === "early") {
    const isFromBeforeStep =
      steppedBackFrom !== null &&
      Math.abs(fix.t - steppedBackFrom) < LONG_GAP_MS;
    return isFromBeforeStep ? [] : holdAhead(filter, fix);
  }
  const inDoubt =
    last &&
    (fix.t - last.t > LONG_GAP_MS || dueStepMs(filter.recent, fix) !== null);
  return inDoubt ? holdAhead(filter, fix) : accept(filter, fix);
}

/**
 * Takes the next fix and changes `filter`. Returns the fixes now believed, with
 * the ride's times: usually this one, none while its time is in doubt, or several.
 */
export function filterClockSteps(
  filter: StepFilter,
  clock: PhoneClock,
  fix: Candidate,
): Candidate[] {
  const last = lastOf(filter);
  if (last && fix.t <= last.t) return holdBehind(filter, clock, fix, last);
  filter.behind = [];
  // A ride is dated as its rider's phone would date it, since a receiver can be years out.
  if (!last && Math.abs(clock.offsetMs) > CLOCK_SLACK_MS)
    filter.shiftMs = Math.round(clock.offsetMs);

  const run = filter.ahead;
  if (run.length > 0 && fix.t >= run[0].t) {
    const stepMs = fix.t - run[run.length - 1].t;
    if (stepMs <= 0) return [];
    if (stepMs <= GAP_MS) return holdAhead(filter, fix);
    return [...release(filter, run), ...filterClockSteps(filter, clock, fix)];
  }
  filter.ahead = [];
  return last && fix.t - last.t <= GAP_MS
    ? accept(filter, fix)
    : takeAfterGap(filter, clock, fix);
}

/** At the end of a ride: the held fixes that nothing speaks against. */
export function flushStepFilter(
  filter: StepFilter,
  clock: PhoneClock,
): Candidate[] {
  return release(
    filter,
    filter.ahead.filter((fix) => timingOf(clock, fix) !== "early"),
  );
}
