import {
  LOOP_MAX_KM,
  WAYPOINT_COUNTS,
  type Profile,
  type RouteMode,
  type RouteProfile,
  type RouteRequest,
} from "../contract";
import type { Position } from "../geo";
import { toShown, toStored } from "../units";

/** In the rider's own unit of distance. */
const TARGET_STEP = 5;

export interface PlanStop extends Position {
  /** What it was found as; a point picked on the map has no name. */
  name?: string;
}

/** What a rider has set in the planner. */
export interface Plan {
  mode: RouteMode;
  profile: RouteProfile;
  targetKm: number;
  /** More than the mode uses, if the rider has only looked at another mode. */
  stops: PlanStop[];
}

export const NEW_PLAN: Plan = {
  mode: "p2p",
  profile: "city",
  targetKm: 20,
  stops: [],
};

/** The stops that the plan's mode uses. */
export function stopsOf({ mode, stops }: Plan): PlanStop[] {
  if (stops.length <= WAYPOINT_COUNTS[mode].max) return stops;
  return mode === "loop" ? [stops[0]] : [stops[0], stops[stops.length - 1]];
}

/** When the mode has no room for another, it takes the last one's place. */
export function addStop(plan: Plan, stop: PlanStop): Plan {
  const kept = stopsOf(plan).slice(0, WAYPOINT_COUNTS[plan.mode].max - 1);
  return { ...plan, stops: [...kept, stop] };
}

export function moveStop(plan: Plan, index: number, to: Position): Plan {
  const stops = stopsOf(plan).map((stop, at) => (at === index ? to : stop));
  return { ...plan, stops };
}

export function removeStop(plan: Plan, index: number): Plan {
  return { ...plan, stops: stopsOf(plan).filter((_, at) => at !== index) };
}

/** The next round target up or down, in kilometers; `null` at the end of the range. */
export function stepTarget(
  targetKm: number,
  direction: 1 | -1,
  units: Profile["units"],
): number | null {
  const steps = Math.round(toShown(targetKm, "km", units)) / TARGET_STEP;
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  const km = toStored(next * TARGET_STEP, "km", units);
  return km > 0 && km <= LOOP_MAX_KM ? km : null;
}

/** `null` while stops are missing. */
export function requestFor(plan: Plan): RouteRequest | null {
  const { mode, profile, targetKm } = plan;
  const stops = stopsOf(plan);
  if (stops.length < WAYPOINT_COUNTS[mode].min) return null;
  return {
    mode,
    profile,
    waypoints: stops.map(({ lat, lon }) => [lat, lon]),
    targetKm: mode === "loop" ? targetKm : null,
  };
}
