import { importedRide, prepareImport } from "@ride-tracker/core/files";
import { Command } from "commander";
import { basename } from "node:path";
import { printJson } from "../program";
import { readRideFileAt, warnIfCutOff } from "../rideFile";
import { rideReport } from "../rideReport";

export const inspectCommand = new Command("inspect")
  .description("print the ride that importing a file gives")
  .argument("<file>", "a GPX or FIT file")
  .action(async (file: string) => {
    const prepared = await prepareImport(await readRideFileAt(file), {
      fileName: basename(file),
    });
    const ride = importedRide(prepared);
    warnIfCutOff(prepared);
    printJson(rideReport({ ...ride, pointCount: prepared.points.length }));
  });
