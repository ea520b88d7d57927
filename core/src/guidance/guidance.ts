import { bearingBetween, metersBetween, type Position } from "../geo";
import type { Course, CourseTurn } from "./course";
import { rollingSpeed, samplePace, type Odometer } from "./pace";
import {
  advance,
  isGoingBackwards,
  type Progress,
  type Standing,
} from "./progress";
import { firstIndexWhere } from "./search";

const OFF_COURSE_MS = 10_000;
const HEADING_BASE_M = 15;
const ARRIVED_WITHIN_M = 25;
/** Merely passing the end, without having ridden up to it, is no arrival. */
const RIDDEN_BEFORE_ARRIVAL_M = 300;
/** A turn stays on show this far past its point, since GPS may run ahead of the rider. */
const TURN_LINGERS_M = 10;

/** A recorded point, with the ride's totals up to it. */
export interface GuidedFix extends Position, Odometer {
  t: number;
}

/** Plain JSON of bounded size. */
export interface GuidanceState extends Progress {
  standing: Standing;
  /** When the rider was first seen away from the route, this time. */
  awaySince: number | null;
  offCourse: boolean;
  arrived: boolean;
  heading: number | null;
  headingFrom: (Position & { distanceM: number }) | null;
  pace: Odometer[];
}

export interface Guidance {
  status: "finding" | "onCourse" | "wrongWay" | "offCourse" | "arrived";
  /** `null` unless on course. */
  nextTurn: (CourseTurn & { inM: number }) | null;
  remainingM: number;
  /** `null` until there is a pace to go by. */
  remainingSec: number | null;
}

export function startGuidance(): GuidanceState {
  return {
    match: null,
    rival: null,
    followedM: 0,
    backedM: 0,
    standing: "away",
    awaySince: null,
    offCourse: false,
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

/** The state after one more fix, in a time that does not depend on the route's length. */
export function guide(
  course: Course,
  before: GuidanceState,
  fix: GuidedFix,
): GuidanceState {
  // A rider who only came back for something may set out again; one who rode the route is done.
  if (before.arrived && before.followedM > course.lengthM / 2) return before;
  const state = { ...before, pace: samplePace(before.pace, fix) };
  updateHeading(state, fix);
  state.standing = advance(course, state, fix, state.heading);
  state.arrived =
    remainingMeters(course, state) <= ARRIVED_WITHIN_M &&
    state.followedM >= Math.min(RIDDEN_BEFORE_ARRIVAL_M, course.lengthM / 2);

  if (state.standing === "away" && !state.arrived) {
    state.awaySince = Math.min(state.awaySince ?? fix.t, fix.t);
    state.offCourse ||= fix.t - state.awaySince >= OFF_COURSE_MS;
  } else {
    state.awaySince = null;
    state.offCourse = false;
  }
  return state;
}

function remainingMeters(course: Course, state: GuidanceState): number {
  return Math.max(0, course.lengthM - (state.match?.alongM ?? 0));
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
  const remainingSec = speed && remainingM / speed;
  if (state.offCourse || state.standing !== "on" || !state.match) {
    const status = state.offCourse ? "offCourse" : "finding";
    return { status, nextTurn: null, remainingM, remainingSec };
  }
  if (isGoingBackwards(state))
    return { status: "wrongWay", nextTurn: null, remainingM, remainingSec };
  const { alongM } = state.match;
  const turn =
    course.turns[
      firstIndexWhere(
        course.turns,
        (next) => next.alongM + TURN_LINGERS_M > alongM,
      )
    ];
  const nextTurn = { ...turn, inM: Math.max(0, turn.alongM - alongM) };
  return { status: "onCourse", nextTurn, remainingM, remainingSec };
}
