import { RideFileError } from "@ride-tracker/core/files";
import type { Recorder } from "@ride-tracker/core/recorder";
import {
  readSetting,
  writeSetting,
  type Stored,
} from "@ride-tracker/core/store";
import type { TrackPoint } from "@ride-tracker/core/track";
import { feedPoints, type FeedOptions } from "./feed";

const LAST_REPLAY = "lastReplay";

/** Written before the ride starts, so that a resume knows it even once it is saved. */
interface LastReplay {
  fingerprint: string;
  rideId: string;
}

export interface Recording {
  name: string;
  /** Tells this input from any other. */
  fingerprint: string;
  points: readonly TrackPoint[];
}

async function chooseRideId(
  recorder: Recorder,
  fingerprint: string,
  resume: boolean,
): Promise<string> {
  const { database, environment } = recorder.store;
  const last = await database.read((sql) =>
    readSetting<LastReplay>(sql, LAST_REPLAY),
  );
  const unfinished = recorder.ride();
  if (
    resume &&
    last?.fingerprint === fingerprint &&
    (!unfinished || unfinished.id === last.rideId)
  )
    return last.rideId;
  if (unfinished) {
    throw new Error(
      resume
        ? "The store's unfinished ride came from another file."
        : "The store has an unfinished ride; continue it with --resume.",
    );
  }
  const next: LastReplay = { fingerprint, rideId: environment.newId() };
  await database.transaction((sql) => writeSetting(sql, LAST_REPLAY, next));
  return next.rideId;
}

/** Records and saves the ride. With `resume`, only what an earlier run of it left undone. */
export async function replayRide(
  recorder: Recorder,
  { name, fingerprint, points }: Recording,
  options: FeedOptions & { resume?: boolean } = {},
): Promise<Stored<"ride">> {
  const { store } = recorder;
  const id = await chooseRideId(recorder, fingerprint, options.resume ?? false);
  if (!(await store.get("ride", id))) {
    await recorder.start({
      id,
      at: Math.min(...points.slice(0, 2).map(({ t }) => t)),
    });
    await feedPoints(recorder, points, options);
    if (!recorder.ride()?.canSave) {
      await recorder.discard();
      throw new RideFileError("noTimes");
    }
    await recorder.save({ name });
  }
  const saved = await store.get("ride", id);
  if (!saved)
    throw new Error("That ride was replayed before, and has been deleted.");
  return saved;
}
