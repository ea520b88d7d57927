import { Recorder } from "@ride-tracker/core/recorder";
import { REPAIR_REPORT } from "@ride-tracker/core/repair";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { inflict, PAGE_BYTES } from "../src/crashCampaign/damage";
import { liveIn } from "../src/crashCampaign/livedInStore";
import { openStoreIn, STORE_FILE } from "../src/nodeStore";

function zeroPagesWith(folder, text) {
  const bytes = readFileSync(join(folder, STORE_FILE), "latin1");
  for (const { index } of bytes.matchAll(text)) {
    const page = Math.floor(index / PAGE_BYTES);
    inflict(folder, { kind: "zeroedPage", file: STORE_FILE, page });
  }
}

async function expectEndInDoubt(folder, times) {
  const store = await openStoreIn(folder);
  const { pointCount } = (await Recorder.open(store)).ride();
  const report = await store.setting(REPAIR_REPORT);
  await store.close();
  expect(pointCount).toBeLessThan(times.length);
  expect(report.unfinishedRide).toBe("mayEndEarly");
}

test("a ride that lost its state with its last points is not called whole", async () => {
  const closed = temporaryDir();
  const { unfinishedTimes } = await liveIn(closed, temporaryDir(), 1);
  zeroPagesWith(closed, `"t":${unfinishedTimes.at(-1)},`);
  await expectEndInDoubt(closed, unfinishedTimes);
});

test("nor is one whose store lost its log", async () => {
  const killed = temporaryDir();
  const { unfinishedTimes } = await liveIn(temporaryDir(), killed, 1);
  inflict(killed, { kind: "lostFile", file: `${STORE_FILE}-wal` });
  await expectEndInDoubt(killed, unfinishedTimes);
});
