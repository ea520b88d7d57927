import type { Sql } from "./database";
import { readSetting, writeSetting } from "./settings";

interface EditClock {
  last: number;
  offset: number;
}

/**
 * The time on a clock that never goes backwards. When the phone's clock steps
 * back, this one keeps the difference and ticks on.
 */
export async function editClockTime(sql: Sql, now: number): Promise<number> {
  const clock = await readSetting<EditClock>(sql, "editClock");
  return Math.max(
    Math.floor(now) + (clock?.offset ?? 0),
    (clock?.last ?? 0) + 1,
  );
}

/** A time that no other edit on this phone has or will have. */
export async function nextEditTime(sql: Sql, now: number): Promise<number> {
  const time = await editClockTime(sql, now);
  await writeSetting(sql, "editClock", {
    last: time,
    offset: time - Math.floor(now),
  } satisfies EditClock);
  return time;
}
