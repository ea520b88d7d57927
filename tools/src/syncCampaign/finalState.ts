import {
  KIND_NAMES,
  RECORD_SCHEMAS,
  type KindName,
  type SyncRecord,
} from "@ride-tracker/core/contract";
import {
  listReplacedNotes,
  readRideFile,
  selectRows,
  type Store,
} from "@ride-tracker/core/store";
import assert from "node:assert/strict";
import type { RecordStory } from "./expectations";
import type { ServerStorage } from "./world";

const sameBytes = (a?: Uint8Array | null, b?: Uint8Array): boolean =>
  Boolean(a && b && Buffer.from(a).equals(b));

async function checkCopy(
  store: Store,
  kind: KindName,
  onServer: SyncRecord[],
): Promise<void> {
  const rows = await store.query(selectRows, "WHERE kind = ?", [kind]);
  assert(
    rows.every(({ record }) => onServer.some(({ id }) => id === record.id)),
    `a phone has an extra ${kind}`,
  );
  for (const record of onServer) {
    if (RECORD_SCHEMAS[kind].safeParse(record).success) {
      const row = rows.find((each) => each.record.id === record.id);
      assert.deepEqual(row, {
        record,
        edits: {},
        syncState: "synced",
        refusal: null,
      });
      continue;
    }
    const [kept] = await store.query((sql) =>
      sql.all<{ body: string }>(
        "SELECT body FROM unreadable_records WHERE id = ?",
        [record.id],
      ),
    );
    assert.deepEqual(
      kept && JSON.parse(kept.body),
      record,
      "a later release's record was not kept",
    );
  }
}

async function checkRide(
  { repository, userId }: ServerStorage,
  stores: Store[],
  ride: SyncRecord,
  story: RecordStory,
  wasRestored: boolean,
): Promise<void> {
  for (const type of ["track", "original"] as const) {
    const held = await repository.file(userId, ride.id, type);
    assert(
      !story.files[type] || sameBytes(held?.bytes, story.files[type]),
      `the server lacks a ride's ${type}`,
    );
  }
  for (const store of stores)
    assert(
      sameBytes(
        await store.query(readRideFile, ride.id, "track"),
        story.files.track,
      ),
      "a phone lacks a track",
    );
  const kept = (
    await Promise.all(stores.map((store) => store.query(listReplacedNotes)))
  ).flat();
  for (const { value } of wasRestored ? [] : story.lostNotes(ride))
    assert(
      kept.some(({ text }) => text.includes(String(value))),
      "a note was lost in silence",
    );
}

/** Once all is quiet: the server holds what the riders did, and every phone is a full copy. */
export async function checkFinalState(
  storage: ServerStorage,
  stores: Store[],
  stories: Map<string, RecordStory>,
  { orderly, wasRestored }: { orderly: boolean; wasRestored: boolean },
): Promise<void> {
  for (const kind of KIND_NAMES) {
    const onServer = (
      await storage.repository.page(storage.userId, kind, 0, 1000)
    ).map(({ record }) => record);
    const ofKind = [...stories].filter(([, story]) => story.kind === kind);
    assert.equal(
      onServer.length,
      ofKind.length,
      `the number of ${kind} records`,
    );
    for (const [id, story] of ofKind) {
      const record = onServer.find((each) => each.id === id);
      story.check(record, orderly);
      if (kind === "ride" && record && !story.deleted)
        await checkRide(storage, stores, record, story, wasRestored);
    }
    if (ofKind.length > 0)
      for (const store of stores) await checkCopy(store, kind, onServer);
  }
}
