import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { errorResponse } from "../../src/in-memory-api";
import { MINUTE_MS, SECOND_MS } from "../../src/time";
import { routeFromPoints } from "../../src/routes";
import { countUnsent, loadRideTrack } from "../../src/sync";
import { fitBytes, syncWorld } from "../support/syncing";
import { rollingTrack } from "../support/trips";

const reset = () => Promise.reject(new Error("reset"));
const callsOf = ({ requests }) =>
  requests.map(({ method, path }) => `${method} ${path}`);
const bytesSent = ({ requests }) =>
  requests.reduce((sum, { body }) => sum + (body?.length ?? 0), 0);
const stateOf = async (phone, id) => (await phone.ride(id)).syncState;
const hang = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

/** Passes nothing on, either way, that is larger than `limit`. */
const narrow = (server, limit) => async (request) => {
  if (request.body?.length > limit) return reset();
  const reply = await server.transport(request);
  return reply.body.length > limit ? reset() : reply;
};

async function saveRoute({ store }, points) {
  const id = randomUUID();
  const route = routeFromPoints(rollingTrack(points), {
    name: "Tour",
    ascentM: null,
  });
  await store.write((writer) => writer.create("route", id, route));
  return id;
}

test("an ordinary ride on a good link is one request", async () => {
  const phone = await syncWorld().newPhone();
  await phone.save({ seconds: 3 * 3600 });
  await phone.sync();
  expect(callsOf(phone).filter((call) => !call.startsWith("GET"))).toEqual([
    "POST /rides/sync",
  ]);
});

test("a long ride, its original and a long route cross a narrow link in parts, both ways", async () => {
  const { newPhone, server } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await a.save({
    seconds: 36_000,
    notes: "Long. ".repeat(1600),
    original: fitBytes(50_000),
  });
  const routeId = await saveRoute(a, 30_000);
  a.carry = b.carry = narrow(server, 5000);
  await a.sync();
  await b.sync();
  b.carry = reset;
  expect(await b.ride(id)).toEqual(await a.ride(id));
  expect(await loadRideTrack(b.store, b.api, id)).toHaveLength(36_000);
  expect(await b.store.get("route", routeId)).toEqual(
    await a.store.get("route", routeId),
  );
  expect(Object.values(await a.store.query(countUnsent))).toEqual([0, 0, 0, 0]);
});

test("what one pass has moved, the next keeps, both ways", async () => {
  const { newPhone, server } = syncWorld();
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await a.save({ seconds: 72_000 });
  for (const phone of [a, b]) {
    let failedPasses = 0;
    for (let done = false; !done && failedPasses < 20;) {
      let large = 0;
      phone.carry = async (request) =>
        (large += Number(
          request.body?.length > 9000 || "range" in request.headers,
        )) > 1
          ? reset()
          : server.transport(request);
      done = await phone.sync().then(
        () => true,
        () => void failedPasses++,
      );
    }
    expect(failedPasses).toBeGreaterThan(2);
    expect(failedPasses).toBeLessThan(8);
  }
  b.carry = reset;
  expect(await loadRideTrack(b.store, b.api, id)).toHaveLength(72_000);
});

test("the track goes first, and a proxy's limit fails neither the ride nor its original", async () => {
  const { newPhone, server, repository } = syncWorld();
  const phone = await newPhone();
  const original = fitBytes(3_000_000);
  const id = await phone.save({ original });
  const statesAtParts = new Set();
  phone.carry = async (request) => {
    if (request.path === "/sync/upload")
      statesAtParts.add(await stateOf(phone, id));
    return request.body?.length > 100_000
      ? { status: 413, body: new Uint8Array() }
      : server.transport(request);
  };
  await phone.sync();
  expect([...statesAtParts]).toEqual(["synced"]);
  expect(
    Buffer.from((await repository.file("rider", id, "original")).bytes).equals(
      original,
    ),
  ).toBe(true);
  expect(bytesSent(phone)).toBeLessThan(2 * original.length);
});

test.each([
  ["a 502", async () => ({ status: 502, body: new Uint8Array() })],
  ["no reply", reset],
])(
  "rides that always draw %s hold up no ride or route behind them",
  async (_name, answer) => {
    const { newPhone, server, wait } = syncWorld();
    const phone = await newPhone();
    const older = await phone.save({ startedAt: "2020-01-01T00:00:00.000Z" });
    const routeId = await saveRoute(phone, 100);
    const cursed = [];
    for (let count = 0; count < 5; count++)
      cursed.push(await phone.save({ seconds: 1000 }));
    phone.carry = (request) =>
      cursed.includes(request.query?.recordId) ||
      (request.method === "POST" && request.body.length > 2000)
        ? answer()
        : server.transport(request);
    await phone.startQueue().sync("open");
    expect([
      await stateOf(phone, older),
      (await phone.store.get("route", routeId)).syncState,
    ]).toEqual(["synced", "synced"]);
    expect(await phone.store.query(countUnsent)).toMatchObject({
      pendingRides: 5,
    });

    phone.carry = server.transport;
    await wait(MINUTE_MS);
    expect(await phone.store.query(countUnsent)).toMatchObject({
      pendingRides: 0,
    });
  },
);

test.each(["reconnect", "retry"])(
  "%s restarts an upload that hangs",
  async (trigger) => {
    const { newPhone, server, wait } = syncWorld();
    const phone = await newPhone();
    phone.carry = hang;
    const queue = phone.startQueue();
    const id = await phone.save();
    await wait(SECOND_MS);
    phone.carry = server.transport;
    await queue.sync(trigger);
    expect(await stateOf(phone, id)).toBe("synced");
    expect(
      Math.max(...phone.requests.map(({ timeoutMs }) => timeoutMs)),
    ).toBeLessThan(30 * SECOND_MS);
  },
);

test("a ride saved during a long upload goes before the rest of it, whose progress is reported", async () => {
  const { newPhone, server, clock } = syncWorld();
  const phone = await newPhone();
  const old = await phone.save({
    seconds: 72_000,
    startedAt: "2020-01-01T00:00:00.000Z",
  });
  let today;
  const states = new Set();
  phone.carry = async (request) => {
    clock.now += 3 * SECOND_MS;
    if (request.body) today ??= await phone.save();
    if (today)
      states.add(`${await stateOf(phone, today)} ${await stateOf(phone, old)}`);
    return server.transport(request);
  };
  await phone.startQueue().sync("open");
  expect([...states]).toEqual([
    "pending pending",
    "synced pending",
    "synced synced",
  ]);
  const percents = phone.statuses.map(({ uploadPercent }) => uploadPercent);
  expect(
    percents.filter((percent) => percent > 10 && percent < 90).length,
  ).toBeGreaterThan(1);
});

test.each([400, 403, 413, 451])(
  "a proxy's %i to uploads alone shows as failed, and the timer sends it again",
  async (status) => {
    const { newPhone, server, wait } = syncWorld();
    const phone = await newPhone();
    phone.carry = async (request) =>
      request.body
        ? { status, body: Buffer.from("<html>") }
        : server.transport(request);
    const id = await phone.save();
    await phone.startQueue().sync("open");
    expect(await stateOf(phone, id)).toBe("failed");
    phone.carry = server.transport;
    await wait(MINUTE_MS);
    expect(await stateOf(phone, id)).toBe("synced");
  },
);

test("a poll brings another phone's change, and leaves a failing ride to its timer", async () => {
  const { twoPhones, server } = syncWorld();
  const { a, b, id } = await twoPhones();
  a.carry = async (request) =>
    request.method === "POST"
      ? errorResponse(500, "server_error")
      : server.transport(request);
  await a.save();
  const queue = a.startQueue();
  await queue.sync("open");
  const { nextTryAt } = a.schedule;
  await b.edit(id, { name: "From b" });
  await b.sync();
  a.requests.length = 0;
  await queue.sync("poll");
  expect((await a.ride(id)).name).toBe("From b");
  expect(callsOf(a)).not.toContain("POST /rides/sync");
  expect(a.schedule.nextTryAt).toBeLessThanOrEqual(nextTryAt);
});
