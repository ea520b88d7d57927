import type { PlannedRoute } from "../contract";
import { metersBetween, toPosition } from "../geo";

/** A house can be this far from its road. */
const NOTABLE_M = 100;

/** How far from its destination the roads give out; `null` if they reach it. */
export function shortfallOf({
  mode,
  waypoints,
  geometry,
}: Pick<PlannedRoute, "mode" | "waypoints" | "geometry">): number | null {
  const [destination, end] = [waypoints.at(-1), geometry.at(-1)];
  if (mode === "loop" || !destination || !end) return null;
  const meters = metersBetween(toPosition(destination), toPosition(end));
  return meters > NOTABLE_M ? meters : null;
}
