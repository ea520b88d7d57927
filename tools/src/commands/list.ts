import { toInstant } from "@ride-tracker/core/contract";
import { Recorder, type LiveRide } from "@ride-tracker/core/recorder";
import { Command } from "commander";
import { existsSync } from "node:fs";
import { openStoreIn, storeFileIn } from "../nodeStore";
import { printJson } from "../program";
import { storedRideReport } from "../replay/storedRideReport";

function unfinishedReport({
  id,
  status,
  startedAt,
  bikeId,
  routeId,
  figures,
  pointCount,
}: LiveRide): object {
  return {
    id,
    bikeId,
    routeId,
    source: "recorded",
    startedAt: toInstant(startedAt),
    ...figures,
    state: status,
    syncState: "local",
    points: pointCount,
  };
}

async function listRides(directory: string): Promise<object[]> {
  const store = await openStoreIn(directory);
  try {
    const saved = await store.list("ride");
    const unfinished = (await Recorder.open(store)).ride();
    return [
      ...saved
        .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
        .map(storedRideReport),
      ...(unfinished ? [unfinishedReport(unfinished)] : []),
    ];
  } finally {
    await store.close();
  }
}

export const listCommand = new Command("list")
  .description("print a store's rides, oldest first, then the unfinished one")
  .requiredOption("--data <dir>", "the store's directory")
  .action(async ({ data }: { data: string }) => {
    printJson(existsSync(storeFileIn(data)) ? await listRides(data) : []);
  });
