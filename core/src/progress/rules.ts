import { sum } from "../numbers";

/** Total kilometers at which each level starts, from level 1. */
const LEVEL_KM = [0, 100, 500, 1000, 2500, 5000, 10_000];

export interface Level {
  level: number;
  fromKm: number;
  /** `null` at the top level. */
  nextKm: number | null;
}

export function levelOf(totalKm: number): Level {
  const level = LEVEL_KM.filter((km) => totalKm >= km).length;
  return {
    level,
    fromKm: LEVEL_KM[level - 1],
    nextKm: LEVEL_KM[level] ?? null,
  };
}

const TIERS = [
  { tier: "bronze", month: 50, year: 500 },
  { tier: "silver", month: 200, year: 2000 },
  { tier: "gold", month: 500, year: 5000 },
] as const;

type Tier = (typeof TIERS)[number]["tier"];

export interface Status {
  km: number;
  tier: Tier | null;
  next: { tier: Tier; km: number } | null;
}

export function statusOf(period: "month" | "year", km: number): Status {
  const reached = TIERS.filter((step) => km >= step[period]);
  const next = TIERS.at(reached.length);
  return {
    km,
    tier: reached.at(-1)?.tier ?? null,
    next: next ? { tier: next.tier, km: next[period] } : null,
  };
}

export const GOAL_WEEKS = 4;
const GOAL = { firstKm: 30, growthPct: 110, stepKm: 5, minKm: 10, maxKm: 500 };

/** The week's target, from the kilometers of the finished weeks that count. */
export function adaptiveGoalKm(weeksKm: readonly number[]): number {
  if (weeksKm.length === 0) return GOAL.firstKm;
  const steps =
    (sum(weeksKm) * GOAL.growthPct) / (100 * weeksKm.length * GOAL.stepKm);
  return Math.min(
    GOAL.maxKm,
    Math.max(GOAL.minKm, Math.round(steps) * GOAL.stepKm),
  );
}

/** Each is earned by the ride that brings the total to `km`. */
export const BADGES = [0, 50, 100, 250, 500, 1000, 2500, 5000, 10_000].map(
  (km) => ({
    code: km === 0 ? "first_ride" : `total_${km}_km`,
    km,
  }),
);
