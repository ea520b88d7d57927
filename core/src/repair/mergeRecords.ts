import { KINDS, type KindName } from "../contract";
import { readRow, writeRow, type RecordRow, type Sql } from "../store";
import { nextEditTime } from "../store/editClock";
import { withFieldsOf } from "../sync/reconcile";

/** Adds a rescued record to a store, or to the store's own version the unsent edits that it lacks. */
export async function mergeRecord(
  sql: Sql,
  kind: KindName,
  rescued: RecordRow,
  now: number,
): Promise<void> {
  const own = await readRow(sql, kind, rescued.record.id);
  if (own?.record.deleted) return;
  if (!own || rescued.record.deleted) return writeRow(sql, kind, rescued);
  const fields = KINDS[kind].editable.filter(
    (field) => rescued.edits[field] > (own.edits[field] ?? 0),
  );
  if (fields.length === 0) return;
  const edits = { ...own.edits };
  for (const field of fields) edits[field] = rescued.edits[field];
  // The server skips an edit that is older than this phone's last, and this one must not be skipped.
  if (
    fields.includes("isPublic") &&
    !rescued.record.isPublic &&
    own.record.isPublic
  )
    edits.isPublic = await nextEditTime(sql, now);
  await writeRow(sql, kind, {
    record: withFieldsOf(fields, rescued.record, own.record),
    edits,
    syncState: "pending",
    refusal: null,
  });
}
