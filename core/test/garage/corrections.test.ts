import { expect, test } from "vitest";
import { toInstant } from "../../src/contract";
import {
  addBike,
  addComponent,
  loadGarage,
  logService,
  removeEntry,
  replaceComponent,
  wearOf,
} from "../../src/garage";
import { toStored } from "../../src/units";
import { CHAIN, ROAD_BIKE, saveBikeRide } from "../support/garage";
import { syncWorld } from "../support/syncing";

const bikeOn = async ({ store }) => (await store.query(loadGarage))[0];

/** A chain fitted 30 days ago, and rides of 100 km 20 and 2 days ago. */
async function riddenChain() {
  const world = syncWorld();
  const [a, b] = [await world.newPhone(), await world.newPhone()];
  const daysAgo = (days) => a.store.environment.now() - days * 86_400_000;
  const bikeId = await addBike(a.store, ROAD_BIKE);
  const chainId = await addComponent(a.store, bikeId, {
    ...CHAIN,
    installedAt: toInstant(daysAgo(30)),
  });
  for (const days of [40, 20, 2])
    await saveBikeRide(a.store, bikeId, 100, daysAgo(days));
  return { ...world, a, b, chainId, lastWeek: toInstant(daysAgo(7)) };
}

test("a service logged a week late counts from its day, until it is removed", async () => {
  const { a, chainId, lastWeek } = await riddenChain();
  await logService(a.store, chainId, "", lastWeek);
  const { parts, history } = await bikeOn(a);
  expect(parts).toMatchObject([{ kmSinceService: 100 }]);
  expect(history).toMatchObject([{ date: lastWeek }]);
  await removeEntry(a.store, history[0].id);
  expect(await bikeOn(a)).toMatchObject({
    parts: [{ kmSinceService: 200 }],
    history: [],
  });
});

test("an undone replacement puts the old part back, which any phone can replace again", async () => {
  const { a, b, chainId, lastWeek, syncAll, wait } = await riddenChain();
  for (const [replacer, undoer] of [
    [a, b],
    [a, a],
    [b, a],
  ]) {
    await syncAll(a, b);
    await wait(60_000);
    await replaceComponent(replacer.store, chainId, "", lastWeek);
    await syncAll(a, b);
    const { parts, history } = await bikeOn(undoer);
    expect(parts).toMatchObject([{ kmSinceService: 100 }]);
    await removeEntry(undoer.store, history[0].id);
    await syncAll(a, b);
    expect(await bikeOn(replacer)).toMatchObject({
      parts: [{ id: chainId, kmSinceService: 200 }],
      history: [],
    });
  }
});

test("a replacement whose part was replaced in turn stays", async () => {
  const { a, chainId, lastWeek } = await riddenChain();
  await replaceComponent(a.store, chainId, "", lastWeek);
  await replaceComponent(a.store, (await bikeOn(a)).parts[0].id, "");
  const before = await bikeOn(a);
  await removeEntry(a.store, before.history[1].id);
  expect(await bikeOn(a)).toEqual(before);
});

test.each([
  [1799, "ok"],
  [1800, "dueSoon"],
  [1999, "dueSoon"],
  [2000, "overdue"],
])("a part at %i of 2,000 miles is %s", (miles, wear) => {
  const km = (value) => toStored(value, "km", "imperial");
  expect(wearOf(km(miles), Math.round(km(2000)), "imperial")).toBe(wear);
});
