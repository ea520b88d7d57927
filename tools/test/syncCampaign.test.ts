import { backendForTests } from "@ride-tracker/backend/testing/backend";
import { InMemoryRepository } from "@ride-tracker/core/in-memory-api";
import { expect, test } from "vitest";
import { inMemoryStorage, runSyncCampaign } from "../src/syncCampaign/campaign";
import { postgresStorage } from "../src/syncCampaign/postgresStorage";

const backend = backendForTests();

test("three phones end up the same, with the server's records in memory", async () => {
  await expect(
    runSyncCampaign(300, 1, inMemoryStorage),
  ).resolves.toBeUndefined();
});

test("three phones end up the same, with the server's records in the database", async () => {
  await expect(
    runSyncCampaign(20, 2, () => postgresStorage(backend.context)),
  ).resolves.toBeUndefined();
});

const findingOnly = (change) =>
  class extends InMemoryRepository {
    transaction(userId, work) {
      return super.transaction(userId, (real) =>
        work({
          ...real,
          find: async (...args) => change(await real.find(...args)),
        }),
      );
    }
  };

test.each([
  [
    "forgets deletions",
    findingOnly((held) => held.filter(({ record }) => !record.deleted)),
  ],
  [
    "forgets which edits it has judged",
    findingOnly((held) => held.map((each) => ({ ...each, mergedEdits: {} }))),
  ],
  [
    "hides a restore",
    class extends InMemoryRepository {
      async log(...args) {
        return { ...(await super.log(...args)), known: true };
      }
    },
  ],
])(
  "the campaign catches a server that %s, and shrinks the scenario",
  async (_name, Faulty) => {
    await expect(
      runSyncCampaign(3000, 1, () => inMemoryStorage(new Faulty())),
    ).rejects.toThrow(/seed: 1.*Shrunk \d+/s);
  },
);
