import { expect, test } from "vitest";
import { DAY_MS } from "../../src/time";
import { syncWorld } from "../support/syncing";

const YEAR_MS = 365 * DAY_MS;
const bothOrders = test.each([["first"], ["last"]]);
const inOrder = (order, a, b) => (order === "first" ? [a, b] : [b, a]);

test("a note from one phone and a star from another both survive", async () => {
  const { twoPhones, syncAll } = syncWorld();
  const { a, b, id } = await twoPhones();
  await a.edit(id, { notes: "Headwind" });
  await b.edit(id, { favorite: true });
  await syncAll(a, b);
  expect(await a.ride(id)).toMatchObject({ notes: "Headwind", favorite: true });
  expect(await b.ride(id)).toEqual(await a.ride(id));
});

bothOrders(
  "a later edit beats one from a phone a year ahead that syncs %s",
  async (order) => {
    const { twoPhones, syncAll, wait, clock } = syncWorld();
    const { a, b, id } = await twoPhones(YEAR_MS);
    await a.edit(id, { name: "From the future" });
    await wait(60_000);
    if (order === "first") await a.sync();
    await b.edit(id, { name: "Later" });
    await wait(60_000);
    await syncAll(b, a);
    expect(await a.ride(id)).toMatchObject({
      name: "Later",
      syncState: "synced",
    });
    expect(Date.parse((await a.ride(id)).updatedAt)).toBeLessThanOrEqual(
      clock.now,
    );
  },
);

test("an edit from the future that is sent again does not undo a later one", async () => {
  const { twoPhones, syncAll, wait, server } = syncWorld();
  const { a, b, id } = await twoPhones(YEAR_MS);
  await a.edit(id, { name: "From the future" });
  await a.sync();
  const request = a.requests.findLast(({ method }) => method === "PUT");
  await wait(60_000);
  await b.edit(id, { name: "Later" });
  await b.sync();
  await wait(60_000);
  await server.transport(request);
  await syncAll(a, b);
  expect((await a.ride(id)).name).toBe("Later");
});

test("a phone a year behind can still change what it has seen, and its updatedAt moves forward", async () => {
  const { twoPhones, syncAll } = syncWorld();
  const { a, b, id } = await twoPhones();
  b.skewMs = -YEAR_MS;
  const before = (await b.ride(id)).updatedAt;
  await b.edit(id, { name: "From the past" });
  expect((await b.ride(id)).updatedAt > before).toBe(true);
  await syncAll(a, b);
  expect((await a.ride(id)).name).toBe("From the past");
});

bothOrders(
  "a deletion that syncs %s wins over a later offline edit",
  async (order) => {
    const { twoPhones, syncAll, wait, repository } = syncWorld();
    const { a, b, id } = await twoPhones(-YEAR_MS);
    await a.remove(id);
    await wait(60_000);
    await b.edit(id, { notes: "Still here?" });
    await syncAll(...inOrder(order, a, b));
    expect([
      await a.ride(id),
      await b.ride(id),
      await repository.file("rider", id, "track"),
    ]).toEqual([null, null, null]);
  },
);

bothOrders(
  "going private that syncs %s wins over a later write that had not seen it",
  async (order) => {
    const { twoPhones, syncAll, wait } = syncWorld();
    const { a, b, id } = await twoPhones(-YEAR_MS, { isPublic: true });
    await a.edit(id, { isPublic: false });
    await wait(60_000);
    await b.edit(id, { isPublic: false });
    await b.edit(id, { isPublic: true });
    await syncAll(...inOrder(order, a, b));
    expect((await b.ride(id)).isPublic).toBe(false);

    await b.edit(id, { isPublic: true });
    await syncAll(a, b);
    expect((await a.ride(id)).isPublic).toBe(true);
  },
);

test("two phones that set the same week's goal make one", async () => {
  const { twoPhones, syncAll, wait } = syncWorld();
  const { a, b } = await twoPhones();
  for (const [phone, targetKm] of [
    [a, 30],
    [b, 45],
  ]) {
    await phone.store.write((writer) =>
      writer.create("goal", "2026-06-01", {
        weekStart: "2026-06-01",
        targetKm,
      }),
    );
    await wait(1000);
  }
  await syncAll(b, a);
  expect(await a.store.list("goal")).toMatchObject([
    { targetKm: 45, syncState: "synced" },
  ]);
  expect(await b.store.list("goal")).toEqual(await a.store.list("goal"));
});

test("after a restore, a slow phone still overwrites its own edit whose reply it lost", async () => {
  const { twoPhones, syncAll, repository, server } = syncWorld();
  const { a, b, id } = await twoPhones(-YEAR_MS);
  const restore = repository.backUp();
  await a.edit(id, { name: "First" });
  a.carry = (request) =>
    server.transport(request).then(() => Promise.reject(new Error("reset")));
  await expect(a.sync()).rejects.toThrow();
  a.carry = server.transport;
  await b.sync();
  restore();
  await b.sync();
  await a.edit(id, { name: "Second" });
  await syncAll(a, b);
  expect((await b.ride(id)).name).toBe("Second");
});

test("an edit from before a phone's clock was set back does not beat a later one", async () => {
  const { twoPhones, syncAll, wait } = syncWorld();
  const { a, b, id } = await twoPhones(YEAR_MS);
  await a.edit(id, { name: "Earlier" });
  await wait(60_000);
  await b.edit(id, { name: "Later" });
  await wait(60_000);
  a.skewMs = 0;
  await syncAll(b, a);
  expect([await a.ride(id), await b.ride(id)]).toMatchObject([
    { name: "Later" },
    { name: "Later" },
  ]);
});

test("after a restore, another phone's copy does not undo what its author has since changed", async () => {
  const { newPhone, repository, server, syncAll, wait } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  const restore = repository.backUp();
  a.carry = (request) =>
    server.transport(request).then(() => Promise.reject(new Error("lost")));
  const id = await a.save();
  await a.sync().catch(() => {});
  await a.edit(id, { isPublic: true });
  await a.sync().catch(() => {});
  await b.sync();
  await wait(60_000);
  await a.edit(id, { name: "Later", isPublic: false });

  restore();
  Object.assign(a, { carry: server.transport, skewMs: YEAR_MS });
  await syncAll(a, b);
  expect(await b.ride(id)).toMatchObject({ name: "Later", isPublic: false });
});

test("going private wins when a restored server first hears of the ride through that edit", async () => {
  const { newPhone, syncAll, repository, server, wait } = syncWorld();
  const restore = repository.backUp();
  const [a, b] = [await newPhone(YEAR_MS), await newPhone()];
  const id = await a.save();
  a.carry = (request) =>
    server.transport(request).then(() => Promise.reject(new Error("reset")));
  await expect(a.sync()).rejects.toThrow();
  await b.sync();
  await wait(1000);
  await b.edit(id, { isPublic: true });
  await b.sync();
  await wait(1000);
  await a.edit(id, { isPublic: true });
  await a.edit(id, { isPublic: false });
  a.skewMs = 0;
  a.carry = server.transport;
  restore();
  await wait(1000);
  await syncAll(a, b);
  expect((await b.ride(id)).isPublic).toBe(false);
});

test("after a restore, an edit that is sent again does not undo one made over it", async () => {
  const { newPhone, syncAll, repository, server } = syncWorld();
  const restore = repository.backUp();
  const [a, slow] = [await newPhone(), await newPhone(-YEAR_MS)];
  const id = await a.save();
  a.carry = (request) =>
    server.transport(request).then(() => Promise.reject(new Error("reset")));
  await expect(a.sync()).rejects.toThrow();
  a.carry = server.transport;
  await slow.sync();
  restore();
  await slow.sync();
  await a.sync();
  await slow.edit(id, { name: "Renamed" });
  await syncAll(slow, a);
  expect((await a.ride(id)).name).toBe("Renamed");
});
