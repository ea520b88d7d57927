import { toInstant } from "../contract";
import { measureTrack } from "../ride";
import { newRide, readRow, writeRow, Writer, type Sql } from "../store";
import { decodeTrack } from "../track";

/**
 * Makes a ride of a track whose record is gone, named by its day. It has no edits, so if
 * the server has the ride after all, the server's name and notes come back.
 */
export async function rebuildRide(
  sql: Sql,
  id: string,
  track: Uint8Array,
  now: number,
): Promise<void> {
  const points = decodeTrack(track);
  const name = toInstant(points[0]?.t ?? now).slice(0, "2000-01-01".length);
  if (
    !(await new Writer(sql, () => now).createRide(
      id,
      newRide(measureTrack(points), { name }),
      track,
    ))
  )
    return;
  const row = await readRow(sql, "ride", id);
  if (row) await writeRow(sql, "ride", { ...row, edits: {} });
}
