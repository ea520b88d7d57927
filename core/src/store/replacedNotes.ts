import type { Sql } from "./database";
import { decodeSetting, writeSetting, type SettingRow } from "./settings";
import { placeholdersFor } from "./statements";

/** A note written on this phone that lost to a newer one from another. It stays until the rider has seen it. */
export interface ReplacedNote {
  rideId: string;
  text: string;
}

const PREFIX = "replacedNote:";

export async function listReplacedNotes(sql: Sql): Promise<ReplacedNote[]> {
  const rows = await sql.all<SettingRow>(
    `SELECT * FROM settings WHERE key GLOB '${PREFIX}*'`,
  );
  return rows.map((row) => ({
    rideId: row.key.slice(PREFIX.length),
    text: decodeSetting<string>(row),
  }));
}

/** One that the rider has yet to see is kept too. */
export async function keepReplacedNote(
  sql: Sql,
  { rideId, text }: ReplacedNote,
): Promise<void> {
  const earlier = (await listReplacedNotes(sql)).find(
    (note) => note.rideId === rideId,
  )?.text;
  await writeSetting(
    sql,
    PREFIX + rideId,
    earlier && !text.includes(earlier) ? `${earlier}\n\n${text}` : text,
  );
}

export function forgetReplacedNotes(
  sql: Sql,
  rideIds: string[],
): Promise<void> {
  return sql.run(
    `DELETE FROM settings WHERE key IN ${placeholdersFor(rideIds)}`,
    rideIds.map((id) => PREFIX + id),
  );
}
