import {
  degreesBetween,
  metersBetween,
  RADIANS_PER_DEGREE,
  type Position,
} from "../geo";
import type { Course } from "./course";
import type { Pass } from "./segmentGrid";

/** A place on the route, and where the rider was when it was matched. */
interface Match extends Position {
  alongM: number;
}

export interface RouteProgress {
  /** `null` until the rider first reaches the route. */
  match: Match | null;
  /** Another part of the route that the rider seems to be following instead. */
  rival: (Match & { sinceM: number }) | null;
  /** Meters of the route ridden forwards. */
  followedM: number;
  /** Meters just ridden backwards, up to a limit, less those made good since. */
  backedM: number;
}

export const startProgress = (): RouteProgress => ({
  match: null,
  rival: null,
  followedM: 0,
  backedM: 0,
});

/** `near`: beside some part of the route, but not yet known to be following it. */
export type Standing = "on" | "near" | "away";

const LOOK_BACK_M = 60;
const LOOK_AHEAD_M = 150;
/** Roads wind, so the route between two places is longer than the straight line. */
const WINDING = 1.5;
/** Riding against the route weighs like being this far from it. */
const AGAINST_WEIGHT_M = 60;
/** Of a pass's distance along the route from where the rider was expected. */
const SURPRISE_WEIGHT = 0.15;
/** Progress leaps only after another part of the route has been followed this far. */
const CONVINCING_M = 100;
const GPS_WOBBLE_M = 20;
const WRONG_WAY_AFTER_M = 45;
const MOST_BACKED_M = 70;
/** A rider who meets a loop this near its end is on the way to its start. */
const LOOP_APPROACH_M = 500;

/** 1 when riding the way the route goes, -1 against it, 0 across it or unknown. */
function agreement(pass: Pass, heading: number | null): number {
  if (heading === null) return 0;
  return Math.cos(degreesBetween(pass.bearing, heading) * RADIANS_PER_DEGREE);
}

function likeliest(
  passes: Pass[],
  heading: number | null,
  surprise: (pass: Pass) => number,
): Pass | null {
  let best: Pass | null = null;
  let lowest = Infinity;
  for (const pass of passes) {
    const doubt =
      pass.awayM +
      (AGAINST_WEIGHT_M * (1 - agreement(pass, heading))) / 2 +
      surprise(pass);
    if (doubt < lowest) [best, lowest] = [pass, doubt];
  }
  return best;
}

/** Where the rider can have got to from an earlier match. */
function continuing(
  course: Course,
  from: Match,
  position: Position,
  heading: number | null,
): Pass | null {
  const movedM = metersBetween(from, position);
  const passes = course.grid.passesNear(
    position,
    from.alongM - LOOK_BACK_M - movedM,
    from.alongM + LOOK_AHEAD_M + movedM * WINDING,
  );
  const expectedM = from.alongM + movedM;
  return likeliest(
    passes,
    heading,
    ({ alongM }) => Math.abs(alongM - expectedM) * SURPRISE_WEIGHT,
  );
}

/** Of legs and laps that share a road, the next one after `afterM`. */
function joining(
  course: Course,
  passes: Pass[],
  afterM: number,
  heading: number | null,
): Pass | null {
  // Enough to outweigh which side of a road the rider is on, but not their direction.
  const orderM = AGAINST_WEIGHT_M / 2;
  const rank = ({ alongM }: Pass): number =>
    alongM >= afterM ? alongM - afterM : course.lengthM + afterM - alongM;
  const first = Math.min(...passes.map(rank));
  return likeliest(passes, heading, (pass) =>
    rank(pass) === first ? 0 : orderM + rank(pass) / course.lengthM,
  );
}

function matchOf({ alongM }: Pass, { lat, lon }: Position): Match {
  return { alongM, lat, lon };
}

function join(
  course: Course,
  progress: RouteProgress,
  position: Position,
  heading: number | null,
): Standing {
  const passes = course.grid.passesNear(position);
  const lastJoinM = course.isLoop
    ? course.lengthM - Math.min(LOOP_APPROACH_M, course.lengthM / 4)
    : Infinity;
  const joinable = passes.filter(({ alongM }) => alongM <= lastJoinM);
  const pass = joining(course, joinable, 0, heading);
  if (!pass) return passes.length > 0 ? "near" : "away";
  progress.match = matchOf(pass, position);
  return "on";
}

export function isGoingBackwards(progress: RouteProgress): boolean {
  return progress.backedM >= WRONG_WAY_AFTER_M;
}

/** Moves `progress` on to a new position. `heading` is the way the rider is going. */
export function advance(
  course: Course,
  progress: RouteProgress,
  position: Position,
  heading: number | null,
): Standing {
  const { match, rival } = progress;
  if (!match) return join(course, progress, position, heading);

  const pass = continuing(course, match, position, heading);
  if (pass) {
    const gainedM = pass.alongM - match.alongM;
    if (gainedM >= 0 || gainedM < -GPS_WOBBLE_M) {
      progress.match = matchOf(pass, position);
      progress.followedM = Math.max(0, progress.followedM + gainedM);
      // One wild fix must not be enough.
      const backedM = progress.backedM - Math.max(gainedM, -GPS_WOBBLE_M);
      progress.backedM = Math.max(0, Math.min(backedM, MOST_BACKED_M));
    }
    if (agreement(pass, heading) >= 0) {
      progress.rival = null;
      return "on";
    }
  }

  // Off the expected stretch, or riding against it: a short cut, or an early turn for home.
  const fits = (other: Pass): boolean => !pass || agreement(other, heading) > 0;
  const followed = rival && continuing(course, rival, position, heading);
  if (followed && fits(followed)) {
    const convinced = Math.abs(followed.alongM - rival.sinceM) >= CONVINCING_M;
    if (convinced) {
      progress.match = matchOf(followed, position);
      progress.backedM = followed.alongM < rival.sinceM ? MOST_BACKED_M : 0;
    }
    progress.rival = convinced
      ? null
      : { ...matchOf(followed, position), sinceM: rival.sinceM };
    return pass || convinced ? "on" : "near";
  }
  const others = course.grid.passesNear(position).filter(fits);
  const other = joining(course, others, match.alongM, heading);
  progress.rival = other && {
    ...matchOf(other, position),
    sinceM: other.alongM,
  };
  if (pass) return "on";
  return other ? "near" : "away";
}
