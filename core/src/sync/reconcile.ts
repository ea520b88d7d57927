import {
  authorStampOf,
  KINDS,
  type Change,
  type KindName,
  type Stamps,
  type SyncRecord,
} from "../contract";
import type { RecordRow } from "../store";

const synced = (record: SyncRecord): RecordRow => ({
  record,
  edits: {},
  syncState: "synced",
  refusal: null,
});

/** `remote`'s entries, with `local`'s, or its lack of one, for each of `kept`. */
function overlay<T>(
  kept: string[],
  local: Record<string, T> = {},
  remote: Record<string, T> = {},
): Record<string, T> {
  const entries = { ...remote };
  for (const field of kept) {
    if (field in local) entries[field] = local[field];
    else delete entries[field];
  }
  return entries;
}

/** The server's record, with this phone's state of each of `kept`. */
export function withFieldsOf(
  kept: string[],
  local: SyncRecord,
  remote: SyncRecord,
): SyncRecord {
  if (kept.length === 0) return remote;
  return {
    ...(overlay([...kept, "updatedAt"], local, remote) as SyncRecord),
    // A stamp says what the edit replaced, so a newer one must not slip under it.
    stamps: overlay(
      [...kept, ...kept.map(authorStampOf)],
      local.stamps,
      remote.stamps,
    ),
    authors: overlay(kept, local.authors, remote.authors),
  };
}

/** The row after the server has judged `sent`. An edit made meanwhile stays owed. */
export function afterReceipt(
  local: RecordRow,
  sent: Change,
  remote: SyncRecord,
): RecordRow {
  if (remote.deleted) return synced(remote);
  if (local.record.deleted) return local;
  const edits: Stamps = Object.fromEntries(
    Object.entries(local.edits).filter(
      ([field, time]) => time !== sent.edits[field],
    ),
  );
  const owed = Object.keys(edits);
  return owed.length === 0
    ? synced(remote)
    : { ...local, edits, record: withFieldsOf(owed, local.record, remote) };
}

/** The row after a pull. What this phone still owes is kept, and stays owed. */
export function afterPull(
  kind: KindName,
  local: RecordRow | undefined,
  remote: SyncRecord,
): RecordRow {
  if (!local || remote.deleted) return synced(remote);
  if (local.record.deleted) return local;
  const kept = KINDS[kind].editable.filter(
    (field) =>
      field in local.edits || local.record.stamps[field] > remote.stamps[field],
  );
  return { ...local, record: withFieldsOf(kept, local.record, remote) };
}
