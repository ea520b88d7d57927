import { formatISO } from "date-fns/formatISO";
import { toInstant } from "../contract";
import { listRecords, type Sql, type Store } from "../store";
import { loadProgress } from "./queries";
import { BADGES } from "./rules";

export interface Badge {
  code: string;
  km: number;
  /** `null` while it is locked. */
  earnedAt: string | null;
}

/** The end of the ride that brought the total to `km`. */
async function reachedAt(sql: Sql, km: number): Promise<string | null> {
  const [ride] = await sql.all<{ ended_at: number }>(
    `SELECT ended_at FROM ride_index WHERE id = (
       SELECT id FROM (
         SELECT id, sum(distance_m) OVER (ORDER BY started_at, id) AS meters FROM ride_index
       ) WHERE round(meters) >= ? LIMIT 1
     )`,
    [km * 1000],
  );
  return ride ? toInstant(ride.ended_at) : null;
}

/** Derived from the rides that exist, so a badge goes with them and can be earned again. */
export async function loadBadges(sql: Sql, totalKm: number): Promise<Badge[]> {
  const badges: Badge[] = [];
  for (const badge of BADGES)
    badges.push({
      ...badge,
      earnedAt: totalKm >= badge.km ? await reachedAt(sql, badge.km) : null,
    });
  return badges;
}

/** Puts this week's goal and each badge's first earning on record. Writes nothing if they are there. */
export function recordProgress(store: Store): Promise<void> {
  return store.write(async (writer) => {
    const { goal, total } = await loadProgress(
      writer.sql,
      store.environment.now(),
    );
    const weekStart = formatISO(goal.weekStart, { representation: "date" });
    const fields = { weekStart, targetKm: goal.targetKm };
    if (!(await writer.create("goal", weekStart, fields)))
      await writer.update("goal", weekStart, fields);
    const recorded = new Set(
      (await listRecords(writer.sql, "achievement")).map(({ code }) => code),
    );
    for (const { code, km } of BADGES.filter(
      ({ code, km }) => !recorded.has(code) && total.km >= km,
    )) {
      const earnedAt = await reachedAt(writer.sql, km);
      if (earnedAt)
        await writer.create("achievement", code, { code, earnedAt });
    }
  });
}

/**
 * Records progress after the rider's own changes. A pull does not count: a new phone would
 * write a goal from half the rides, and two phones could answer each other for ever.
 */
export function keepProgressRecorded(
  store: Store,
  onError: (error: unknown) => void,
): () => void {
  return store.subscribe(({ kinds, origin }) => {
    if (
      origin === "rider" &&
      (kinds.includes("ride") || kinds.includes("profile"))
    )
      recordProgress(store).catch(onError);
  });
}
