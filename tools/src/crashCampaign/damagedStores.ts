import { Recorder } from "@ride-tracker/core/recorder";
import {
  REPAIR_REPORT,
  type Disk,
  type RepairReport,
} from "@ride-tracker/core/repair";
import { readRideFile } from "@ride-tracker/core/store";
import { countUnsent, loadRideTrack, syncOnce } from "@ride-tracker/core/sync";
import { decodeTrack } from "@ride-tracker/core/track";
import assert from "node:assert/strict";
import { cpSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { diskAt } from "../nodeDisk";
import { openStoreOn } from "../nodeStore";
import { openRecorder } from "../openRecorder";
import { makeTemporaryFolder } from "../temporaryFolder";
import {
  anyDamage,
  everyPlainDamage,
  inflict,
  timesInDamage,
  type Damage,
} from "./damage";
import {
  ACCOUNT,
  clientOf,
  liveIn,
  record,
  type Holdings,
} from "./livedInStore";
import { draw, trial } from "./trials";
import { beforeEachWrite, withoutWaiting } from "./wrappedDrivers";

/** In how many of the seeded trials the first launch also runs out of room, or is killed. */
const ONE_IN = 4;
/** One batch, which may be too short to save if it is all that is left. */
const TOO_FEW_POINTS = 10;

async function saveUnfinished(
  recorder: Recorder,
  times: number[],
  mayLack: Set<number>,
): Promise<number> {
  const ride = recorder.ride();
  const id = ride?.canSave ? await recorder.save({ name: "Unfinished" }) : null;
  await recorder.discard();
  const track = id && (await recorder.store.query(readRideFile, id, "track"));
  const kept = new Set(track ? decodeTrack(track).map(({ t }) => t) : []);
  assert(
    [...kept].every((t) => times.includes(t)),
    "The unfinished ride has points of another.",
  );
  const lost = times.filter((t) => !kept.has(t));
  const unsaved = id ? 0 : Math.min(ride?.pointCount ?? 0, TOO_FEW_POINTS);
  assert(
    lost.filter((t) => !mayLack.has(t)).length <= unsaved,
    "The unfinished ride lacks more than lay in the damage.",
  );
  return lost.length;
}

/** Launches on a damaged store, and checks every promise. Returns whether it was repaired. */
async function judge(
  disk: Disk,
  holdings: Holdings,
  mayLack: Set<number>,
  lostLog: boolean,
): Promise<boolean> {
  const { unsent, deletedIds, unfinishedTimes } = holdings;
  const { server } = holdings;
  const api = clientOf(server);
  const recorder = await openRecorder(disk);
  const { store } = recorder;
  try {
    const assertNoneCameBack = async (): Promise<void> => {
      for (const id of deletedIds)
        assert(!(await store.get("ride", id)), "A deleted ride is back.");
    };
    await assertNoneCameBack();
    const lostPoints = await saveUnfinished(recorder, unfinishedTimes, mayLack);
    const told = await store.setting<RepairReport>(REPAIR_REPORT);
    // A log that lost only points leaves no sign.
    if (lostPoints > 0 && (told || !lostLog))
      assert(
        told?.unfinishedRide && told.unfinishedRide !== "whole",
        "The rider is not told that a part is missing.",
      );

    await record(recorder, 2, 30);
    const newId = await recorder.save({ name: "New" });
    await syncOnce(store, api);
    assert.deepEqual(
      Object.values(await store.query(countUnsent)),
      [0, 0, 0, 0],
      "Something is still owed.",
    );
    assert(
      await server.file(ACCOUNT, newId, "track"),
      "A new ride did not reach the server.",
    );
    for (const { id, ...files } of unsent) {
      for (const type of ["track", "original"] as const) {
        const [held, sent] = [
          (await server.file(ACCOUNT, id, type))?.bytes ?? null,
          files[type],
        ];
        assert(
          held && sent ? Buffer.from(held).equals(sent) : held === sent,
          "An unsent ride did not arrive byte for byte.",
        );
      }
    }
    const records = new Map(
      (await server.page(ACCOUNT, "ride", 0, 100)).map(({ record }) => [
        record.id,
        record,
      ]),
    );
    assert.equal(
      records.get(holdings.madePrivateId)?.isPublic,
      false,
      "A private ride is public.",
    );
    for (const id of deletedIds)
      assert(records.get(id)?.deleted, "A deletion did not arrive.");
    await assertNoneCameBack();
    // Opening a synced ride may be what meets the damage. The next sync then brings it back.
    await loadRideTrack(store, api, holdings.untouchedId).catch(() => null);
    const repaired = Boolean(await store.setting(REPAIR_REPORT));
    await syncOnce(store, api);
    await loadRideTrack(store, api, holdings.untouchedId);
    const onServer = [...records.values()].filter(
      ({ deleted }) => !deleted,
    ).length;
    assert.equal(
      onServer,
      holdings.rideCount + 1 + Number(lostPoints < unfinishedTimes.length),
      "A ride is missing or doubled.",
    );
    if (repaired)
      assert.equal(
        (await store.list("ride")).length,
        onServer,
        "Sync did not refill the store.",
      );
    return repaired;
  } finally {
    await store.close();
  }
}

/** A launch and a sync in which every write fails from this one on, as after a kill or on a full disk. */
async function launchWithoutRoom(
  folder: string,
  failingWrite: number,
): Promise<void> {
  const failing = beforeEachWrite((write) => {
    if (write >= failingWrite) throw new Error("database or disk is full");
  });
  const disk = diskAt(folder, (driver, name) =>
    failing(withoutWaiting(driver), name),
  );
  const store = await openStoreOn(disk).catch(() => null);
  if (!store) return;
  await Promise.allSettled([
    Recorder.open(store),
    store.list("ride"),
    store.checkUnsent(),
  ]);
  await store.close();
}

export interface DamageTally {
  trials: number;
  /** The others left the damage unmet, or in the spare. */
  repairs: number;
}

/** Zeroes and cuts off every page in turn and loses each file, then tries `runs` seeded flips and cuts. */
export async function sweepDamage(
  runs: number,
  seed: number,
): Promise<DamageTally> {
  const tally: DamageTally = { trials: 0, repairs: 0 };
  const { path, remove } = makeTemporaryFolder();
  const [closed, killed, folder] = ["closed", "killed", "trial"].map((name) =>
    join(path, name),
  );
  try {
    const holdings = await liveIn(closed, killed, seed);
    const restoreServer = holdings.server.backUp();
    const play = async (
      template: string,
      damage: Damage,
      failingWrite: number | null,
    ): Promise<void> => {
      rmSync(folder, { recursive: true, force: true });
      restoreServer();
      cpSync(template, folder, { recursive: true });
      const mayLack = timesInDamage(folder, damage, holdings.unfinishedTimes);
      inflict(folder, damage);
      if (failingWrite !== null) await launchWithoutRoom(folder, failingWrite);
      const lostLog = damage.file.endsWith("-wal");
      tally.repairs += Number(
        await judge(diskAt(folder, withoutWaiting), holdings, mayLack, lostLog),
      );
      tally.trials++;
      const files = readdirSync(folder);
      assert.equal(files.length, 2, `A damaged file has stayed: ${files}.`);
    };
    for (const template of [closed, killed]) {
      const damages = [
        ...everyPlainDamage(template),
        ...draw(anyDamage(template), Math.ceil(runs / 2), seed),
      ];
      for (const [index, damage] of damages.entries()) {
        const failingWrite =
          (index + seed) % ONE_IN === 0 ? (7 * index + seed) % 90 : null;
        const details = { killed: template === killed, damage, failingWrite };
        await trial(details, play(template, damage, failingWrite));
      }
    }
    return tally;
  } finally {
    remove();
  }
}
