import { readRideFile } from "@ride-tracker/core/store";
import { syncOnce } from "@ride-tracker/core/sync";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import {
  fitBytes,
  saveRide,
  syncWorld,
} from "@ride-tracker/core/testing/syncing";
import { cpSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { inflict, PAGE_BYTES } from "../src/crashCampaign/damage";
import { beforeEachWrite } from "../src/crashCampaign/wrappedDrivers";
import { diskAt } from "../src/nodeDisk";
import { openStoreOn, STORE_FILE } from "../src/nodeStore";

const original = fitBytes(100_000);

async function open(folder, wrap = undefined) {
  const store = await openStoreOn(diskAt(folder, wrap));
  onTestFinished(() => store.close());
  return store;
}

test.each([3000, PAGE_BYTES, 3 * PAGE_BYTES + 1])(
  "a file that lost %i bytes behind its log's back is repaired",
  async (lost) => {
    const [folder, killed] = [temporaryDir(), temporaryDir()];
    const first = await open(folder);
    const id = await saveRide(first, { original });
    await first.database.read((sql) =>
      sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"),
    );
    await first.write((writer) => writer.update("ride", id, { name: "New" }));
    cpSync(folder, killed, { recursive: true });
    const length = statSync(join(killed, STORE_FILE)).size - lost;
    inflict(killed, { kind: "cutShort", file: STORE_FILE, length });

    const store = await open(killed);
    const read = await store.query(readRideFile, id, "original");
    expect(Buffer.from(read).equals(original)).toBe(true);
    expect(store.repairs).toBe(1);
  },
);

test("a failing disk under a sound file starts no repair", async () => {
  let isFailing = false;
  const store = await open(
    temporaryDir(),
    beforeEachWrite(() => {
      if (isFailing) throw new Error("disk I/O error");
    }),
  );
  // Its pages lie in the log, past the file's end.
  await saveRide(store, { original });
  isFailing = true;
  await expect(saveRide(store)).rejects.toThrow("disk I/O error");
  isFailing = false;
  expect(await store.list("ride")).toHaveLength(1);
  expect(store.repairs).toBe(0);
});

test.each([
  ["kind", "rjde", "{}"],
  ["body", "ride", "{"],
])(
  "a garbled %s of a later release's record stops no sync",
  async (_, kind, body) => {
    const world = syncWorld();
    const store = await open(temporaryDir());
    const id = await saveRide(store);
    await store.database.transaction((sql) =>
      sql.run("INSERT INTO unreadable_records VALUES (?, 'id', ?)", [
        kind,
        body,
      ]),
    );
    await syncOnce(store, (await world.newPhone()).api);
    expect(await world.ridesOnServer()).toMatchObject([{ id }]);
  },
);
