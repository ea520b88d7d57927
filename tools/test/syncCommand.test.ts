import { startServer } from "@ride-tracker/backend/testing/serverProcess";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { expect, test } from "vitest";
import { openStoreIn } from "../src/nodeStore";
import { complaintOf, ride } from "./support/ride";

const list = (data) => ride("list", "--data", data);
const sync = (data, { url }, token, run = ride) =>
  run("sync", "--data", data, "--api", url, "--token", token);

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
  expect(await sync(first, server, "not a token", complaintOf)).toBe(
    "The server does not accept this sign-in.",
  );
  expect(await list(first)).toMatchObject([{ id, syncState: "pending" }]);
  await sync(first, server, accessToken);
  await server.stop("SIGKILL");
  expect(await sync(second, server, accessToken, complaintOf)).toBe(
    "The server could not be reached.",
  );

  await sync(second, await startServer({ DATA_DIR }), accessToken);
  expect(await list(second)).toMatchObject([
    { id, points: 600, syncState: "synced" },
  ]);
  expect(await list(second)).toEqual(await list(first));
});
