import { madeUpRide } from "@ride-tracker/tools/madeUpRide";
import { expect, test } from "vitest";
import { errorResponse, jsonResponse } from "../../src/in-memory-api";
import { DAY_MS } from "../../src/ride";
import {
  carryOver,
  countOwed,
  loadRideOriginal,
  loadRideTrack,
  ridesToCarryOver,
} from "../../src/sync";
import { syncWorld } from "../support/syncing";

const FIT_BYTES = new Uint8Array(
  Buffer.from("\x0e\x10\0\0\0\0\0\0.FIT and the rest"),
);
const loginPage = async () => ({
  status: 200,
  body: Buffer.from("<html>Sign in to Wi-Fi</html>"),
});

const tampering = (change) => async (request, server) => {
  const reply = JSON.parse(
    Buffer.from((await server.transport(request)).body).toString(),
  );
  change(reply.stored[0], reply);
  return jsonResponse(200, reply);
};

test.each([
  ["a login page", loginPage],
  ["an empty object", async () => jsonResponse(200, {})],
  ["a wrong point count", tampering((receipt) => receipt.track.pointCount--)],
  [
    "a wrong checksum",
    tampering((receipt) => (receipt.track.trackChecksum = "00000000")),
  ],
  ["no track", tampering((receipt) => (receipt.track = null))],
  [
    "a wrong version",
    tampering((receipt) => (receipt.version = new Date(0).toISOString())),
  ],
  ["no receipt", tampering((_receipt, reply) => (reply.stored = []))],
  ...[302, 408, 429, 500, 502, 503].map((status) => [
    `status ${status}`,
    async () => errorResponse(status, "no"),
  ]),
])("a reply with %s leaves the ride pending", async (_name, answer) => {
  const { newPhone, server } = syncWorld();
  const phone = await newPhone();
  const id = await phone.save();
  phone.carry = (request) =>
    request.method === "POST"
      ? answer(request, server)
      : server.transport(request);
  await expect(phone.sync()).rejects.toMatchObject({ kind: "outage" });
  expect((await phone.ride(id)).syncState).toBe("pending");
});

test("the in-memory API times out, refuses or succeeds", async () => {
  const { newPhone, server } = syncWorld();
  const phone = await newPhone();
  const id = await phone.save();
  for (const [mode, syncState] of [
    ["timeOut", "pending"],
    ["refuse", "failed"],
    ["succeed", "synced"],
  ]) {
    server.mode = mode;
    await phone.sync({ includeFailed: true }).catch(() => undefined);
    expect((await phone.ride(id)).syncState).toBe(syncState);
  }
});

test("a ride whose reply was lost is stored once, and sending it again changes nothing", async () => {
  const { newPhone, server, repository, ridesOnServer, wait } = syncWorld();
  const phone = await newPhone();
  const id = await phone.save();
  phone.carry = (request) =>
    server.transport(request).then(() => Promise.reject(new Error("reset")));
  await expect(phone.sync()).rejects.toThrow();
  const [before, logBefore] = [
    await ridesOnServer(),
    await repository.log("rider", null),
  ];

  await wait(60_000);
  phone.carry = server.transport;
  await phone.sync();
  expect(before).toHaveLength(1);
  expect([await ridesOnServer(), await repository.log("rider", null)]).toEqual([
    before,
    logBefore,
  ]);
  expect(await phone.store.list("ride")).toMatchObject([
    { id, syncState: "synced" },
  ]);
});

test("a refused 10-hour ride fails with its note, blocks no other, and waits for Retry", async () => {
  const { newPhone, server } = syncWorld();
  const phone = await newPhone();
  const [long, short] = [
    await phone.save({ seconds: 36_000 }),
    await phone.save(),
  ];
  phone.carry = async (request) =>
    request.body?.length > 50_000
      ? errorResponse(413, "too_large", "Too large.")
      : server.transport(request);
  await phone.sync();
  expect(await phone.ride(long)).toMatchObject({
    syncState: "failed",
    refusal: { code: "too_large", message: "Too large." },
  });
  expect((await phone.ride(short)).syncState).toBe("synced");
  expect(await countOwed(phone.store)).toMatchObject({
    pendingRides: 0,
    failedRides: 1,
  });

  phone.carry = server.transport;
  await phone.sync();
  expect((await phone.ride(long)).syncState).toBe("failed");
  await phone.sync({ includeFailed: true });
  expect(await phone.ride(long)).toMatchObject({
    syncState: "synced",
    refusal: null,
  });
});

test("a ride that makes the server fail holds up neither a longer one nor the pull", async () => {
  const { twoPhones, server } = syncWorld();
  const { a, b, id } = await twoPhones();
  await b.edit(id, { name: "From b" });
  await b.sync();
  const [cursed, longer] = [
    await a.save({ seconds: 10 }),
    await a.save({ seconds: 2000 }),
  ];
  a.carry = async (request) =>
    request.body?.length < 2000
      ? errorResponse(500, "server_error")
      : server.transport(request);
  await expect(a.sync()).rejects.toThrow();
  expect((await a.ride(cursed)).syncState).toBe("pending");
  expect((await a.ride(longer)).syncState).toBe("synced");
  expect((await a.ride(id)).name).toBe("From b");
});

test("a refused batch is narrowed down to the record at fault", async () => {
  const { newPhone, server } = syncWorld();
  const phone = await newPhone();
  await phone.store.write(async (writer) => {
    for (const code of ["a", "b", "cursed", "d", "e"]) {
      await writer.create("achievement", code, {
        code,
        earnedAt: new Date(0).toISOString(),
      });
    }
  });
  phone.carry = async (request) =>
    request.body?.includes("cursed")
      ? errorResponse(403, "no")
      : server.transport(request);
  await phone.sync();
  const unsynced = (await phone.store.list("achievement")).filter(
    ({ syncState }) => syncState !== "synced",
  );
  expect(unsynced).toMatchObject([{ id: "cursed", syncState: "failed" }]);
});

test("the store takes writes during an upload, and an edit made then stays owed", async () => {
  const { newPhone, server, ridesOnServer } = syncWorld();
  const phone = await newPhone();
  const id = await phone.save();
  phone.carry = async (request) => {
    if (request.method === "POST")
      await phone.edit(id, { notes: "Written meanwhile" });
    return server.transport(request);
  };
  await phone.sync();
  expect(await phone.ride(id)).toMatchObject({
    syncState: "pending",
    notes: "Written meanwhile",
  });
  await phone.sync();
  expect(await ridesOnServer()).toMatchObject([{ notes: "Written meanwhile" }]);
});

test("the timeout grows with the body", async () => {
  const phone = await syncWorld().newPhone();
  await phone.save();
  await phone.save({ seconds: 72_000 });
  await phone.sync();
  const [short, long] = phone.requests;
  expect(short.timeoutMs).toBeLessThan(20_000);
  expect(long.timeoutMs).toBeGreaterThan(60_000);
});

test("a new phone gets summaries first, and keeps a file once it has asked for it", async () => {
  const { twoPhones, server } = syncWorld();
  const { b, id } = await twoPhones(0, { source: "fit", original: FIT_BYTES });
  expect(b.requests.map(({ path }) => path)).toEqual([
    "/sync",
    "/rides",
    "/sync",
  ]);

  b.carry = loginPage;
  await expect(loadRideTrack(b.store, b.api, id)).rejects.toMatchObject({
    kind: "outage",
  });
  await expect(loadRideOriginal(b.store, b.api, id)).rejects.toMatchObject({
    kind: "outage",
  });
  for (const carry of [server.transport, loginPage]) {
    b.carry = carry;
    expect(await loadRideTrack(b.store, b.api, id)).toEqual(
      madeUpRide({ seconds: 60 }).points,
    );
    expect([...(await loadRideOriginal(b.store, b.api, id))]).toEqual([
      ...FIT_BYTES,
    ]);
  }
});

test("a pull that breaks off carries on from its last page", async () => {
  const { newPhone, server } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  for (let count = 0; count < 230; count++) await a.save({ seconds: 3 });
  await a.sync();
  b.carry = async (request) =>
    request.query.cursor > 0
      ? errorResponse(503, "down")
      : server.transport(request);
  await expect(b.sync()).rejects.toThrow();
  expect(await b.store.list("ride")).toHaveLength(200);
  b.carry = server.transport;
  await b.sync();
  expect(await b.store.list("ride")).toHaveLength(230);
  expect(b.requests.at(-1).query.cursor).toBe(200);
});

test("a server restored from last week's backup gets back its rides, edits and deletions, and only those tracks", async () => {
  const { twoPhones, repository, ridesOnServer, syncAll, wait } = syncWorld();
  const { a, b, id: edited } = await twoPhones();
  const deleted = await a.save();
  await a.sync();
  const restore = repository.backUp();
  await wait(7 * DAY_MS);
  const lost = await a.save({ source: "fit", original: FIT_BYTES });
  await a.edit(edited, { notes: "After the backup" });
  await a.remove(deleted);
  await syncAll(a, b);
  const byId = (records) =>
    Object.fromEntries(records.map((record) => [record.id, record]));
  const before = byId(await ridesOnServer());

  restore();
  // The other phone's new writes carry the server's count past this phone's cursor.
  for (let count = 0; count < 5; count++) await b.save();
  await b.sync();
  a.requests.length = 0;
  await a.sync();
  expect(byId(await ridesOnServer())).toMatchObject({
    ...before,
    [deleted]: { deleted: true },
  });
  expect(a.requests.filter(({ method }) => method === "POST")).toHaveLength(1);
  expect(await a.store.list("ride")).toHaveLength(7);
  expect(await loadRideTrack(b.store, b.api, lost)).toHaveLength(60);
  expect(await repository.file("rider", lost, "original")).toEqual(FIT_BYTES);
});

test("rides carried over to a new account go up once, and private", async () => {
  const old = await syncWorld().twoPhones(0, { isPublic: true });
  const { newPhone, ridesOnServer } = syncWorld();
  const phone = await newPhone();
  expect(await ridesToCarryOver(old.b.store, phone.store)).toEqual([]);
  expect(await ridesToCarryOver(old.a.store, phone.store)).toEqual([old.id]);
  await carryOver(old.a.store, phone.store);
  await phone.sync();
  expect(await ridesOnServer()).toMatchObject([
    { id: old.id, isPublic: false },
  ]);
  expect(await ridesToCarryOver(old.a.store, phone.store)).toEqual([]);
});
