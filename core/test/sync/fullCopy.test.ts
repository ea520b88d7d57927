import { expect, test } from "vitest";
import { DAY_MS } from "../../src/time";
import { countTracksToCome, trackStateOf } from "../../src/store";
import {
  carryOver,
  hasPulled,
  isGone,
  loadRideOriginal,
  loadRideTrack,
  ridesToCarryOver,
} from "../../src/sync";
import { fitBytes, syncWorld } from "../support/syncing";

const loginPage = async () => ({
  status: 200,
  body: Buffer.from("<html>Sign in to Wi-Fi</html>"),
});
const tracksAskedFor = ({ requests }) =>
  requests
    .filter(({ path }) => path.endsWith("/track"))
    .map(({ path }) => path.split("/")[2]);
const byId = (records) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

test("a new phone fetches every track, newest first, and on a metered connection only one that is opened", async () => {
  const { newPhone } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  const ids = [];
  for (const year of [2021, 2024, 2022, 2023])
    ids.push(await a.save({ startedAt: `${year}-01-01T00:00:00.000Z` }));
  await a.sync();
  b.isMetered = true;
  expect(await b.store.query(hasPulled)).toBe(false);
  await b.sync();
  expect([
    await b.store.query(hasPulled),
    await b.store.query(countTracksToCome),
  ]).toEqual([true, 4]);
  await loadRideTrack(b.store, b.api, ids[2]);
  b.isMetered = false;
  await b.sync();
  expect(tracksAskedFor(b)).toEqual([ids[2], ids[1], ids[3], ids[0]]);
  expect(await b.store.query(countTracksToCome)).toBe(0);
});

test("a login page is not taken for a file, and a file that has come is kept", async () => {
  const { twoPhones, server } = syncWorld();
  const { b, id } = await twoPhones(0, { source: "fit", original: fitBytes() });
  b.carry = loginPage;
  await expect(loadRideOriginal(b.store, b.api, id)).rejects.toMatchObject({
    kind: "outage",
  });
  for (const carry of [server.transport, loginPage]) {
    b.carry = carry;
    expect([...(await loadRideOriginal(b.store, b.api, id))]).toEqual([
      ...fitBytes(),
    ]);
  }
});

test("a restored server gets today's ride first, and then only what it lacks", async () => {
  const { twoPhones, repository, ridesOnServer, syncAll, wait } = syncWorld();
  const { a, b, id: edited } = await twoPhones();
  const deleted = await a.save();
  for (let count = 0; count < 30; count++) await a.save({ seconds: 3 });
  await a.sync();
  const restore = repository.backUp();
  await wait(7 * DAY_MS);
  const lost = await a.save({ source: "fit", original: fitBytes() });
  await a.edit(edited, { notes: "After the backup" });
  await a.remove(deleted);
  await a.sync();
  const before = byId(await ridesOnServer());

  restore();
  // The other phone's new writes carry the server's count past this phone's cursor.
  for (let count = 0; count < 5; count++) await b.save();
  await b.sync();
  a.requests.length = 0;
  await a.save();
  await a.sync();
  expect(byId(await ridesOnServer())).toMatchObject({
    ...before,
    [deleted]: { deleted: true },
  });
  expect(a.requests[0].path).toBe("/rides/sync");
  expect(a.requests.filter(({ path }) => path === "/rides/sync")).toHaveLength(
    2,
  );
  const resent = a.requests.filter(
    ({ method, path }) => `${method} ${path}` === "PUT /rides",
  );
  expect(resent.flatMap(({ body }) => JSON.parse(body).changes)).toHaveLength(
    2,
  );
  expect((await repository.file("rider", lost, "original")).bytes).toEqual(
    fitBytes(),
  );
  await syncAll(b, a);
  expect(await a.store.list("ride")).toHaveLength(38);
  expect(byId(await b.store.list("ride"))).toEqual(
    byId(await a.store.list("ride")),
  );
});

test("a track that no one has is gone, until a phone that has it syncs", async () => {
  const { newPhone, repository } = syncWorld();
  const restore = repository.backUp();
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await a.save();
  await a.sync();
  b.isMetered = true;
  await b.sync();
  restore();
  b.isMetered = false;
  await b.sync();
  expect([
    await b.store.query(trackStateOf, id),
    await b.store.query(countTracksToCome),
  ]).toEqual(["gone", 0]);
  expect(await loadRideTrack(b.store, b.api, id).catch(isGone)).toBe(true);
  await a.sync();
  await b.sync();
  expect(await b.store.query(trackStateOf, id)).toBe("held");
});

test("rides carry over to a new account once, private, also without a track, which another phone can add", async () => {
  const old = syncWorld();
  const [withTrack, without] = [await old.newPhone(), await old.newPhone()];
  const id = await withTrack.save({ isPublic: true });
  without.isMetered = true;
  await old.syncAll(withTrack, without);

  const { newPhone, ridesOnServer, repository } = syncWorld();
  for (const { store } of [without, withTrack]) {
    const phone = await newPhone();
    await phone.sync();
    expect(await ridesToCarryOver(store, phone.store)).toEqual([id]);
    await carryOver(store, phone.store);
    await phone.sync();
    expect(await ridesOnServer()).toMatchObject([{ id, isPublic: false }]);
    expect(await ridesToCarryOver(store, phone.store)).toEqual([]);
  }
  expect(await repository.file("rider", id, "track")).not.toBeNull();
});
