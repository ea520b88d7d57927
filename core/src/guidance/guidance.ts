import type { TurnType } from "../contract";
import { bearingBetween, metersBetween, type Position } from "../geo";
import type { Course, CourseTurn } from "./course";
import { rollingSpeed, samplePace, type RideTotals } from "./pace";
import {
  advance,
  isGoingBackwards,
  startProgress,
  type RouteProgress,
  type Standing,
} from "./progress";
import { firstIndexWhere } from "./search";
import { findWayBack, type WayBack } from "./wayBack";

const OFF_COURSE_MS = 10_000;
const HEADING_BASE_M = 15;
const ARRIVED_WITHIN_M = 25;
/** Reaching the end with less of the route ridden is no arrival. */
const RIDDEN_SHARE = 0.5;
const SET_OUT_AFTER_M = 300;
/** Turns this close together are told together. */
const CLOSE_TURNS_M = 40;
const MOST_TURNS_AT_ONCE = 3;
/** A turn stays on show this far past its point, since GPS may run ahead of the rider. */
const TURN_LINGERS_M = 10;

/** A recorded point, with the ride's totals up to it. */
export interface GuidedFix extends Position, RideTotals {
  t: number;
}

/** Plain JSON of bounded size. */
export interface GuidanceState extends RouteProgress {
  standing: Standing;
  /** When the rider was first seen away from the route, this time. */
  awaySince: number | null;
  offCourse: boolean;
  wayBack: WayBack | null;
  /** The rider has followed the route's first half for a while. */
  hasSetOut: boolean;
  arrived: boolean;
  heading: number | null;
  headingFrom: (Position & { distanceM: number }) | null;
  pace: RideTotals[];
}

export interface Guidance {
  status: "finding" | "onCourse" | "wrongWay" | "offCourse" | "arrived";
  /** `null` unless on course. */
  nextTurn: (CourseTurn & { inM: number }) | null;
  /** The turns that come right after it. */
  thenTurns?: TurnType[];
  /** While off course, or not yet on the route. */
  wayBack?: WayBack;
  remainingM: number;
  /** `null` until there is a pace to go by. */
  remainingSec: number | null;
}

export function startGuidance(): GuidanceState {
  return {
    ...startProgress(),
    standing: "away",
    awaySince: null,
    offCourse: false,
    wayBack: null,
    hasSetOut: false,
    arrived: false,
    heading: null,
    headingFrom: null,
    pace: [],
  };
}

function updateHeading(state: GuidanceState, fix: GuidedFix): void {
  const from = state.headingFrom;
  if (from) {
    // Drift while standing moves the position but not the ride's distance.
    if (fix.distanceM - from.distanceM < HEADING_BASE_M) return;
    if (metersBetween(from, fix) < HEADING_BASE_M) return;
    state.heading = bearingBetween(from, fix);
  }
  state.headingFrom = { lat: fix.lat, lon: fix.lon, distanceM: fix.distanceM };
}

const restOf = (course: Course, state: GuidanceState): number =>
  course.lengthM - (state.match?.alongM ?? 0);

function noteProgress(course: Course, state: GuidanceState): void {
  const restM = restOf(course, state);
  const neededM = RIDDEN_SHARE * course.lengthM;
  state.hasSetOut ||= state.followedM >= SET_OUT_AFTER_M && restM >= neededM;
  if (restM > ARRIVED_WITHIN_M) return;
  state.arrived = state.followedM + restM >= neededM;
  // Back at a loop's start without having ridden it, the rider has it all ahead.
  if (!state.arrived && course.isLoop)
    Object.assign(state, startProgress(), { hasSetOut: false });
}

/** The state after one more fix, in a time that does not depend on the route's length. */
export function guide(
  course: Course,
  before: GuidanceState,
  fix: GuidedFix,
): GuidanceState {
  if (before.arrived) return before;
  const state = { ...before, pace: samplePace(before.pace, fix) };
  updateHeading(state, fix);
  state.standing = advance(course, state, fix, state.heading);
  noteProgress(course, state);

  const isAway = state.standing === "away" && !state.arrived;
  state.awaySince = isAway ? Math.min(state.awaySince ?? fix.t, fix.t) : null;
  state.offCourse =
    state.awaySince !== null &&
    (state.offCourse || fix.t - state.awaySince >= OFF_COURSE_MS);
  state.wayBack =
    state.offCourse || (isAway && !state.match)
      ? findWayBack(course, state.match?.alongM ?? 0, fix)
      : null;
  return state;
}

function remainingMeters(course: Course, state: GuidanceState): number {
  const { wayBack, followedM, hasSetOut } = state;
  const restM = wayBack
    ? course.lengthM - wayBack.alongM
    : restOf(course, state);
  // A loop's last part is also the way to its start.
  const isApproaching =
    course.isLoop &&
    !hasSetOut &&
    followedM + restM < RIDDEN_SHARE * course.lengthM;
  return (
    Math.max(0, restM) +
    (wayBack?.distanceM ?? 0) +
    (isApproaching ? course.lengthM : 0)
  );
}

function turnsAhead(
  { turns }: Course,
  alongM: number,
): Pick<Guidance, "nextTurn" | "thenTurns"> {
  const first = firstIndexWhere(
    turns,
    (turn) => turn.alongM + TURN_LINGERS_M > alongM,
  );
  let end = first + 1;
  while (
    end < first + MOST_TURNS_AT_ONCE &&
    turns[end]?.alongM - turns[end - 1].alongM <= CLOSE_TURNS_M
  )
    end++;
  const turn = turns[first];
  return {
    nextTurn: { ...turn, inM: Math.max(0, turn.alongM - alongM) },
    thenTurns: turns.slice(first + 1, end).map(({ type }) => type),
  };
}

export function readGuidance(course: Course, state: GuidanceState): Guidance {
  if (state.arrived)
    return {
      status: "arrived",
      nextTurn: null,
      remainingM: 0,
      remainingSec: 0,
    };
  const remainingM = remainingMeters(course, state);
  const speed = rollingSpeed(state.pace);
  const left = { remainingM, remainingSec: speed && remainingM / speed };
  if (state.offCourse || state.standing !== "on" || !state.match) {
    const status = state.offCourse ? "offCourse" : "finding";
    const wayBack = state.wayBack ?? undefined;
    return { status, nextTurn: null, wayBack, ...left };
  }
  if (isGoingBackwards(state))
    return { status: "wrongWay", nextTurn: null, ...left };
  return {
    status: "onCourse",
    ...turnsAhead(course, state.match.alongM),
    ...left,
  };
}
