import type { Sql } from "./database";
import { readSetting, writeSetting } from "./settings";

interface EditClock {
  last: number;
  offset: number;
}

/**
 * The time on a clock that never goes backwards. When the phone's clock steps back, nobody
 * knows how much time has passed, so this one leaps ahead by as much: edits from before the
 * step then seem old, and cannot beat another phone's later ones.
 */
async function readClock(
  sql: Sql,
  now: number,
): Promise<{ time: number; leapt: boolean }> {
  const { last = 0, offset = 0 } =
    (await readSetting<EditClock>(sql, "editClock")) ?? {};
  const ticked = Math.floor(now) + offset;
  const leapt = ticked < last;
  return {
    time: leapt ? last + (last - ticked) : Math.max(ticked, last + 1),
    leapt,
  };
}

function noteTime(sql: Sql, time: number, now: number): Promise<void> {
  return writeSetting(sql, "editClock", {
    last: time,
    offset: time - Math.floor(now),
  } satisfies EditClock);
}

/** The present, on the clock of this phone's edits. */
export async function editClockTime(sql: Sql, now: number): Promise<number> {
  const { time, leapt } = await readClock(sql, now);
  if (leapt) await noteTime(sql, time, now);
  return time;
}

/** A time that no other edit on this phone has or will have. */
export async function nextEditTime(sql: Sql, now: number): Promise<number> {
  const { time } = await readClock(sql, now);
  await noteTime(sql, time, now);
  return time;
}
