import {
  buildApp,
  injectTransport,
  openDatabase,
  readConfig,
  signInAs,
} from "@ride-tracker/backend";
import { ApiClient, fixedToken } from "@ride-tracker/core/api";
import { exportAll } from "@ride-tracker/core/archive";
import { syncOnce } from "@ride-tracker/core/sync";
import { Command } from "commander";
import { appendFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { packFolder } from "./formatFixtures/archive";
import { contentsOf } from "./formatFixtures/contents";
import {
  RIDE_SECONDS,
  addEveryKind,
  recordRide,
  startRide,
} from "./formatFixtures/rider";
import { openStoreIn } from "./nodeStore";
import { runProgram } from "./program";
import { makeTemporaryFolder } from "./temporaryFolder";

/** Leaves a phone store, its export and an embedded server database in `folder`, and says what they hold. */
async function writeStoredData(folder: string): Promise<object> {
  const config = readConfig({
    DATA_DIR: join(folder, "server"),
    PUBLIC_URL: "https://rides.example.org",
  });
  const db = await openDatabase(config);
  const app = await buildApp({ config, db });
  const store = await openStoreIn(join(folder, "phone"));
  const { accessToken, refreshToken } = await signInAs(
    app.context,
    "rider@example.org",
  );
  const api = new ApiClient(injectTransport(app), fixedToken(accessToken));

  const publicRideId = await addEveryKind(store);
  await syncOnce(store, api);
  await api.send({
    method: "PUT",
    path: "/account/handle",
    json: { handle: "test-rider" },
  });
  const publicRide = (await app.inject(`/r/${publicRideId}`)).json();
  const synced = await contentsOf(store);

  await store.write((writer) =>
    writer.update("ride", publicRideId, { notes: "Not sent yet" }),
  );
  await recordRide(store, 2, "Not sent yet");
  await startRide(store, 1, RIDE_SECONDS / 2);
  const phone = await contentsOf(store);
  await exportAll(store, {
    write: (bytes) => appendFileSync(join(folder, "export.zip"), bytes),
  });

  await store.close();
  await app.close();
  await db.destroy();
  return { writtenAt: Date.now(), refreshToken, publicRide, synced, phone };
}

await runProgram(
  new Command("fixtures")
    .description("write the stored data that every later release must open")
    .argument("<dir>", "a new folder, named after the release")
    .action(async (output: string) => {
      mkdirSync(output);
      const { path: folder, remove } = makeTemporaryFolder();
      const expected = await writeStoredData(folder);
      writeFileSync(join(output, "data.tar.br"), packFolder(folder));
      writeFileSync(join(output, "expected.json"), JSON.stringify(expected));
      remove();
    }),
);
