import { ApiClient, fixedToken, httpTransport } from "@ride-tracker/core/api";
import { syncOnce } from "@ride-tracker/core/sync";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { inTemporaryFolder } from "@ride-tracker/tools/temporaryFolder";
import { spawnSync } from "node:child_process";
import { expect, test, vi } from "vitest";
import { startServer } from "./support/serverProcess";

const prlimit = (...words) => spawnSync("prlimit", words).status === 0;

// The system then refuses every write past a file's first 100 kB, as a full disk refuses new blocks.
test.skipIf(!prlimit("--version"))(
  "an embedded database that cannot write says so, and recovers by itself",
  () =>
    inTemporaryFolder(async (DATA_DIR) => {
      const server = await startServer({ DATA_DIR });
      const limitFilesTo = (bytes) =>
        expect(prlimit(`--pid=${server.child.pid}`, `--fsize=${bytes}:`)).toBe(
          true,
        );
      const health = async () => (await fetch(`${server.url}/health`)).status;
      const { accessToken } = await server.signIn("rider@example.org");
      const api = new ApiClient(
        httpTransport(server.url),
        fixedToken(accessToken),
      );
      const store = await openTestStore();
      await saveRide(store);
      await syncOnce(store, api);

      limitFilesTo(100_000);
      const id = await saveRide(store);
      await expect(syncOnce(store, api)).rejects.toMatchObject({
        kind: "outage",
        status: 500,
      });
      expect([(await store.get("ride", id)).syncState, await health()]).toEqual(
        ["pending", 500],
      );
      expect(server.output.stderr).toMatch(/cannot write to its disk/);

      limitFilesTo("unlimited");
      await vi.waitFor(async () => expect(await health()).toBe(200), 60_000);
      await syncOnce(store, api);
      const other = await openTestStore();
      await syncOnce(other, api);
      expect(await other.list("ride")).toHaveLength(2);

      limitFilesTo(100_000);
      await saveRide(store);
      await expect(syncOnce(store, api)).rejects.toThrow();
      await server.stop("SIGTERM");
      expect(server.child.exitCode).toBe(0);
    }),
);
