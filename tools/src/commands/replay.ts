import { lockFile } from "@ride-tracker/backend/system";
import {
  measureFile,
  nameOfImport,
  parseRideFile,
  RideFileError,
  unpacked,
} from "@ride-tracker/core/files";
import { Recorder } from "@ride-tracker/core/recorder";
import { Command } from "commander";
import { createHash } from "node:crypto";
import { basename, join } from "node:path";
import { positiveNumber, printJson } from "../program";
import { replayRide, type Recording } from "../replay/replayRide";
import { readRideFileAt, warnIfCutOff } from "../rideFile";
import { storedRideReport } from "../rideReport";
import { dataOption, withStoreIn } from "./dataOption";

interface ReplayOptions {
  data: string;
  rate?: number;
  resume?: true;
}

async function readRecording(path: string): Promise<Recording> {
  const bytes = await readRideFileAt(path);
  const file = await parseRideFile(unpacked(bytes));
  if (!(await measureFile(file))) throw new RideFileError("noTimes");
  warnIfCutOff(file);
  return {
    name: nameOfImport(file, basename(path)),
    fingerprint: createHash("sha256").update(bytes).digest("hex"),
    points: file.points,
  };
}

async function replay(path: string, options: ReplayOptions): Promise<void> {
  const { data } = options;
  const recording = await readRecording(path);
  await withStoreIn(data, async (store) => {
    // Two recorders would write over each other's unfinished ride.
    const unlock = lockFile(
      join(data, "recorder.lock"),
      `Another replay is recording into ${data}.`,
    );
    try {
      const recorder = await Recorder.open(store);
      recorder.subscribe((event) => {
        if (event === "committed")
          console.error(`committed ${recorder.ride()?.pointCount}`);
      });
      printJson(
        storedRideReport(await replayRide(recorder, recording, options)),
      );
    } finally {
      unlock();
    }
  });
}

export const replayCommand = new Command("replay")
  .description("record a file's points as fixes, save the ride and print it")
  .argument("<file>", "a GPX or FIT file")
  .addOption(dataOption())
  .option("--rate <n>", "times real time (default: at once)", positiveNumber)
  .option("--resume", "continue an interrupted ride")
  .action(replay);
