import { InMemoryRepository } from "@ride-tracker/core/in-memory-api";
import fc from "fast-check";
import { anyScenario } from "./steps";
import { World, type ServerStorage } from "./world";

export async function inMemoryStorage(
  repository = new InMemoryRepository(),
): Promise<ServerStorage> {
  return {
    repository,
    userId: "rider",
    backUp: async () => repository.backUp(),
  };
}

/** Throws with the smallest failing scenario and the seed that replays it. */
export function runSyncCampaign(
  runs: number,
  seed: number,
  newStorage: () => Promise<ServerStorage>,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(anyScenario, async (scenario) =>
      new World(scenario, await newStorage()).run(),
    ),
    { numRuns: runs, seed, includeErrorInReport: true },
  );
}
