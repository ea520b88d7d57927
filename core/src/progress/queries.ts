import { PROFILE_ID } from "../contract";
import { getRecord, type Sql } from "../store";
import { monthOf, weeksBack, yearOf, type Period } from "./calendar";
import {
  GOAL_WEEKS,
  adaptiveGoalKm,
  levelOf,
  statusOf,
  type Level,
  type Status,
} from "./rules";

const RECENT_WEEKS = 8;

interface Ridden {
  rides: number;
  km: number;
}

export interface Progress {
  now: number;
  total: Ridden;
  level: Level;
  goal: {
    weekStart: number;
    targetKm: number;
    doneKm: number;
  };
  streakWeeks: number;
  /** Newest first, from the running week. */
  recentWeeks: (Ridden & { start: number })[];
  month: Status;
  year: Status;
}

// Whole meters, so that the rounding in a long sum cannot decide a threshold.
const RIDDEN =
  "count(started_at) AS rides, round(total(distance_m)) / 1000 AS km";
const IN_PERIOD =
  "started_at >= period.value ->> 0 AND started_at < period.value ->> 1";

function riddenIn(sql: Sql, periods: Period[]): Promise<Ridden[]> {
  return sql.all<Ridden>(
    `SELECT ${RIDDEN} FROM json_each(?) AS period
     LEFT JOIN ride_index ON ${IN_PERIOD}
     GROUP BY period.key ORDER BY period.key`,
    [JSON.stringify(periods)],
  );
}

/** Finished weeks in a row that have a ride, looking further back only while the run lasts. */
async function finishedStreak(sql: Sql, now: number): Promise<number> {
  for (let counted = 0, batch = 16; ; counted += batch, batch *= 2) {
    const [gap] = await sql.all<{ key: number }>(
      `SELECT key FROM json_each(?) AS period
       WHERE NOT EXISTS (SELECT 1 FROM ride_index WHERE ${IN_PERIOD})
       ORDER BY key LIMIT 1`,
      [JSON.stringify(weeksBack(now, batch, counted + 1))],
    );
    if (gap) return counted + gap.key;
  }
}

/** Everything on Home, derived from the rides. A ride counts where it started, in local time. */
export async function loadProgress(sql: Sql, now: number): Promise<Progress> {
  const [{ firstRideAt, ...total }] = await sql.all<
    Ridden & { firstRideAt: number | null }
  >(`SELECT ${RIDDEN}, min(started_at) AS firstRideAt FROM ride_index`);
  const weeks = weeksBack(now, RECENT_WEEKS);
  const [month, year, ...byWeek] = await riddenIn(sql, [
    monthOf(now),
    yearOf(now),
    ...weeks,
  ]);
  const recentWeeks = byWeek.map((ridden, index) => ({
    ...ridden,
    start: weeks[index][0],
  }));
  const [thisWeek] = recentWeeks;
  const weeksSinceFirst = weeks.filter(
    ([, end]) => end > (firstRideAt ?? Infinity),
  ).length;
  const adaptiveKm = adaptiveGoalKm(
    byWeek
      .slice(1, Math.min(weeksSinceFirst, GOAL_WEEKS + 1))
      .map(({ km }) => km),
  );
  const profile = await getRecord(sql, "profile", PROFILE_ID);
  return {
    now,
    total,
    level: levelOf(total.km),
    goal: {
      weekStart: thisWeek.start,
      targetKm: profile?.goalOverrideKm ?? adaptiveKm,
      doneKm: thisWeek.km,
    },
    streakWeeks:
      (await finishedStreak(sql, now)) + (thisWeek.rides > 0 ? 1 : 0),
    recentWeeks,
    month: statusOf("month", month.km),
    year: statusOf("year", year.km),
  };
}
