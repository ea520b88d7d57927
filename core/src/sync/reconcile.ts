import {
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

/** The server's record, with this phone's value and stamp for each of `kept`. */
function keeping(
  kept: string[],
  local: SyncRecord,
  remote: SyncRecord,
): SyncRecord {
  if (kept.length === 0) return remote;
  const record: SyncRecord = {
    ...remote,
    stamps: { ...remote.stamps },
    updatedAt: local.updatedAt,
  };
  for (const field of kept) {
    record[field] = local[field];
    // The stamp says what the edit replaced, so a newer one must not slip under it.
    if (field in local.stamps) record.stamps[field] = local.stamps[field];
    else delete record.stamps[field];
  }
  return record;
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
    : { ...local, edits, record: keeping(owed, local.record, remote) };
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
  return { ...local, record: keeping(kept, local.record, remote) };
}
