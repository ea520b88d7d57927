import type { Sql } from "./database";
import { readSetting, writeSetting } from "./settings";

/**
 * The next time on a clock that never goes backwards. When the phone's clock
 * steps back, this one keeps the difference and ticks on.
 */
export async function nextEditTime(sql: Sql, now: number): Promise<number> {
  const { last, offset } = (await readSetting<{ last: number; offset: number }>(
    sql,
    "editClock",
  )) ?? { last: 0, offset: 0 };
  const wholeNow = Math.floor(now);
  const time = Math.max(wholeNow + offset, last + 1);
  await writeSetting(sql, "editClock", { last: time, offset: time - wholeNow });
  return time;
}
