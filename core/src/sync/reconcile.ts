import {
  KINDS,
  versionOfField,
  withFieldVersion,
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

/** The server's record, with this phone's version of each of `kept`: that says what its edit was written over. */
export function withFieldsOf(
  kept: string[],
  local: SyncRecord,
  remote: SyncRecord,
): SyncRecord {
  if (kept.length === 0) return remote;
  return kept.reduce(
    (record, field) =>
      withFieldVersion(record, field, versionOfField(local, field)),
    {
      ...remote,
      updatedAt: local.updatedAt,
    },
  );
}

/** The row after the server has merged `sent`. An edit made meanwhile stays pending. */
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
  const pending = Object.keys(edits);
  return pending.length === 0
    ? synced(remote)
    : { ...local, edits, record: withFieldsOf(pending, local.record, remote) };
}

/** The row after a pull. Pending edits are kept, and stay pending. */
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

/** This phone's note, if `next` has in its place one from a phone that had not seen it. */
export function replacedNote(
  local: RecordRow,
  next: RecordRow,
  phoneId: string,
): string | null {
  const [mine, theirs] = [
    versionOfField(local.record, "notes"),
    versionOfField(next.record, "notes"),
  ];
  if (typeof mine.value !== "string" || typeof theirs.value !== "string")
    return null;
  const unseen =
    "notes" in local.edits ||
    (mine.author === phoneId && (theirs.overwrote ?? 0) >= mine.changedAt);
  return unseen && !theirs.value.includes(mine.value) ? mine.value : null;
}
