import {
  filterJumps,
  flushJumpFilter,
  startJumpFilter,
  type JumpFilterState,
} from "../ride";
import {
  filterClockSteps,
  flushStepFilter,
  startStepFilter,
  type StepFilter,
} from "./clockSteps";
import type { Candidate } from "./fix";
import { assignLeg, flushLegs, startLegs, type Legs } from "./legs";
import { startPhoneClock, type PhoneClock } from "./phoneClock";

/** What a usable fix passes, in this order. Each may hold a few until later ones decide. Plain JSON. */
export interface Filters {
  clock: PhoneClock;
  legs: Legs;
  steps: StepFilter;
  jumps: JumpFilterState<Candidate>;
}

export function startFilters(at: number): Filters {
  return {
    clock: startPhoneClock(),
    legs: startLegs(at),
    steps: startStepFilter(),
    jumps: startJumpFilter(),
  };
}

function withoutJumps({ jumps }: Filters, fixes: Candidate[]): Candidate[] {
  return fixes.flatMap((fix) => filterJumps(jumps, fix));
}

function inRideTime(
  { steps, clock }: Filters,
  fixes: Candidate[],
): Candidate[] {
  return fixes.flatMap((fix) => filterClockSteps(steps, clock, fix));
}

/** Takes the next fix and changes `filters`. Returns the fixes now believed, in order of time. */
export function filterFix(filters: Filters, fix: Candidate): Candidate[] {
  const inLegs = assignLeg(filters.legs, filters.clock, fix);
  return withoutJumps(filters, inRideTime(filters, inLegs));
}

/** At the end of a ride no later fix will decide, so this lets through what nothing speaks against. */
export function flushFilters(filters: Filters): Candidate[] {
  const { legs, steps, jumps, clock } = filters;
  const timed = [
    ...inRideTime(filters, flushLegs(legs, clock)),
    ...flushStepFilter(steps, clock),
  ];
  return [...withoutJumps(filters, timed), ...flushJumpFilter(jumps)];
}
