import {
  MAX_PAGE_BYTES,
  MAX_SPLITS,
  parseToFirstFault,
  RECORD_SCHEMAS,
} from "@ride-tracker/core/contract";
import { packUpload, syncOnce } from "@ride-tracker/core/sync";
import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { fitBytes, saveRide } from "@ride-tracker/core/testing/syncing";
import { summarizeTrack } from "@ride-tracker/core/track";
import { madeUpRide } from "@ride-tracker/tools/madeUpRide";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { readConfig } from "../src";
import { FairShare, noteWork } from "../src/http/fairShare";
import { storedBytesOf } from "../src/repository/users";
import { backendForTests, refusalOf, startBackend } from "./support/backend";

const backend = backendForTests();
const { ride, track } = madeUpRide({ seconds: 30 });
const recordOf = (fields) => ({
  id: randomUUID(),
  updatedAt: ride.endedAt,
  deleted: false,
  stamps: {},
  ...ride,
  ...summarizeTrack(track),
  ...fields,
});
const pushOf = (...records) => ({
  phoneId: randomUUID(),
  sentAt: 0,
  changes: records.map((record) => ({ record, edits: {} })),
});

async function backendWith(settings) {
  const { allowedEmails, quotaBytes } = readConfig(settings);
  const other = await startBackend(backend.db, { allowedEmails, quotaBytes });
  onTestFinished(() => other.app.close());
  return other;
}

test("of a hundred thousand faults in lists and maps, only the first of each is described", () => {
  const many = Array(100_000).fill({});
  const splits = [...ride.splits, ...many];
  const { error } = parseToFirstFault(
    RECORD_SCHEMAS.ride,
    recordOf({ splits, stamps: { ...many } }),
  );
  expect(error.issues.length).toBeLessThan(10);
  expect(error.issues.at(-1).path.slice(0, 2)).toEqual([
    "splits",
    ride.splits.length,
  ]);
});

test("huge records are read one at a time, and changed a few at a time", async () => {
  const rider = await backend.signIn();
  const splits = Array(MAX_SPLITS).fill(ride.splits[0]);
  const records = [1, 2, 3, 4].map(() => recordOf({ splits }));
  for (const record of records)
    await rider.request("PUT", "/rides", pushOf(record));
  const page = await rider.request("GET", "/rides");
  expect([
    page.json().records.length,
    page.json().more,
    page.body.length > MAX_PAGE_BYTES,
  ]).toEqual([1, true, true]);
  expect(
    (await rider.request("GET", "/sync/index?kind=ride")).json(),
  ).toMatchObject({ entries: [{}], more: true });
  const edits = pushOf(...records.map((record) => ({ ...record, splits: [] })));
  expect(refusalOf(await rider.request("PUT", "/rides", edits))).toBe(
    "413 too_large",
  );
});

test("junk is not kept as an original, and does not fail its ride", async () => {
  const [rider, store] = [await backend.signIn(), await openTestStore()];
  const inline = recordOf({});
  const body = Buffer.from(
    packUpload(pushOf(inline), { track, original: fitBytes(5000) }),
  );
  await rider.request("POST", "/rides/sync", body, {
    "content-type": "application/octet-stream",
  });
  const followed = await saveRide(store, { original: fitBytes(5000) });
  await syncOnce(store, rider.api);
  for (const id of [inline.id, followed]) {
    expect((await store.get("ride", id)).syncState).toBe("synced");
    expect(refusalOf(await rider.request("GET", `/rides/${id}/original`))).toBe(
      "404 not_found",
    );
  }
});

test("past its quota an account's ride fails with the cause, while going private and deleting work", async () => {
  const small = await backendWith({ ACCOUNT_QUOTA_MB: "0.08" });
  const [rider, store] = [await small.signIn(), await openTestStore()];
  const first = await saveRide(store, {
    seconds: 10_000,
    isPublic: true,
    original: fitFile(sensorRide(100)),
  });
  await syncOnce(store, rider.api);
  const second = await saveRide(store, { seconds: 10_000 });
  await store.write((writer) =>
    writer.update("ride", first, { isPublic: false }),
  );
  await syncOnce(store, rider.api);
  expect(await store.get("ride", second)).toMatchObject({
    syncState: "failed",
    refusal: { code: "quota_exceeded" },
  });
  expect((await store.get("ride", first)).visibility).toBe("private");

  await store.write((writer) => writer.remove("ride", first));
  await syncOnce(store, rider.api, { includeFailed: true });
  expect((await store.get("ride", second)).syncState).toBe("synced");
  await store.write((writer) => writer.remove("ride", second));
  await syncOnce(store, rider.api);
  expect(await storedBytesOf(backend.db, rider.user.id)).toBeLessThan(1300);
});

test("sign-up can be limited to listed addresses and domains, and existing accounts go on", async () => {
  await backend.signIn("old@elsewhere.example");
  const closed = await backendWith({
    ALLOWED_EMAILS: "Me@Example.org, club.example",
  });
  for (const email of [
    "me@example.org",
    "any@club.example",
    "old@elsewhere.example",
  ])
    expect((await closed.signIn(email)).user.email).toBe(email);
  for (const email of ["you@example.org", "any@notclub.example"]) {
    expect(
      refusalOf(await closed.request("POST", "/auth/code", { email })),
    ).toBe("403 sign_up_closed");
    await expect(closed.signIn(email)).rejects.toThrow();
  }
});

test("after a large request its caller waits while another is there, and not when alone", async () => {
  const share = new FairShare();
  const order = [];
  const serve = (name, bytes) =>
    share.serve(name, "sync", async () => (order.push(name), noteWork(bytes)));
  await serve("heavy", 1e9);
  await serve("heavy", 1e9);
  await serve("light", 0);
  const waiting = serve("heavy", 0);
  await sleep(50);
  await serve("light", 0);
  await waiting;
  expect(order).toEqual(["heavy", "heavy", "light", "light", "heavy"]);
});
