import { ApiClient, httpTransport } from "@ride-tracker/core/api";
import { syncOnce } from "@ride-tracker/core/sync";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveTrips } from "@ride-tracker/core/testing/trips";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createServerDatabase, serverUrl } from "./support/database";
import { startServer } from "./support/serverProcess";

// The commands of docs/self-hosting.md.
const embedded = {
  create: async () => ({ DATA_DIR: temporaryDir() }),
  backUp: ({ DATA_DIR }, file) =>
    execFileSync("tar", ["-czf", file, "-C", DATA_DIR, "database"]),
  restore: ({ DATA_DIR }, file) =>
    execFileSync("tar", ["-xzf", file, "-C", DATA_DIR]),
};
const postgres = {
  async create() {
    const database = await createServerDatabase();
    onTestFinished(database.drop);
    return { DATA_DIR: temporaryDir(), DATABASE_URL: database.url };
  },
  backUp: ({ DATABASE_URL }, file) =>
    execFileSync("pg_dump", [
      "--format=custom",
      `--file=${file}`,
      DATABASE_URL,
    ]),
  restore: ({ DATABASE_URL }, file) =>
    execFileSync("pg_restore", [
      "--no-owner",
      "--single-transaction",
      `--dbname=${DATABASE_URL}`,
      file,
    ]),
};

test("after a restore the rider is still signed in, and the phone sends what the backup lacks", async () => {
  const database = serverUrl ? postgres : embedded;
  const [original, restored] = [
    await database.create(),
    await database.create(),
  ];
  const file = join(temporaryDir(), "backup");
  let server = await startServer(original);
  let tokens = await server.signIn("rider@example.org");
  const api = () =>
    new ApiClient(httpTransport(server.url), {
      // A stale access token, so that the refresh token rotates before every call.
      read: async () => ({ ...tokens, accessToken: "stale" }),
      write: async (renewed) => void (tokens = renewed),
      expire: async () => void (tokens = null),
    });
  const namesOnServer = async () => {
    const newPhone = await openTestStore();
    await syncOnce(newPhone, api());
    return (await newPhone.list("ride")).map(({ name }) => name).sort();
  };

  const phone = await openTestStore();
  await saveTrips(phone, [{ name: "Before" }]);
  await syncOnce(phone, api());
  expect(await server.stop("SIGTERM")).toBe(0);
  database.backUp(original, file);

  server = await startServer(original);
  await saveTrips(phone, [{ name: "Since" }]);
  await syncOnce(phone, api());
  await server.stop("SIGKILL");

  database.restore(restored, file);
  server = await startServer(restored);
  expect(await namesOnServer()).toEqual(["Before"]);
  await syncOnce(phone, api());
  expect(await namesOnServer()).toEqual(["Before", "Since"]);
});
