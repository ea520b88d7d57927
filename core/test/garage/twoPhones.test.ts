import { expect, test } from "vitest";
import {
  addBike,
  addComponent,
  claimReminders,
  loadGarage,
  replaceComponent,
} from "../../src/garage";
import { CHAIN, ROAD_BIKE, saveBikeRide } from "../support/garage";
import { syncWorld } from "../support/syncing";

const bikeOn = async (phone) =>
  (await phone.store.database.read(loadGarage))[0];
const replaceChainOn = async (phone) =>
  replaceComponent(phone.store, (await bikeOn(phone)).parts[0].id, "");

async function phonesSharingAChain() {
  const world = syncWorld();
  const [a, b] = [await world.newPhone(), await world.newPhone()];
  const bikeId = await addBike(a.store, ROAD_BIKE);
  await addComponent(a.store, bikeId, { ...CHAIN, kmAtInstall: 2700 });
  await world.syncAll(a, b);
  await world.wait(60_000);
  return { ...world, a, b, bikeId };
}

test.each([1, 2])(
  "%i offline replacements on one phone and one on another leave one chain",
  async (times) => {
    const { a, b, syncAll, wait } = await phonesSharingAChain();
    for (const phone of [...Array(times).fill(a), b]) {
      await replaceChainOn(phone);
      await wait(60_000);
    }
    await syncAll(a, b);
    const bike = await bikeOn(a);
    expect(bike.parts).toMatchObject([{ kind: "chain", kmSinceService: 0 }]);
    expect(bike.history).toHaveLength(times);
    expect(await bikeOn(b)).toEqual(bike);
  },
);

test("a reminder sent on one phone is not sent again on the other", async () => {
  const { a, b, bikeId, syncAll } = await phonesSharingAChain();
  await saveBikeRide(a.store, bikeId, 10);
  expect(await claimReminders(a.store)).toHaveLength(1);
  await syncAll(a, b);
  expect((await bikeOn(b)).parts).toMatchObject([{ kmSinceService: 2710 }]);
  expect(await claimReminders(b.store)).toEqual([]);
});
