import { Recorder, sampleFix } from "../../src/recorder";
import { readRideFile } from "../../src/store";
import { decodeTrack } from "../../src/track";
import { placeAt } from "./plane";
import { everySecond } from "./rides";
import { openTestStore } from "./stores";

export const START = Date.UTC(2026, 5, 6, 8);

/** One fix a second, due east. Each stretch is `[seconds, km/h]`. */
export function ridden(stretches, extra = () => ({})) {
  const legs = stretches.map(([sec, kmh]) => ({ sec, kmh }));
  return everySecond(legs).map(({ meters, speedMs }, second) => ({
    t: START + second * 1000,
    ...placeAt([meters, 0]),
    altM: 500,
    speedMs,
    accuracyM: 8,
    ...extra(second),
  }));
}

export const shifted = (fixes, ms) =>
  fixes.map((fix) => ({ ...fix, t: fix.t + ms }));

function inBatches(fixes, size) {
  return Array.from({ length: Math.ceil(fixes.length / size) }, (_, index) =>
    fixes.slice(index * size, (index + 1) * size),
  );
}

export async function startedRecorder({ store, attachments, at = START } = {}) {
  const recorder = await Recorder.open(
    store ?? (await openTestStore()),
    attachments,
  );
  await recorder.start({ at });
  return recorder;
}

/** Delivers each batch as its last fix is taken, by a phone clock `skewMs` ahead of the fixes'. */
export async function feed(recorder, fixes, { size = 1, skewMs = 0 } = {}) {
  for (const batch of inBatches(fixes, size))
    await recorder.receive(batch, batch.at(-1).t + skewMs);
}

/** Saves the ride. Returns its figures and its stored points. */
export async function saved(recorder) {
  const { store } = recorder;
  const id = await recorder.save({ name: "Ride" });
  const { id: _, updatedAt, ...ride } = await store.get("ride", id);
  const track = await store.database.read((sql) =>
    readRideFile(sql, id, "track"),
  );
  return { ...ride, points: decodeTrack(track) };
}

export async function recorded(fixes, options) {
  const recorder = await startedRecorder();
  await feed(recorder, fixes, options);
  return saved(recorder);
}

export const sample = (seconds) =>
  Array.from({ length: seconds }, (_, second) => sampleFix(START, second));

/** What a new process would find: only what was committed. */
export const afterKill = (recorder, attachments) =>
  Recorder.open(recorder.store, attachments);

/** The seconds of the ride at which an outline starts a new line. */
export const breaksAtSec = (outline) =>
  outline
    .filter(({ line }, index) => index > 0 && line !== outline[index - 1].line)
    .map(({ t }) => (t - START) / 1000);
