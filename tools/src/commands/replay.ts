import { NAME_MAX_LENGTH } from "@ride-tracker/core/contract";
import { parseRideFile, RideFileError } from "@ride-tracker/core/files";
import { Recorder } from "@ride-tracker/core/recorder";
import { Command } from "commander";
import { createHash } from "node:crypto";
import { parse } from "node:path";
import { openStoreIn } from "../nodeStore";
import { positiveNumber, printJson } from "../program";
import { replayRide, type Recording } from "../replay/replayRide";
import { readRideFileAt } from "../rideFile";
import { storedRideReport } from "../replay/storedRideReport";

async function readRecording(file: string): Promise<Recording> {
  const bytes = readRideFileAt(file);
  const { name, points, path, cutOff } = await parseRideFile(bytes);
  if (path.length < 2) throw new RideFileError(cutOff ? "damaged" : "noTrack");
  if (points.length < 2) throw new RideFileError("noTimes");
  return {
    name: (name?.trim() || parse(file).name).slice(0, NAME_MAX_LENGTH),
    fingerprint: createHash("sha256").update(bytes).digest("hex"),
    points,
  };
}

export const replayCommand = new Command("replay")
  .description("record a file's points as fixes, save the ride and print it")
  .argument("<file>", "a GPX or FIT file")
  .requiredOption("--data <dir>", "the store's directory")
  .option("--rate <n>", "times real time (default: at once)", positiveNumber)
  .option("--resume", "continue an interrupted ride")
  .action(
    async (
      file: string,
      options: { data: string; rate?: number; resume?: true },
    ) => {
      const recording = await readRecording(file);
      const store = await openStoreIn(options.data);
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
        await store.close();
      }
    },
  );
