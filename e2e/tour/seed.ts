import { gridPoint } from "@ride-tracker/backend/testing/gridRegion";
import { addBike, addComponent, logService } from "@ride-tracker/core/garage";
import { toPosition } from "@ride-tracker/core/geo";
import { routeFromPoints } from "@ride-tracker/core/routes";
import { CHAIN, ROAD_BIKE } from "@ride-tracker/core/testing/garage";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import { fixesThrough } from "../support/recording";

const DAY_MS = 24 * 3_600_000;

export const onGrid = (way) => fixesThrough(way, toPosition(gridPoint(8, 10)));

/** Long figures and one of everything, since those are what break a layout. */
export async function seedAccount(store) {
  const create = (kind, values) =>
    store.write((writer) =>
      writer.create(kind, store.environment.newId(), values),
    );
  const bikeId = await addBike(store, { ...ROAD_BIKE, startKm: 16_240 });
  await addComponent(store, bikeId, { ...CHAIN, kmAtInstall: 3120 });
  const part = (kind, label, kmAtInstall, serviceIntervalKm) =>
    addComponent(store, bikeId, {
      kind,
      label,
      kmAtInstall,
      serviceIntervalKm,
    });
  await part("tire_rear", "Rear tire", 4600, 5000);
  await logService(
    store,
    await part("brake_pads", "Pads", 900, 2000),
    "Cleaned",
  );
  await create("sensor", {
    kind: "speed_cadence",
    name: "Hub 42",
    wheelCircMm: 2105,
  });
  await create(
    "route",
    routeFromPoints(onGrid("0,0 800,0 800,800"), {
      name: "To the mill",
      ascentM: 24,
    }),
  );

  const at = new Date(Date.now() - 8 * DAY_MS).toISOString();
  await saveTrips(store, [
    {
      name: "Over the pass and back",
      startedAt: at,
      endedAt: at,
      distanceM: 304_500,
      movingSec: 45_000,
      ascentM: 3840,
      favorite: true,
      isPublic: true,
    },
  ]);
  await saveTrips(
    store,
    [{ name: "Hill loop", bikeId, kcal: 1240, avgPowerW: 182, isPublic: true }],
    rollingTrack(900, Date.now() - 3_600_000),
  );
}
