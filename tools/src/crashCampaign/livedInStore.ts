import { ApiClient, fixedToken } from "@ride-tracker/core/api";
import {
  InMemoryApi,
  InMemoryRepository,
} from "@ride-tracker/core/in-memory-api";
import { Recorder, sampleFix } from "@ride-tracker/core/recorder";
import { DAY_MS } from "@ride-tracker/core/time";
import type { Store } from "@ride-tracker/core/store";
import { syncOnce } from "@ride-tracker/core/sync";
import { SyncService } from "@ride-tracker/core/sync-server";
import { seededNoise } from "@ride-tracker/core/testing/rides";
import fc from "fast-check";
import { cpSync } from "node:fs";
import { inflateRawSync } from "node:zlib";
import { madeUpRide } from "../madeUpRide";
import { nodeEnvironment, openStoreIn } from "../nodeStore";

export const ACCOUNT = "rider";
const START = Date.UTC(2026, 5, 6, 8);

export function clientOf(repository: InMemoryRepository): ApiClient {
  const inflate = (packed: Uint8Array): Uint8Array => inflateRawSync(packed);
  const server = new InMemoryApi(
    new SyncService(repository, { ...nodeEnvironment, inflate }),
  );
  return new ApiClient(server.transport, fixedToken(ACCOUNT));
}

/** Ids decide where rows lie, so a seed replays a trial only if it gives the same ones. */
function seededIds(seed: number): () => string {
  const ids = fc.sample(fc.noBias(fc.uuid({ version: 4 })), {
    seed,
    numRuns: 100,
  });
  return () => ids.pop() as string;
}

export interface UnsentRide {
  id: string;
  track: Uint8Array;
  original: Uint8Array | null;
}

/** What a store holds, and what its server does. */
export interface Holdings {
  server: InMemoryRepository;
  unsent: UnsentRide[];
  /** Synced rides: one that is left alone, and two with a change that is unsent. */
  untouchedId: string;
  madePrivateId: string;
  deletedIds: string[];
  unfinishedTimes: number[];
  /** Saved and not deleted. */
  rideCount: number;
}

/** Records the sample ride of that day, from the recorder's next fix up to `seconds`. */
export async function record(
  recorder: Recorder,
  day: number,
  seconds: number,
): Promise<number[]> {
  const startedAt = START + day * DAY_MS;
  await recorder.start({ at: startedAt });
  const fixes = Array.from({ length: seconds }, (_, second) =>
    sampleFix(startedAt, second),
  );
  for (const fix of fixes.slice(recorder.ride()?.fixCount))
    await recorder.receive([fix], fix.t);
  await recorder.commit();
  return fixes.map(({ t }) => t);
}

async function addRide(
  store: Store,
  seed: number,
  originalBytes = 0,
): Promise<UnsentRide> {
  const { ride, track } = madeUpRide({ seed, seconds: 600 * (1 + (seed % 4)) });
  const noise = seededNoise(seed);
  const original = originalBytes
    ? Uint8Array.from({ length: originalBytes }, () => 256 * noise())
    : null;
  const id = store.environment.newId();
  await store.write((writer) =>
    writer.createRide(
      id,
      { ...ride, isPublic: true },
      track,
      original ?? undefined,
    ),
  );
  return { id, track, original };
}

/**
 * Fills `closed` with a store that has synced, unsent, deleted and unfinished rides, and freed
 * pages. `killed` gets the same as a kill leaves it, with the last changes only in its log.
 */
export async function liveIn(
  closed: string,
  killed: string,
  seed: number,
): Promise<Holdings> {
  const recorder = await Recorder.open(
    await openStoreIn(closed, { ...nodeEnvironment, newId: seededIds(seed) }),
  );
  const { store } = recorder;
  const server = new InMemoryRepository();
  const checkpoint = (): Promise<void> =>
    store.database.read((sql) => sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"));

  const synced: string[] = [];
  for (let ride = 1; ride <= 6; ride++)
    synced.push((await addRide(store, ride)).id);
  await syncOnce(store, clientOf(server));
  await record(recorder, 0, 1500);
  await recorder.discard();
  const unsent = [await addRide(store, 7), await addRide(store, 8, 9000)];
  const neverSent = await addRide(store, 9);
  const [untouchedId, madePrivateId, deletedId] = synced;
  await record(recorder, 1, 200);
  await checkpoint();

  unsent.push(await addRide(store, 10));
  await store.write(async (writer) => {
    await writer.update("ride", madePrivateId, { isPublic: false });
    for (const id of [deletedId, neverSent.id]) await writer.remove("ride", id);
  });
  const unfinishedTimes = await record(recorder, 1, 260);
  cpSync(closed, killed, {
    recursive: true,
    filter: (path) => !path.endsWith("-shm"),
  });
  await store.close();
  return {
    server,
    unsent,
    untouchedId,
    madePrivateId,
    deletedIds: [deletedId, neverSent.id],
    unfinishedTimes,
    rideCount: synced.length - 1 + unsent.length,
  };
}
