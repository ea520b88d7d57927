import { PROFILE_ID } from "@ride-tracker/core/contract";
import { syncOnce } from "@ride-tracker/core/sync";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { rollingTrack, saveTrips } from "@ride-tracker/core/testing/trips";
import sharp from "sharp";
import type { TestBackend } from "./backend";

export const TRACK = rollingTrack(900);

/** An account with a profile, and a phone that syncs after each change. */
export async function riderWithPhone(backend: TestBackend, profile = {}) {
  const rider = await backend.signIn();
  const store = await openTestStore({ now: () => backend.clock.now });
  const sync = () => syncOnce(store, rider.api);
  const write = (work) => store.write(work).then(sync);
  await write((writer) =>
    writer.create("profile", PROFILE_ID, {
      displayName: "Test rider",
      birthYear: 1987,
      weightKg: 72.5,
      maxHrOverride: null,
      goalOverrideKm: null,
      units: "metric",
      language: "en",
      isPublic: false,
      ...profile,
    }),
  );
  return {
    ...rider,
    store,
    sync,
    write,
    chooseHandle: (handle) =>
      rider.request("PUT", "/account/handle", { handle }),
    async saveRides(rides, track = TRACK) {
      const ids = await saveTrips(store, rides, track);
      await sync();
      return ids;
    },
  };
}

export const picture = (background = "teal", width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } });

export function formWith(bytes: Uint8Array | string) {
  const form = new FormData();
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "poster.jpg");
  return form;
}
