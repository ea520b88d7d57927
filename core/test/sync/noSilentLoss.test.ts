import { inTemporaryFolder } from "@ride-tracker/tools/temporaryFolder";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { PROTOCOL, PROTOCOL_HEADER, RECORD_SCHEMAS } from "../../src/contract";
import { jsonResponse } from "../../src/in-memory-api";
import { listReplacedNotes, Store } from "../../src/store";
import { countStillPublic, syncOnce } from "../../src/sync";
import { saveNote, settleNote } from "../../src/trips";
import { syncWorld } from "../support/syncing";

const BIKE = { name: "Bike", type: "road", startKm: 0, archived: false };

function withCopiedPhone(play) {
  return inTemporaryFolder(async (folder) => {
    const world = syncWorld();
    const old = await world.newPhone();
    const id = await old.save({ isPublic: true });
    await old.sync();
    const file = join(folder, "copy.db");
    await old.store.query((sql) => sql.run("VACUUM INTO ?", [file]));
    const copy = await world.newPhone(0, file);
    await world.wait(60_000);
    await play({ ...world, old, copy, id });
  });
}

test.each([
  ["knows that it is one", false],
  ["cannot know, as under 0.1.0", true],
])(
  "edits on a phone and on its copy both win, if the copy %s",
  (_name, sameDevice) =>
    withCopiedPhone(async ({ old, copy, id, wait, syncAll }) => {
      if (sameDevice) copy.deviceId = old.deviceId;
      await old.edit(id, { isPublic: false, notes: "Offline" });
      await wait(60_000);
      await copy.edit(id, { favorite: true });
      await syncAll(copy, old);
      expect(await copy.ride(id)).toMatchObject({
        isPublic: false,
        notes: "Offline",
        favorite: true,
      });
    }),
);

test("a copy does not publish a ride over a going private that it has not seen", () =>
  withCopiedPhone(async ({ old, copy, id, wait, syncAll }) => {
    await old.edit(id, { isPublic: false });
    await wait(60_000);
    await copy.edit(id, { isPublic: false });
    await copy.edit(id, { isPublic: true });
    await syncAll(old, copy);
    expect((await copy.ride(id)).isPublic).toBe(false);
  }));

test.each(["first", "last"])(
  "the older of two offline notes, sent %s, is kept on its phone",
  async (order) => {
    const { twoPhones, syncAll, wait } = syncWorld();
    const { a, b, id } = await twoPhones();
    await a.edit(id, { notes: "Older" });
    await wait(60_000);
    await b.edit(id, { notes: "Newer" });
    await syncAll(...(order === "first" ? [a, b] : [b, a]));
    expect((await a.ride(id)).notes).toBe("Newer");
    expect(await a.store.query(listReplacedNotes)).toEqual([
      { rideId: id, text: "Older" },
    ]);
    expect(await b.store.query(listReplacedNotes)).toEqual([]);

    await settleNote(a.store, id, "Both");
    await syncAll(a, b);
    expect((await b.ride(id)).notes).toBe("Both");
    for (const { store } of [a, b])
      expect(await store.query(listReplacedNotes)).toEqual([]);
  },
);

test("an old draft does not replace a newer note, and goes with its ride", async () => {
  const phone = await syncWorld().newPhone();
  const id = await phone.save({ notes: "From another phone" });
  await saveNote(phone.store, id, { text: "Draft", over: "" });
  expect((await phone.ride(id)).notes).toBe("From another phone");
  expect(await phone.store.query(listReplacedNotes)).toEqual([
    { rideId: id, text: "Draft" },
  ]);
  await phone.remove(id);
  expect(await phone.store.query(listReplacedNotes)).toEqual([]);
});

/** A phone whose server adds `fields` to every bike that it lists. */
async function phoneOfLaterServer(fields) {
  const { newPhone, server } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  const bikeId = randomUUID();
  await a.store.write((writer) => writer.create("bike", bikeId, BIKE));
  const rideId = await a.save();
  await a.sync();
  b.carry = async (request) => {
    const reply = await server.transport(request);
    if (`${request.method} ${request.path}` !== "GET /bikes") return reply;
    const page = JSON.parse(Buffer.from(reply.body).toString());
    return jsonResponse(200, {
      ...page,
      records: page.records.map((bike) => ({ ...bike, ...fields })),
    });
  };
  await b.sync();
  return { phone: b, bikeId, rideId };
}

test("a record that this version cannot read stops nothing, and is read after an update", async () => {
  const { phone, bikeId, rideId } = await phoneOfLaterServer({ type: "cargo" });
  expect([
    await phone.store.list("bike"),
    await phone.ride(rideId),
  ]).toMatchObject([[], { id: rideId }]);

  const update = vi
    .spyOn(RECORD_SCHEMAS.bike, "safeParse")
    .mockReturnValue({ success: true });
  const relaunched = new Store(phone.store.database, phone.store.environment);
  phone.carry = () => Promise.reject(new Error("offline"));
  await syncOnce(relaunched, phone.api).catch(() => undefined);
  update.mockRestore();
  expect(await relaunched.list("bike")).toMatchObject([
    { id: bikeId, type: "cargo" },
  ]);
});

test("a field that this version does not know survives an edit", async () => {
  const { phone, bikeId } = await phoneOfLaterServer({ color: "red" });
  await phone.store.write((writer) =>
    writer.update("bike", bikeId, { name: "Renamed" }),
  );
  await phone.sync();
  const { changes } = JSON.parse(
    phone.requests.find(({ method }) => method === "PUT").body,
  );
  expect(changes[0].record).toMatchObject({ name: "Renamed", color: "red" });
});

test.each([
  [0, "update_app"],
  [PROTOCOL + 1, "update_server"],
])(
  "with protocol %i a ride stays pending, and the queue says %s",
  async (version, lastError) => {
    const { newPhone, server } = syncWorld();
    const phone = await newPhone();
    phone.carry = (request) =>
      server.transport({
        ...request,
        headers: { ...request.headers, [PROTOCOL_HEADER]: String(version) },
      });
    const id = await phone.save();
    await phone.startQueue().sync("open");
    expect([
      (await phone.ride(id)).syncState,
      phone.schedule.lastError,
    ]).toEqual(["pending", lastError]);
  },
);

test("a public ride is still public until its going private or its deletion is confirmed", async () => {
  const phone = await syncWorld().newPhone();
  const [hidden, deleted, neverPublic] = [
    await phone.save({ isPublic: true }),
    await phone.save({ isPublic: true }),
    await phone.save(),
  ];
  expect([
    (await phone.ride(hidden)).visibility,
    (await phone.ride(neverPublic)).visibility,
  ]).toEqual(["soonPublic", "private"]);
  await phone.sync();
  expect((await phone.ride(hidden)).visibility).toBe("public");
  await phone.edit(hidden, { isPublic: false });
  await phone.remove(deleted);
  await phone.remove(neverPublic);
  expect((await phone.ride(hidden)).visibility).toBe("stillPublic");
  expect(await phone.store.query(countStillPublic)).toEqual({
    rides: 2,
    profile: false,
  });
  await phone.sync();
  expect(await phone.store.query(countStillPublic)).toEqual({
    rides: 0,
    profile: false,
  });
});
