import { PROFILE_ID, toInstant } from "@ride-tracker/core/contract";
import { addBike, addComponent, logService } from "@ride-tracker/core/garage";
import { Recorder, sampleFix } from "@ride-tracker/core/recorder";
import { routeFromPoints } from "@ride-tracker/core/routes";
import { decodeTrack } from "@ride-tracker/core/track";
import { readRideFile, type Store } from "@ride-tracker/core/store";

export const RIDE_SECONDS = 600;

/** Delivers the sample ride's fixes for the seconds from `from` up to `to`. */
export async function rideOn(
  recorder: Recorder,
  from: number,
  to: number,
): Promise<void> {
  const startedAt = recorder.ride()?.startedAt ?? 0;
  for (let second = from; second < to; second++) {
    const fix = sampleFix(startedAt, second + 1);
    await recorder.receive([fix], fix.t);
  }
  await recorder.commit();
}

export async function startRide(
  store: Store,
  daysAgo: number,
  seconds: number,
  bikeId?: string,
): Promise<Recorder> {
  const recorder = await Recorder.open(store);
  await recorder.start({
    bikeId,
    at: store.environment.now() - daysAgo * 24 * 3_600_000,
  });
  await rideOn(recorder, 0, seconds);
  return recorder;
}

export async function recordRide(
  store: Store,
  daysAgo: number,
  name: string,
  bikeId?: string,
): Promise<string> {
  return (await startRide(store, daysAgo, RIDE_SECONDS, bikeId)).save({ name });
}

/** One record of every kind, and a deleted ride. Returns the id of the ride that is public. */
export async function addEveryKind(store: Store): Promise<string> {
  const { newId, now } = store.environment;
  const bikeId = await addBike(store, {
    name: "Tourer",
    type: "gravel",
    startKm: 120,
  });
  const chainId = await addComponent(store, bikeId, {
    kind: "chain",
    label: "Chain",
    kmAtInstall: 2700,
    serviceIntervalKm: 3000,
  });
  await logService(store, chainId, "Waxed");
  const deletedId = await recordRide(store, 5, "Deleted");
  const rideId = await recordRide(store, 4, "Café à l’aube", bikeId);
  await store.write(async (writer) => {
    const track = await readRideFile(writer.sql, rideId, "track");
    const route =
      track &&
      routeFromPoints(decodeTrack(track), { name: "Loop", ascentM: 28 });
    if (route) await writer.create("route", newId(), route);
    await writer.remove("ride", deletedId);
    await writer.update("ride", rideId, {
      notes: "Попутный ветер 🚲",
      favorite: true,
      isPublic: true,
    });
    await writer.create("profile", PROFILE_ID, {
      displayName: "Test Rider",
      birthYear: 1987,
      weightKg: 72.5,
      maxHrOverride: 185,
      goalOverrideKm: null,
      units: "metric",
      language: "de",
      isPublic: true,
    });
    await writer.create("sensor", newId(), {
      kind: "speed_cadence",
      name: "Hub",
      wheelCircMm: 2105,
    });
    await writer.create("goal", "2026-12-28", {
      weekStart: "2026-12-28",
      targetKm: 30,
    });
    await writer.create("achievement", "first_ride", {
      code: "first_ride",
      earnedAt: toInstant(now()),
    });
  });
  return rideId;
}
