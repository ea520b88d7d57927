import {
  temporaryDir,
  temporaryFile,
} from "@ride-tracker/core/testing/folders";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createServerDatabase, runSql, serverUrl } from "./support/database";
import { spawnServer, startServer } from "./support/serverProcess";

const accountStatus = async (server, { accessToken }) =>
  (
    await fetch(`${server.url}/account`, {
      headers: { authorization: `Bearer ${accessToken}` },
    })
  ).status;

test("without SMTP it refuses to listen beyond loopback", async () => {
  const server = await spawnServer({
    HOST: "192.0.2.1",
    DATA_DIR: temporaryDir(),
  });
  expect(await server.exited).toBe(1);
  expect(server.output.stderr).toMatch(
    /^Listening on 192.0.2.1 needs SMTP_URL[^\n]*\n$/,
  );
});

test.each([
  [
    "is a file",
    () => temporaryFile("data"),
    /data cannot be used: not a directory\.\n$/,
  ],
  [
    "holds a damaged database",
    () => {
      const dir = temporaryDir();
      mkdirSync(join(dir, "database"));
      writeFileSync(join(dir, "database/PG_VERSION"), "?");
      return dir;
    },
    /database is damaged.*backup\.\n$/,
  ],
])("a DATA_DIR that %s is named", async (_, dataDir, complaint) => {
  const server = await spawnServer({ DATA_DIR: dataDir() });
  expect(await server.exited).toBe(1);
  expect(server.output.stderr).toMatch(complaint);
});

test.skipIf(serverUrl)(
  "the embedded database has one process at a time and outlives a kill",
  async () => {
    const DATA_DIR = temporaryDir();
    const first = await startServer({ DATA_DIR });
    const second = await spawnServer({ DATA_DIR });
    expect(await second.exited).toBe(1);
    expect(second.output.stderr).toContain(
      "Another process is using the database",
    );

    const session = await first.signIn("rider@example.org");
    await first.stop("SIGKILL");
    const restarted = await startServer({ DATA_DIR });
    expect(await accountStatus(restarted, session)).toBe(200);
  },
);

test.runIf(serverUrl)(
  "two processes started at once on one PostgreSQL serve the same riders",
  async () => {
    const database = await createServerDatabase();
    onTestFinished(database.drop);
    const start = () =>
      startServer({ DATABASE_URL: database.url, DATA_DIR: temporaryDir() });
    const [one, two] = await Promise.all([start(), start()]);

    const email = "rider@example.org";
    const session = await (
      await two.post("/auth/verify", {
        email,
        code: await one.askForCode(email),
      })
    ).json();
    expect(await accountStatus(one, session)).toBe(200);

    await runSql(
      database.url,
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()",
    );
    await expect
      .poll(() => accountStatus(two, session), { timeout: 10_000 })
      .toBe(200);
  },
);
