import { totalLength, type Leg } from "./leg";
import {
  tryTriangle,
  type Circuit,
  type Rider,
  type Triangle,
} from "./triangle";

/** A round trip this far from its target, as a share of it, is on target. */
export const LOOP_TOLERANCE = 0.09;
const BEARINGS = 12;
/** Bearings tried in each round; the most promising ones go on. */
const SEARCHES_PER_ROUND = [BEARINGS, BEARINGS, 8, 8, 4, 4, 4, 4];
/** As many as the engine has threads. */
const AT_ONCE = 4;
/** Roads are about this much longer than the straight line. */
const TYPICAL_DETOUR = 1.35;
const GOOD_ENOUGH_FLAW = 0.05;
/** Where the roads give out before the target, further circuits follow the first. */
const MAX_CIRCUITS = 4;
const FAR_TOO_SHORT = 0.7;
/** When to settle for the best so far, if it is on target, and when in any case. */
const SETTLE_MS = 1000;
const GIVE_UP_MS = 10_000;

interface Goal {
  meters: number;
  toleranceM: number;
  startedAt: number;
}

/** The search along one bearing, for the size of triangle that gives the length. */
interface Search extends Triangle {
  tooSmallM: number;
  tooLargeM: number;
  /** Lower for a bearing that is more likely to end well. */
  outlook: number;
}

const isOnTarget = ({ lengthM }: Circuit, goal: Goal): boolean =>
  Math.abs(lengthM - goal.meters) <= goal.toleranceM;

/** Lower is better, and any circuit on target beats any that is not. */
function flawOf(circuit: Circuit, goal: Goal): number {
  const miss = Math.abs(circuit.lengthM / goal.meters - 1);
  return (
    circuit.nuisance + (isOnTarget(circuit, goal) ? miss / 2 : 3 + 2 * miss)
  );
}

/** Scales by the miss, or halves the gap once the goal lies between two sizes. */
function resize(search: Search, shareOfGoal: number): void {
  search[shareOfGoal < 1 ? "tooSmallM" : "tooLargeM"] = search.sideM;
  const scaled = search.sideM / Math.min(2, Math.max(0.6, shareOfGoal));
  search.sideM =
    scaled > search.tooSmallM && scaled < search.tooLargeM
      ? scaled
      : (search.tooSmallM + search.tooLargeM) / 2;
}

function learn(search: Search, [trimmed, whole]: Circuit[], goal: Goal): void {
  if (!trimmed) {
    // A corner is off the map or beyond reach; a smaller triangle may avoid it.
    search.outlook = Number.MAX_VALUE;
    return resize(search, 1.5);
  }
  const isMostlySpur =
    trimmed.lengthM < 0.5 * goal.meters && whole?.lengthM > 0.8 * goal.meters;
  const { lengthM, nuisance } = isMostlySpur ? whole : trimmed;
  search.outlook = nuisance + Math.abs(lengthM / goal.meters - 1) / 4;
  resize(search, lengthM / goal.meters);
}

async function findCircuit(rider: Rider, goal: Goal): Promise<Circuit | null> {
  let best = null as Circuit | null;

  const isOver = (): boolean =>
    performance.now() - goal.startedAt >
    (best && isOnTarget(best, goal) ? SETTLE_MS : GIVE_UP_MS);

  async function work(queue: Search[]): Promise<void> {
    for (let search; !isOver() && (search = queue.shift());) {
      const circuits = await tryTriangle(rider, search);
      for (const circuit of circuits)
        if (!best || flawOf(circuit, goal) < flawOf(best, goal)) best = circuit;
      learn(search, circuits, goal);
    }
  }

  let searches = Array.from({ length: BEARINGS }, (_, index): Search => ({
    // Five steps at a time, so that a search cut short has still looked all round.
    bearing: (360 * 5 * index) / BEARINGS,
    sideM: goal.meters / 3 / TYPICAL_DETOUR,
    tooSmallM: 0,
    tooLargeM: Infinity,
    outlook: 0,
  }));
  for (const count of SEARCHES_PER_ROUND) {
    searches = searches.sort((a, b) => a.outlook - b.outlook).slice(0, count);
    const queue = [...searches];
    const before = best;
    await Promise.all(Array.from({ length: AT_ONCE }, () => work(queue)));
    if (!best) continue;
    const roadsGiveOut =
      best === before && best.lengthM < FAR_TOO_SHORT * goal.meters;
    if (roadsGiveOut || flawOf(best, goal) < GOOD_ENOUGH_FLAW) break;
  }
  return best;
}

/** The legs of the best round trip found near the target; none if there is no way at all. */
export async function findLoop(
  rider: Omit<Rider, "ridden">,
  targetM: number,
): Promise<Leg[]> {
  const startedAt = performance.now();
  const toleranceM = targetM * LOOP_TOLERANCE;
  const ridden: Leg[] = [];
  for (let count = 0; count < MAX_CIRCUITS; count++) {
    const meters = targetM - totalLength(ridden);
    if (meters <= toleranceM) break;
    const goal = { meters, toleranceM, startedAt };
    const circuit = await findCircuit({ ...rider, ridden }, goal);
    if (!circuit) break;
    ridden.push(...circuit.legs);
  }
  return ridden;
}
