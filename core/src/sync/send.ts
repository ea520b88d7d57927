import { strToU8 } from "fflate";
import { ApiFailure, badReply, type Call } from "../api";
import {
  KINDS,
  pushReplySchema,
  type Change,
  type KindName,
  type PushReply,
  type PushRequest,
} from "../contract";
import { readRideFile, readRows } from "../store";
import { editClockTime } from "../store/editClock";
import { readBookmark } from "./bookmark";
import { uploadInParts } from "./parts";
import type { PassContext } from "./passContext";
import { markFailed, noteReceipts } from "./receipts";
import { packJson, packUpload } from "./upload";

/** Records of one kind that go in one request. */
export interface PushBatch {
  kind: KindName;
  ids: string[];
  /** Only with one ride. */
  withTrack: boolean;
}

/** The request's own fields, beside its changes. */
const ENVELOPE_BYTES = 200;

/** One request if the link carries that much. Otherwise the track, then the changes, go ahead in parts. */
async function transfer(
  { store, link, phoneId }: PassContext,
  kind: KindName,
  changes: Change[],
  track: Uint8Array | null,
): Promise<PushReply> {
  const { id } = changes[0].record;
  const uploaded: { changes?: string; track?: string } = {};
  const changesBytes = (
    track ? packJson(changes) : strToU8(JSON.stringify(changes))
  ).length;
  const request = async (): Promise<PushRequest> =>
    store.query(async (sql) => ({
      phoneId,
      sentAt: await editClockTime(sql, store.environment.now()),
      checkpoint: (await readBookmark(sql)).checkpoint,
      changes: uploaded.changes ? [] : changes,
    }));
  const call = (push: PushRequest): Call => {
    if (!track) return { method: "PUT", path: KINDS[kind].path, json: push };
    const bytes = packUpload(push, {
      track: uploaded.track ? new Uint8Array() : track,
    });
    const onSent = (sent: number): void =>
      link.report(uploaded.track ? 1 : sent / bytes.length);
    return { method: "POST", path: "/rides/sync", bytes, onSent };
  };
  const trackLeft = (): number => (track && !uploaded.track ? track.length : 0);
  const bytesLeft = (): number =>
    ENVELOPE_BYTES + trackLeft() + (uploaded.changes ? 0 : changesBytes);

  if (track) link.report(0);
  for (;;) {
    const reply = await link.carryWhole(bytesLeft(), async () =>
      link.json({ ...call(await request()), query: uploaded }, pushReplySchema),
    );
    if (reply) return reply;
    if (track && trackLeft())
      uploaded.track = await uploadInParts(link, id, track);
    else uploaded.changes = await uploadInParts(link, id, packJson(changes));
  }
}

/** Sends a batch and notes the reply. Returns whether the server turned out to lack a ride's track. */
export async function sendBatch(
  context: PassContext,
  { kind, ids, withTrack }: PushBatch,
): Promise<boolean> {
  const { store, link, phoneId } = context;
  const rows = await store.query(readRows, kind, ids);
  const changes = [...rows.values()].map(({ record, edits }) => ({
    record,
    edits,
  }));
  // There is none if the ride was deleted while it waited its turn.
  const track = withTrack
    ? await store.query(readRideFile, ids[0], "track")
    : null;
  try {
    const reply = await transfer(context, kind, changes, track);
    const lacksTrack = await store.writeFromServer([kind, "track"], (sql) =>
      noteReceipts(sql, kind, changes, reply, phoneId),
    );
    if (lacksTrack && track) throw badReply();
    return lacksTrack;
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const { code, message } = error;
    // A batch that the API refuses is narrowed down first.
    const refused = error.kind === "refused" && ids.length === 1;
    if (refused || error.kind === "blocked")
      await store.writeFromServer([kind], (sql) =>
        markFailed(sql, kind, changes, { code, message }),
      );
    if (refused) return false;
    throw error;
  } finally {
    link.report(null);
  }
}
