import { ApiClient } from "@ride-tracker/core/api";
import {
  MAX_UPLOAD_BYTES,
  PULL_REPLY_SCHEMAS,
} from "@ride-tracker/core/contract";
import { DAY_MS } from "@ride-tracker/core/time";
import { loadRideTrack, packUpload, syncOnce } from "@ride-tracker/core/sync";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { summarizeTrack } from "@ride-tracker/core/track";
import { madeUpRide } from "@ride-tracker/tools/madeUpRide";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";
import { crc32, deflateRawSync } from "node:zlib";
import { expect, test, vi } from "vitest";
import { SYNC_RATE_LIMIT } from "../src/controller/sync";
import { backendForTests, startBackend } from "./support/backend";

const backend = backendForTests();
const BYTES = { "content-type": "application/octet-stream" };
const { ride, track: goodTrack } = madeUpRide({ seconds: 30 });

const pushOf = (...records) => ({
  phoneId: randomUUID(),
  sentAt: backend.clock.now,
  changes: records.map((fields) => ({
    record: {
      id: randomUUID(),
      updatedAt: ride.endedAt,
      deleted: false,
      stamps: {},
      ...fields,
    },
    edits: {},
  })),
});
const uploadOf = (track, fields = {}) =>
  Buffer.from(
    packUpload(pushOf({ ...ride, ...summarizeTrack(track), ...fields }), {
      track,
      original: null,
    }),
  );
const ridesOf = async (rider) =>
  (await rider.request("GET", "/rides")).json().records;

/** A track with a right checksum around any content. */
function trackAround(pointCount, columns) {
  const track = Buffer.concat([Buffer.alloc(9, 1), deflateRawSync(columns)]);
  track.writeUInt32BE(pointCount, 5);
  track.writeUInt32BE(crc32(track.subarray(5)), 1);
  return track;
}

test("a 72-hour ride reaches a second phone exactly as the first holds it", async () => {
  const rider = await backend.signIn();
  const [first, second] = [await openTestStore(), await openTestStore()];
  const id = await saveRide(first, {
    seconds: 72 * 3600,
    name: "Żółć 🚲 \0 '); --",
  });
  await syncOnce(first, rider.api);
  await syncOnce(second, rider.api);
  expect(await second.get("ride", id)).toEqual({
    ...(await first.get("ride", id)),
    syncState: "synced",
  });
  const [sent, received] = [
    await loadRideTrack(first, rider.api, id),
    await loadRideTrack(second, rider.api, id),
  ];
  expect([received.length, received.at(-1)]).toEqual([72 * 3600, sent.at(-1)]);
});

test.each([
  ["nothing", () => Buffer.alloc(1)],
  ["text", () => Buffer.from("<gpx>not an upload at all</gpx>")],
  ["a cut-off upload", () => uploadOf(goodTrack).subarray(0, -3)],
  [
    "a changed track",
    () =>
      Buffer.concat([uploadOf(goodTrack).subarray(0, -4), Buffer.from("oops")]),
  ],
  ["a wrong point count", () => uploadOf(goodTrack, { pointCount: 29 })],
  [
    "a point with no position",
    () => uploadOf(trackAround(1, Buffer.from([1, 0, 0, 0, 0, 0, 0, 0, 0]))),
  ],
  [
    "a latitude past the pole",
    () =>
      uploadOf(
        trackAround(
          1,
          Buffer.from([1, 255, 255, 255, 127, 1, 0, 0, 0, 0, 0, 0]),
        ),
      ),
  ],
  [
    "too many points",
    () => uploadOf(trackAround(1_000_001, Buffer.alloc(9_000_009, 1))),
  ],
  [
    "a track that unpacks to far more than its points",
    () => uploadOf(trackAround(10, Buffer.alloc(100_000_000))),
  ],
  [
    "a summary that unpacks past the limit",
    () => uploadOf(goodTrack, { padding: " ".repeat(9_000_000) }),
  ],
])("an upload of %s is refused and stores nothing", async (_name, body) => {
  const rider = await backend.signIn();
  const reply = await rider.request("POST", "/rides/sync", body(), BYTES);
  expect([reply.statusCode, reply.json().error.code]).toEqual([
    400,
    "invalid_upload",
  ]);
  expect(await ridesOf(rider)).toEqual([]);
});

test("JSON, or a body past the limit, is refused", async () => {
  const rider = await backend.signIn();
  expect(
    (await rider.request("POST", "/rides/sync", { ride })).statusCode,
  ).toBe(415);
  const unsent = new PassThrough();
  const reply = await rider.request("POST", "/rides/sync", unsent, {
    ...BYTES,
    "content-length": MAX_UPLOAD_BYTES + 1,
  });
  expect([reply.statusCode, reply.json().error.code]).toEqual([
    413,
    "too_large",
  ]);
});

test("an invalid record is refused by name, and the others are stored", async () => {
  const rider = await backend.signIn();
  const bike = { name: "Blue", type: "road", startKm: 0, archived: false };
  const { stored, refused } = (
    await rider.request("PUT", "/bikes", pushOf({ ...bike, startKm: -1 }, bike))
  ).json();
  expect(stored).toMatchObject([{ record: bike }]);
  expect(refused).toMatchObject([
    {
      error: {
        code: "invalid_record",
        message: "The field startKm is not valid.",
      },
    },
  ]);
});

test("a ride whose track cannot be written is not stored at all", async () => {
  const rider = await backend.signIn();
  await sql`ALTER TABLE ride_files ADD CONSTRAINT disk_full CHECK (false) NOT VALID`.execute(
    backend.db,
  );
  const reply = await rider.request(
    "POST",
    "/rides/sync",
    uploadOf(goodTrack),
    BYTES,
  );
  await sql`ALTER TABLE ride_files DROP CONSTRAINT disk_full`.execute(
    backend.db,
  );
  expect([reply.statusCode, await ridesOf(rider)]).toEqual([500, []]);
});

test("past the rate limit a ride stays pending, with the time to wait", async () => {
  const [rider, store] = [await backend.signIn(), await openTestStore()];
  const id = await saveRide(store);
  for (let count = 0; count < SYNC_RATE_LIMIT.max; count++)
    await rider.request("GET", "/sync?checkpoint=no");
  const failure = await syncOnce(store, rider.api).catch((error) => error);
  expect([failure.code, failure.retryAfterMs > 0]).toEqual([
    "rate_limited",
    true,
  ]);
  expect((await store.get("ride", id)).syncState).toBe("pending");
});

test("bodies being received are capped per account, until they end", async () => {
  const [greedy, other] = [await backend.signIn(), await backend.signIn()];
  const upload = async (rider) =>
    (await rider.request("POST", "/rides/sync", uploadOf(goodTrack), BYTES))
      .statusCode;
  const slow = [new PassThrough(), new PassThrough()];
  const replies = slow.map((body) =>
    Promise.resolve(
      greedy.request("POST", "/rides/sync", body, {
        ...BYTES,
        "content-length": MAX_UPLOAD_BYTES,
      }),
    ),
  );
  for (const body of slow) body.write("x");
  await vi.waitUntil(
    () => slow.every((body) => body.readableLength === 0),
    30_000,
  );
  expect(await upload(greedy)).toBe(429);
  expect(await upload(other)).toBe(200);
  slow.forEach((body) => body.end("x"));
  await Promise.all(replies);
  await expect.poll(() => upload(greedy), { timeout: 10_000 }).toBe(200);
});

test("a cursor skips none of the rides that two backends commit at once", async () => {
  const rider = await backend.signIn();
  const second = await startBackend(backend.db);
  let uploading = true;
  const uploads = Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      (index % 2 ? backend : second).request(
        "POST",
        "/rides/sync",
        uploadOf(goodTrack),
        { ...rider.headers, ...BYTES },
      ),
    ),
  ).finally(() => (uploading = false));
  const pulled = [];
  for (let cursor = 0, last = false; !last;) {
    last = !uploading;
    const page = await rider.api.json(
      { method: "GET", path: "/rides", query: { cursor } },
      PULL_REPLY_SCHEMAS.ride,
    );
    pulled.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
  }
  expect(pulled.sort()).toEqual(
    (await uploads).map((reply) => reply.json().stored[0].id).sort(),
  );
  await second.app.close();
});

test("after a week offline and a lost refresh reply, the rider is still signed in and the ride goes", async () => {
  let tokens = await backend.signIn();
  const store = await openTestStore();
  const id = await saveRide(store);
  backend.clock.now += 7 * DAY_MS;
  let losesRefreshReplies = true;
  const api = new ApiClient(
    async (request) => {
      const reply = await backend.transport(request);
      if (losesRefreshReplies && request.path === "/auth/refresh")
        throw new Error("reset");
      return reply;
    },
    {
      read: async () => tokens,
      write: async (renewed) => void (tokens = renewed),
      expire: async () => void (tokens = null),
    },
  );
  await expect(syncOnce(store, api)).rejects.toMatchObject({ kind: "outage" });
  losesRefreshReplies = false;
  backend.clock.now += 1_800_000;
  await syncOnce(store, api);
  expect((await store.get("ride", id)).syncState).toBe("synced");
});
