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
  /** It is where the rider was. */
  isHere?: boolean;
}

/** What a rider has set in the planner. */
export interface Plan {
  mode: RouteMode;
  profile: RouteProfile;
  targetKm: number;
  /** More than the mode uses, if they were taken over from another mode. */
  stops: PlanStop[];
  /** What each mode had when the rider left it. */
  stopsByMode?: Partial<Record<RouteMode, PlanStop[]>>;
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

/** A mode that has no stops of its own starts with the present ones. */
export function changeMode(plan: Plan, mode: RouteMode): Plan {
  const stopsByMode = { ...plan.stopsByMode, [plan.mode]: plan.stops };
  const own = stopsByMode[mode];
  return { ...plan, mode, stopsByMode, stops: own?.length ? own : plan.stops };
}

const isFull = (plan: Plan): boolean =>
  plan.stops.length >= WAYPOINT_COUNTS[plan.mode].max;

/** It becomes the destination, or a round trip's start. `null` if a list of waypoints is full. */
export function addStop(plan: Plan, stop: PlanStop): Plan | null {
  if (!isFull(plan)) return { ...plan, stops: [...plan.stops, stop] };
  if (plan.mode === "waypoints") return null;
  return replaceStop(plan, stopsOf(plan).length - 1, stop);
}

/** It goes before the others where there is room. `null` if a list of waypoints is full. */
export function startHere(plan: Plan, { lat, lon }: Position): Plan | null {
  const here = { lat, lon, isHere: true };
  if (plan.stops[0]?.isHere) return replaceStop(plan, 0, here);
  if (!isFull(plan)) return { ...plan, stops: [here, ...plan.stops] };
  return plan.mode === "waypoints" ? null : replaceStop(plan, 0, here);
}

export function replaceStop(plan: Plan, index: number, by: PlanStop): Plan {
  const stops = stopsOf(plan).map((stop, at) => (at === index ? by : stop));
  return { ...plan, stops };
}

export function reverseStops(plan: Plan): Plan {
  return { ...plan, stops: [...stopsOf(plan)].reverse() };
}

export function clearStops(plan: Plan): Plan {
  return { ...plan, stops: [], stopsByMode: {} };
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
