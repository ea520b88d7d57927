import { temporaryDir } from "@ride-tracker/backend/testing/database";
import { startServer } from "@ride-tracker/backend/testing/serverProcess";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { bundleProgram } from "../../scripts/bundle.js";
import { openStoreIn } from "../src/nodeStore";

const program = await bundleProgram("ride");
const ride = async (...words) =>
  JSON.parse(
    (await promisify(execFile)(process.execPath, [program, ...words])).stdout,
  );
const list = (data) => ride("list", "--data", data);
const sync = (data, { url }, token) =>
  ride("sync", "--data", data, "--api", url, "--token", token);

test("a synced ride survives kill -9 of the backend and appears on a second store", async () => {
  const [DATA_DIR, first, second] = [
    temporaryDir(),
    temporaryDir(),
    temporaryDir(),
  ];
  const store = await openStoreIn(first);
  const id = await saveRide(store, { seconds: 600 });
  await store.close();

  const server = await startServer({ DATA_DIR });
  const { accessToken } = await server.signIn("rider@example.org");
  await expect(sync(first, server, "not a token")).rejects.toMatchObject({
    code: 1,
    stderr: "The server does not accept this sign-in.\n",
  });
  expect(await list(first)).toMatchObject([{ id, syncState: "pending" }]);
  await sync(first, server, accessToken);
  await server.stop("SIGKILL");
  await expect(sync(second, server, accessToken)).rejects.toMatchObject({
    stderr: "The server could not be reached.\n",
  });

  await sync(second, await startServer({ DATA_DIR }), accessToken);
  expect(await list(second)).toMatchObject([
    { id, points: 600, syncState: "synced" },
  ]);
  expect(await list(second)).toEqual(await list(first));
});
