import { importedRide, prepareImport } from "@ride-tracker/core/files";
import { Command } from "commander";
import { basename } from "node:path";
import { printJson } from "../program";
import { readRideFileAt } from "../rideFile";
import { rideReport } from "../rideReport";

export const inspectCommand = new Command("inspect")
  .description("print the ride that importing a file gives")
  .argument("<file>", "a GPX or FIT file")
  .action(async (file: string) => {
    const prepared = await prepareImport(readRideFileAt(file), {
      fileName: basename(file),
    });
    const ride = importedRide(prepared);
    if (prepared.cutOff)
      console.error("File is cut off or damaged; this is the readable part.");
    printJson(rideReport({ ...ride, pointCount: prepared.points.length }));
  });
