import type { Candidate } from "./fix";
import { takenAt, timingOf, type PhoneClock } from "./phoneClock";

const MAX_HELD = 300;

/**
 * The rider's commands cut time into legs. Leg 0 lies before Start; from there riding and pauses
 * take turns. Fixes arrive late, so each is sorted in by when it was taken. Plain JSON.
 */
export interface Legs {
  /** The leg that fixes have reached. */
  reached: number;
  /** When each later leg begins, on the phone's clock. */
  starts: number[];
  /** Fixes that seem older than a command, until it shows whether they are late or the clocks differ. */
  held: Candidate[];
}

export const isPause = (leg: number): boolean => leg % 2 === 0;

/** The leg itself, or after a pause the one that Resume begins. */
export const ridingLegFrom = (leg: number): number =>
  isPause(leg) ? leg + 1 : leg;

export function startLegs(at: number): Legs {
  return { reached: 0, starts: [at], held: [] };
}

/** The leg that the rider is in. */
export function currentLeg({ reached, starts }: Legs): number {
  return reached + starts.length;
}

/** A fix from the very moment of a command belongs to the riding side. */
function precedes(
  clock: PhoneClock,
  fix: Candidate,
  leg: number,
  startsAt: number,
): boolean {
  // What was delivered after the command, at an earlier time, shows a clock that has stepped back.
  if (fix.arrivedAt < startsAt) return false;
  const at = takenAt(clock, fix);
  return isPause(leg) ? at <= startsAt : at < startsAt;
}

/** Gives the held fixes their legs, taking them to be as late as they seem. Drops those from before Start. */
export function flushLegs(legs: Legs, clock: PhoneClock): Candidate[] {
  return legs.held.splice(0).filter((fix) => {
    const { starts } = legs;
    while (
      legs.reached < fix.leg &&
      !precedes(clock, fix, legs.reached + 1, starts[0])
    ) {
      starts.shift();
      legs.reached++;
    }
    fix.leg = legs.reached;
    return fix.leg > 0;
  });
}

/** Takes the next fix and changes `legs`. Returns the fixes whose legs are now known. */
export function assignLeg(
  legs: Legs,
  clock: PhoneClock,
  fix: Candidate,
): Candidate[] {
  const { starts } = legs;
  // While it is held, the rider may begin more legs, and it is in none of those.
  fix.leg = currentLeg(legs);
  const inDoubt =
    starts.length > 0 &&
    timingOf(clock, fix) === "late" &&
    precedes(clock, fix, fix.leg, starts[starts.length - 1]);
  const held = legs.held.push(fix);
  return inDoubt && held < MAX_HELD ? [] : flushLegs(legs, clock);
}
