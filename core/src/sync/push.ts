import { ApiFailure, badReply } from "../api";
import { KINDS, originalReplySchema } from "../contract";
import { readRideFile, readRow, setUnsentFiles, writeRow } from "../store";
import { noteHistory, readBookmark } from "./bookmark";
import type { JobList } from "./jobs";
import { listUnsent, listUnsentOriginals, type UnsentRecord } from "./outbox";
import { uploadInParts } from "./parts";
import type { PassContext } from "./passContext";
import { sendBatch, type PushBatch } from "./send";

const jobNameOf = (kind: string, id: string): string => `send ${kind} ${id}`;

/** Takes from the head of `records` what one request can hold. */
function takeBatch(records: UnsentRecord[], maxBytes: number): PushBatch {
  const [{ kind, withTrack }] = records;
  let bytes = 0;
  const misfit = records.findIndex(
    (record, index) =>
      (bytes += record.bytes) > maxBytes ||
      index === KINDS[kind].pageSize ||
      record.kind !== kind ||
      record.withTrack,
  );
  const taken = records.splice(
    0,
    misfit < 0 ? records.length : Math.max(1, misfit),
  );
  return { kind, withTrack, ids: taken.map(({ id }) => id) };
}

/** Sends what the server lacks, and returns the records that have failed before, for the end of the pass. */
export async function push(
  context: PassContext,
  includeFailed: boolean,
): Promise<JobList> {
  const { store, link, jobs } = context;
  const send = async (batch: PushBatch): Promise<void> => {
    if (!(await sendBatch(context, batch))) return;
    for (const { kind, id, withTrack } of await store.query(listUnsent, false))
      if (withTrack && batch.ids.includes(id))
        await narrowDown({ kind, ids: [id], withTrack });
  };
  const narrowDown = async (batch: PushBatch): Promise<unknown> => {
    const { kind, ids } = batch;
    if (ids.length === 1)
      return jobs.run(jobNameOf(kind, ids[0]), () => send(batch));
    return send(batch).catch(async (error) => {
      await jobs.blame(error);
      const half = Math.ceil(ids.length / 2);
      await narrowDown({ ...batch, ids: ids.slice(0, half) });
      await narrowDown({ ...batch, ids: ids.slice(half) });
    });
  };

  const fresh: UnsentRecord[] = [];
  const failing: JobList = new Map();
  for (const record of await store.query(listUnsent, includeFailed)) {
    const { kind, id, withTrack } = record;
    const name = jobNameOf(kind, id);
    if (jobs.hasFailed(name))
      failing.set(name, () => send({ kind, ids: [id], withTrack }));
    else fresh.push(record);
  }
  while (fresh.length > 0) await narrowDown(takeBatch(fresh, link.maxBytes));
  return failing;
}

async function sendOriginal(
  { store, link }: PassContext,
  id: string,
): Promise<void> {
  const bytes = await store.query(readRideFile, id, "original");
  if (!bytes) return;
  try {
    const digest = await uploadInParts(link, id, bytes);
    const { checkpoint } = await store.query(readBookmark);
    const reply = await link.carry(() =>
      link.json(
        {
          method: "PUT",
          path: `/rides/${id}/original`,
          json: { digest, checkpoint },
        },
        originalReplySchema,
      ),
    );
    if (reply.digest !== digest) throw badReply();
    await store.database.transaction((sql) => noteHistory(sql, reply));
  } catch (error) {
    // The server will never take it. The ride itself is safe, and the phone keeps its file.
    if (!(error instanceof ApiFailure && error.code === "invalid_original"))
      throw error;
  } finally {
    link.report(null);
  }
  await store.writeFromServer(["ride"], async (sql) => {
    const row = await readRow(sql, "ride", id);
    await setUnsentFiles(sql, id, []);
    if (row) await writeRow(sql, "ride", row);
  });
}

/** A FIT file follows its ride, so that its size can fail neither that nor any other. */
export async function originalsToSend(context: PassContext): Promise<JobList> {
  const ids = await context.store.query(listUnsentOriginals);
  return new Map(
    ids.map((id) => [
      jobNameOf("original", id),
      () => sendOriginal(context, id),
    ]),
  );
}
