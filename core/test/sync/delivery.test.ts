import { expect, test } from "vitest";
import { errorResponse, jsonResponse } from "../../src/in-memory-api";
import { countUnsent } from "../../src/sync";
import { syncWorld } from "../support/syncing";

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
  expect(await phone.store.query(countUnsent)).toMatchObject({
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

test("a pull that breaks off carries on from its last page", async () => {
  const { newPhone, server } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  for (let count = 0; count < 230; count++) await a.save({ seconds: 3 });
  await a.sync();
  b.carry = async (request) =>
    request.query?.cursor > 0
      ? errorResponse(503, "down")
      : server.transport(request);
  await expect(b.sync()).rejects.toThrow();
  const { length } = await b.store.list("ride");
  expect(length).toBeGreaterThan(100);
  b.carry = server.transport;
  await b.sync();
  expect(await b.store.list("ride")).toHaveLength(230);
  expect(
    b.requests.findLast(({ path }) => path === "/rides").query.cursor,
  ).toBe(length);
});
