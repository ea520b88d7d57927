import { expect, test } from "vitest";
import { errorResponse } from "../../src/in-memory-api";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../src/time";
import { syncWorld } from "../support/syncing";

async function rideSavedDuringOutage(reply = errorResponse(503, "down")) {
  const world = syncWorld();
  const phone = await world.newPhone();
  phone.carry = async () => reply;
  const queue = phone.startQueue();
  const id = await phone.save();
  const uploadTimes = () =>
    phone.requests
      .filter(({ method }) => method === "POST")
      .map(({ at }) => at);
  const heal = () => (phone.carry = world.server.transport);
  const state = async () => (await phone.ride(id)).syncState;
  return { ...world, phone, queue, uploadTimes, heal, state };
}

test("saving is enough to send a ride", async () => {
  const { newPhone, wait } = syncWorld();
  const phone = await newPhone();
  phone.startQueue();
  const id = await phone.save();
  await wait(0);
  expect((await phone.ride(id)).syncState).toBe("synced");
});

test("two days of 503 give waits from 30 s up to 30 min, and then the ride goes", async () => {
  const { phone, wait, uploadTimes, heal, state } =
    await rideSavedDuringOutage();
  await wait(2 * DAY_MS);
  const times = uploadTimes();
  const waits = times.slice(1).map((time, index) => time - times[index]);
  [30, 60, 120, 240, 480, 960].forEach((seconds, index) => {
    expect(
      Math.abs(waits[index] / (seconds * SECOND_MS) - 1),
    ).toBeLessThanOrEqual(0.2);
  });
  expect(Math.min(...waits)).toBeGreaterThanOrEqual(30 * SECOND_MS);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30 * MINUTE_MS);
  expect(Math.min(...waits.slice(6))).toBeGreaterThanOrEqual(24 * MINUTE_MS);
  expect(new Set(waits).size).toBeGreaterThan(20);
  expect(await state()).toBe("pending");

  heal();
  await wait(30 * MINUTE_MS);
  expect([await state(), phone.schedule]).toEqual(["synced", null]);
});

test.each(["reconnect", "open", "retry"])(
  "%s, 1 min into a 30 min wait, sends at once",
  async (trigger) => {
    const { phone, queue, clock, wait, heal, state } =
      await rideSavedDuringOutage();
    await wait(DAY_MS);
    await wait(phone.schedule.nextTryAt - clock.now + MINUTE_MS);
    heal();
    await queue.sync(trigger);
    expect(await state()).toBe("synced");
  },
);

test("a connection whose first request fails is tried again within the minute", async () => {
  const { queue, wait, heal, state } = await rideSavedDuringOutage();
  await wait(DAY_MS);
  await queue.sync("reconnect");
  heal();
  await wait(MINUTE_MS);
  expect(await state()).toBe("synced");
});

test("saving more during an outage does not put off the next try", async () => {
  const { phone, wait } = await rideSavedDuringOutage();
  await wait(SECOND_MS);
  const { nextTryAt } = phone.schedule;
  for (let count = 0; count < 5; count++) {
    await phone.save();
    await wait(SECOND_MS);
  }
  expect(phone.schedule.nextTryAt).toBeLessThanOrEqual(nextTryAt);
});

test("Retry-After is honoured, by the timer and by saves", async () => {
  const { phone, wait, uploadTimes } = await rideSavedDuringOutage({
    ...errorResponse(429, "rate_limited"),
    retryAfter: "600",
  });
  await wait(MINUTE_MS);
  await phone.save();
  await wait(9 * MINUTE_MS - SECOND_MS);
  expect(phone.requests).toHaveLength(1);
  await wait(SECOND_MS);
  expect(uploadTimes()).toHaveLength(2);
});

test("the backoff survives a restart", async () => {
  const { phone, queue, clock, wait } = await rideSavedDuringOutage();
  await wait(DAY_MS);
  queue.stop();
  await wait(DAY_MS);
  await phone
    .startQueue(JSON.parse(JSON.stringify(phone.schedule)))
    .sync("open");
  expect(phone.schedule.nextTryAt - clock.now).toBeGreaterThanOrEqual(
    24 * MINUTE_MS,
  );
});

test.each([
  undefined,
  "{{{",
  { tries: -4, nextTryAt: "never" },
  { tries: 1, nextTryAt: 9e15, lastError: "", serverAskedToWait: true },
])(
  "with a saved schedule of %j every unsent ride still goes",
  async (saved) => {
    const { phone, queue, wait, heal, state } = await rideSavedDuringOutage();
    await wait(MINUTE_MS);
    queue.stop();
    heal();
    await phone.startQueue(saved).sync("background");
    expect(await state()).toBe("synced");
  },
);

test("a stopped queue sends nothing more", async () => {
  const { phone, queue, wait, uploadTimes } = await rideSavedDuringOutage();
  await wait(0);
  queue.stop();
  await phone.save();
  await wait(DAY_MS);
  expect(uploadTimes()).toHaveLength(1);
});

test("a ride saved during the pass that ends a Retry-After wait is not forgotten", async () => {
  const { phone, queue, server, wait } = await rideSavedDuringOutage({
    ...errorResponse(429, "rate_limited"),
    retryAfter: "600",
  });
  await wait(0);
  let saved;
  phone.carry = async (request) => {
    saved ??= await phone.save();
    return server.transport(request);
  };
  await queue.sync("open");
  expect((await phone.ride(saved)).syncState).toBe("synced");
});

test.each([403, 404, 405])(
  "a ride that a Wi-Fi login page refuses with %i still goes by itself",
  async (status) => {
    const { newPhone, server, wait } = syncWorld();
    const phone = await newPhone();
    phone.carry = async () => ({ status, body: Buffer.from("<html>") });
    const id = await phone.save();
    await phone.startQueue().sync("open");
    expect((await phone.ride(id)).syncState).toBe("failed");

    phone.carry = server.transport;
    await wait(MINUTE_MS);
    expect((await phone.ride(id)).syncState).toBe("synced");
  },
);
