import { ApiClient, fixedToken, httpTransport } from "@ride-tracker/core/api";
import { syncOnce } from "@ride-tracker/core/sync";
import { bundleProgram, runToEnd } from "@ride-tracker/core/testing/programs";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { inTemporaryFolder } from "@ride-tracker/tools/temporaryFolder";
import { expect, onTestFinished, test } from "vitest";
import { openMemoryDatabase } from "../src";
import { COPIED_TABLES, copyDatabase } from "../src/database/copy";
import { backendForTests, dumpDatabase } from "./support/backend";
import { createServerDatabase, serverUrl } from "./support/database";
import { startServer } from "./support/serverProcess";

const backend = backendForTests();

test("every table is copied, row for row, but for the address index", async () => {
  const [rider, store] = [await backend.signIn(), await openTestStore()];
  await saveRide(store, { seconds: 20_000, notes: 'A "note" \\ with ünïcode' });
  await syncOnce(store, rider.api);
  const target = await openMemoryDatabase();
  onTestFinished(() => target.destroy());
  await copyDatabase(backend.db, target);
  const [from, to] = [
    await dumpDatabase(backend.db),
    await dumpDatabase(target),
  ];
  for (const table of [
    "users",
    "sessions",
    "records",
    "ride_files",
    "upload_parts",
  ])
    expect(to[table].length).toBe(from[table].length);
  expect(to.ride_files).toEqual(from.ride_files);
  expect(
    Object.keys(from)
      .filter((table) => !COPIED_TABLES.includes(table))
      .sort(),
  ).toEqual(["indexed_region", "migrations", "place_words", "places"]);
  await expect(copyDatabase(backend.db, target)).rejects.toThrow(
    "It must be empty.",
  );
});

test.skipIf(!serverUrl)(
  "after move-database, phones and links notice nothing",
  () =>
    inTemporaryFolder(async (DATA_DIR) => {
      const { url: DATABASE_URL, drop } = await createServerDatabase();
      onTestFinished(drop);
      const move = async () =>
        runToEnd(
          process.execPath,
          [await bundleProgram("move-database"), DATABASE_URL],
          { env: { DATA_DIR } },
        );
      const before = await startServer({ DATA_DIR });
      const { accessToken } = await before.signIn("rider@example.org");
      const store = await openTestStore();
      const id = await saveRide(store, { seconds: 1000, isPublic: true });
      await syncOnce(
        store,
        new ApiClient(httpTransport(before.url), fixedToken(accessToken)),
      );
      const page = await (await fetch(`${before.url}/r/${id}`)).json();
      expect((await move()).stderr).toMatch(/Another process is using/);
      await before.stop("SIGTERM");
      expect((await move()).status).toBe(0);

      const after = await startServer({ DATA_DIR, DATABASE_URL });
      const paths = [];
      const transport = httpTransport(after.url);
      await syncOnce(
        store,
        new ApiClient(
          (request) => (paths.push(request.path), transport(request)),
          fixedToken(accessToken),
        ),
      );
      expect([
        paths,
        await (await fetch(`${after.url}/r/${id}`)).json(),
      ]).toEqual([["/sync"], page]);
    }),
);
