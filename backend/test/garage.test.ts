import {
  addBike,
  addComponent,
  loadGarage,
  logService,
  replaceComponent,
} from "@ride-tracker/core/garage";
import { syncOnce } from "@ride-tracker/core/sync";
import {
  CHAIN,
  ROAD_BIKE,
  saveBikeRide,
} from "@ride-tracker/core/testing/garage";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { expect, test } from "vitest";
import { backendForTests } from "./support/backend";

const backend = backendForTests();

test("the server lists the same garage figures as the phone", async () => {
  const rider = await backend.signIn();
  const store = await openTestStore({ now: () => backend.clock.now });
  const listed = async (path) =>
    (await rider.request("GET", path)).json().records;
  const bikeId = await addBike(store, ROAD_BIKE);
  const ride = async (km, bike = bikeId) => {
    const id = await saveBikeRide(store, bike, km);
    backend.clock.now += 1000;
    return id;
  };

  await ride(40);
  const oldChain = await addComponent(store, bikeId, {
    ...CHAIN,
    kmAtInstall: 2700,
  });
  await ride(10.0005);
  await logService(store, oldChain, "");
  await ride(20);
  await replaceComponent(store, oldChain, "");
  await ride(5);
  await ride(99, null);
  const mistake = await ride(300);
  await syncOnce(store, rider.api);
  expect(await listed("/bikes")).toMatchObject([{ totalKm: 475.001 }]);
  await store.write((writer) => writer.remove("ride", mistake));
  await syncOnce(store, rider.api);

  const [bike] = await store.database.read(loadGarage);
  expect(bike.totalKm).toBe(175.001);
  expect(await listed("/bikes")).toMatchObject([{ totalKm: bike.totalKm }]);
  expect(bike.history[0].part).toMatchObject({
    status: "retired",
    totalKm: 2730.001,
    lastServiceKm: 2710.001,
  });
  const components = await listed("/components");
  for (const { syncState, refusal, ...part } of [
    bike.parts[0],
    bike.history[0].part,
  ])
    expect(components).toContainEqual(expect.objectContaining(part));
  const events = await listed("/maintenance");
  for (const { id, bikeKm } of bike.history)
    expect(events).toContainEqual(expect.objectContaining({ id, bikeKm }));
});
