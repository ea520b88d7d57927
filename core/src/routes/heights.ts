import type { RoutePoint } from "../contract";
import { metersBetween, toPosition } from "../geo";

const CHART_POINTS = 120;

export interface ProfilePoint {
  distanceM: number;
  altM: number;
}

/** Evenly spaced heights for a chart; none if fewer than two points have one. */
export function heightProfileOf(
  geometry: readonly RoutePoint[],
): ProfilePoint[] {
  const known: ProfilePoint[] = [];
  let distanceM = 0;
  geometry.forEach((point, index) => {
    const previous = geometry[index - 1] ?? point;
    distanceM += metersBetween(toPosition(previous), toPosition(point));
    const altM = point[2];
    if (altM !== null && distanceM !== known.at(-1)?.distanceM)
      known.push({ distanceM, altM });
  });
  if (known.length < 2) return [];

  const startM = known[0].distanceM;
  const stepM = (known[known.length - 1].distanceM - startM) / CHART_POINTS;
  let next = 1;
  return Array.from({ length: CHART_POINTS + 1 }, (_, index) => {
    const atM = startM + index * stepM;
    while (next < known.length - 1 && known[next].distanceM < atM) next++;
    const [from, to] = [known[next - 1], known[next]];
    const share = (atM - from.distanceM) / (to.distanceM - from.distanceM);
    return { distanceM: atM, altM: from.altM + (to.altM - from.altM) * share };
  });
}
