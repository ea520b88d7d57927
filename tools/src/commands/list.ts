import { toInstant } from "@ride-tracker/core/contract";
import { Recorder, type LiveRide } from "@ride-tracker/core/recorder";
import type { Store } from "@ride-tracker/core/store";
import { Command } from "commander";
import { existsSync, readdirSync } from "node:fs";
import { printJson } from "../program";
import { storedRideReport } from "../rideReport";
import { dataOption, withStoreIn } from "./dataOption";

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

async function listRides(store: Store): Promise<object[]> {
  // In this order, a ride that another process saves meanwhile is not missed.
  const unfinished = (await Recorder.open(store)).ride();
  const saved = await store.list("ride");
  const reports = saved
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
    .map(storedRideReport);
  return unfinished && !saved.some(({ id }) => id === unfinished.id)
    ? [...reports, unfinishedReport(unfinished)]
    : reports;
}

export const listCommand = new Command("list")
  .description("print a store's rides, oldest first, then the unfinished one")
  .addOption(dataOption())
  .action(async ({ data }: { data: string }) => {
    const exists =
      existsSync(data) &&
      readdirSync(data).some((name) => name.endsWith(".db"));
    printJson(exists ? await withStoreIn(data, listRides) : []);
  });
