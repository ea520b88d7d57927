import { MINUTE_MS, SECOND_MS } from "../time";

const SHORTEST_WAIT_MS = 30 * SECOND_MS;
export const LONGEST_WAIT_MS = 30 * MINUTE_MS;
const JITTER = 0.2;

/** The wait after `tries` failed tries. Jitter keeps phones from all coming back at once. */
export function backoffMs(tries: number, random: number): number {
  const doubled = Math.min(
    SHORTEST_WAIT_MS * 2 ** (tries - 1),
    LONGEST_WAIT_MS,
  );
  const shortest = Math.max(doubled * (1 - JITTER), SHORTEST_WAIT_MS);
  const longest = Math.min(doubled * (1 + JITTER), LONGEST_WAIT_MS);
  return Math.round(shortest + random * (longest - shortest));
}
