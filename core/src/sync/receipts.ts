import { badReply } from "../api";
import type {
  Change,
  ErrorReply,
  KindName,
  PushReply,
  Receipt,
  SyncRecord,
  TrackSummary,
} from "../contract";
import {
  listRideFiles,
  listUnsentFiles,
  readRows,
  setTracksGone,
  setUnsentFiles,
  writeRow,
  type RecordRow,
  type RideFileType,
  type Sql,
} from "../store";
import { sameTrack } from "../track";
import { adopt, isReadable, keepUnreadable } from "./adopt";
import { noteHistory } from "./bookmark";
import { afterReceipt } from "./reconcile";

function confirms(receipt: Receipt, { record: sent }: Change): boolean {
  if (receipt.version !== sent.updatedAt || receipt.record.id !== sent.id)
    return false;
  if (receipt.record.deleted) return true;
  return (
    !sent.deleted &&
    (!receipt.track ||
      sameTrack(receipt.track, sent as unknown as TrackSummary))
  );
}

function recordIn(
  { record, asSent = [] }: Receipt,
  sent: SyncRecord,
): SyncRecord {
  return {
    ...record,
    ...Object.fromEntries(asSent.map((field) => [field, sent[field]])),
  };
}

/** Notes which of a ride's files this phone must send, and returns them. Write the ride's row afterwards. */
export async function noteFilesOnServer(
  sql: Sql,
  rideId: string,
  onServer: readonly string[],
): Promise<RideFileType[]> {
  // Both lists, so that damage to one of them cannot hide an unsent file.
  const listed = (await listUnsentFiles(sql, [rideId])).map(({ type }) => type);
  const held = new Set([...listed, ...(await listRideFiles(sql, rideId))]);
  const unsent = [...held].filter((type) => !onServer.includes(type));
  if (unsent.length + listed.length > 0)
    await setUnsentFiles(sql, rideId, unsent);
  if (!held.has("track"))
    await setTracksGone(sql, [rideId], !onServer.includes("track"));
  return unsent;
}

export async function markFailed(
  sql: Sql,
  kind: KindName,
  sent: Change[],
  refusal: ErrorReply["error"],
): Promise<void> {
  const rows = await readRows(
    sql,
    kind,
    sent.map(({ record }) => record.id),
  );
  for (const { record } of sent) {
    const row = rows.get(record.id);
    // A record that changed meanwhile has not been refused yet.
    if (row?.record.updatedAt === record.updatedAt)
      await writeRow(sql, kind, { ...row, syncState: "failed", refusal });
  }
}

/** Throws unless the reply answers for every change. Returns whether a ride's track is still to be sent. */
export async function noteReceipts(
  sql: Sql,
  kind: KindName,
  changes: Change[],
  reply: PushReply,
  phoneId: string,
): Promise<boolean> {
  await noteHistory(sql, reply);
  const before = await readRows(
    sql,
    kind,
    changes.map(({ record }) => record.id),
  );
  const rows: RecordRow[] = [];
  let lacksTrack = false;
  for (const sent of changes) {
    const { id } = sent.record;
    const refusal = reply.refused.find((each) => each.id === id);
    if (refusal) {
      await markFailed(sql, kind, [sent], refusal.error);
      continue;
    }
    const [receipt, local] = [
      reply.stored.find((each) => each.id === id),
      before.get(id),
    ];
    if (!receipt || !local || !confirms(receipt, sent)) throw badReply();
    const remote = recordIn(receipt, sent.record);
    const onServer = [
      receipt.track ? "track" : "",
      receipt.hasOriginal ? "original" : "",
    ];
    const unsent =
      kind === "ride" && !remote.deleted
        ? await noteFilesOnServer(sql, id, onServer)
        : [];
    if (unsent.includes("track")) {
      lacksTrack = true;
      await writeRow(sql, kind, {
        ...local,
        syncState: "pending",
        refusal: null,
      });
    } else if (isReadable(kind, remote))
      rows.push(afterReceipt(local, sent, remote));
    else {
      await writeRow(sql, kind, afterReceipt(local, sent, local.record));
      await keepUnreadable(sql, kind, [remote]);
    }
  }
  await adopt(sql, kind, rows, before, phoneId);
  return lacksTrack;
}
