import { ApiClient, fixedToken, httpTransport } from "@ride-tracker/core/api";
import {
  digestOf,
  MAX_PART_BYTES,
  MAX_UPLOAD_BYTES,
} from "@ride-tracker/core/contract";
import {
  loadRideOriginal,
  loadRideTrack,
  syncOnce,
} from "@ride-tracker/core/sync";
import { MAX_UPLOADS, UPLOAD_LIFE_MS } from "@ride-tracker/core/sync-server";
import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { TcpProxy } from "@ride-tracker/tools/tcpProxy";
import { randomUUID } from "node:crypto";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { doUpkeep } from "../src/service/upkeep";
import { backendForTests, refusalOf, startBackend } from "./support/backend";

const backend = backendForTests();
const BYTES = { "content-type": "application/octet-stream" };
beforeAll(
  async () => void (await backend.app.listen({ host: "127.0.0.1", port: 0 })),
);

async function riderBehindProxy(settings) {
  const rider = await backend.signIn();
  const proxy = Object.assign(
    await TcpProxy.to(backend.app.listeningOrigin),
    settings,
  );
  onTestFinished(() => proxy.close());
  return {
    rider,
    proxy,
    api: new ApiClient(
      httpTransport(proxy.origin),
      fixedToken(rider.accessToken),
    ),
  };
}

const putPart = (rider, digest, offset, bytes, recordId = randomUUID()) =>
  rider.request(
    "PUT",
    `/sync/upload?digest=${digest}&offset=${offset}&recordId=${recordId}`,
    Buffer.from(bytes),
    BYTES,
  );
const uploadsOf = ({ user }) =>
  backend.db
    .selectFrom("uploads")
    .selectAll()
    .where("user_id", "=", user.id)
    .execute();

test("over connections that die after 24 kB, a 10-hour ride goes up and comes down for under twice its bytes", async () => {
  const { proxy, api } = await riderBehindProxy({ cutAfterBytes: 24_000 });
  const [first, second] = [await openTestStore(), await openTestStore()];
  const id = await saveRide(first, { seconds: 36_000 });
  const [{ length }] = await first.query((sql) =>
    sql.all("SELECT length(bytes) AS length FROM ride_files"),
  );
  for (const store of [first, second]) {
    proxy.bytesCarried = 0;
    await syncOnce(store, api);
    expect(proxy.bytesCarried).toBeGreaterThan(length);
    expect(proxy.bytesCarried).toBeLessThan(2 * length);
  }
  expect(await loadRideTrack(second, api, id)).toHaveLength(36_000);
});

test("a FIT original follows its ride", async () => {
  const { api } = await riderBehindProxy({});
  const [first, second] = [await openTestStore(), await openTestStore()];
  const original = fitFile(sensorRide(7000));
  const id = await saveRide(first, { original });
  for (const store of [first, second]) await syncOnce(store, api);
  expect(
    Buffer.from(await loadRideOriginal(second, api, id)).equals(original),
  ).toBe(true);
});

test("a download that moves outlasts its timeout, and one that is silent does not", async () => {
  const { rider, proxy, api } = await riderBehindProxy({
    bytesPerSecond: 10_000,
  });
  const store = await openTestStore();
  const id = await saveRide(store, { seconds: 10_000 });
  await syncOnce(store, rider.api);
  const fetchTrack = () =>
    api.send({ method: "GET", path: `/rides/${id}/track`, timeoutMs: 2000 });
  expect((await fetchTrack()).body.length).toBeGreaterThan(30_000);
  proxy.hangs = true;
  await expect(fetchTrack()).rejects.toMatchObject({ code: "unreachable" });
});

test("the server keeps what arrived of a part that was cut off", async () => {
  const { rider, api } = await riderBehindProxy({ cutAfterBytes: 10_000 });
  const bytes = new Uint8Array(50_000);
  const query = { digest: digestOf(bytes), offset: 0, recordId: "a" };
  await expect(
    api.send({ method: "PUT", path: "/sync/upload", query, bytes }),
  ).rejects.toThrow();
  await vi.waitFor(
    async () =>
      expect((await uploadsOf(rider))[0]?.received).toBeGreaterThan(8000),
    10_000,
  );
});

test("two backends take turns at one upload", async () => {
  const other = await startBackend(backend.db);
  onTestFinished(() => other.app.close());
  const rider = await backend.signIn();
  let calls = 0;
  const api = new ApiClient(
    (request) => [backend, other][calls++ % 2].transport(request),
    fixedToken(rider.accessToken),
  );
  const store = await openTestStore();
  const id = await saveRide(store, { seconds: 72_000 });
  await syncOnce(store, api);
  expect((await store.get("ride", id)).syncState).toBe("synced");

  await store.write((writer) => writer.remove("ride", id));
  await syncOnce(store, api);
  expect(await uploadsOf(rider)).toEqual([]);
});

test("a part that leaves a gap, repeats or overruns adds nothing, and a garbled upload is not used", async () => {
  const rider = await backend.signIn();
  const digest = digestOf(Buffer.from("abcdef"));
  const received = async (offset, text) =>
    (await putPart(rider, digest, offset, text)).json().received;
  expect([
    await received(2, "cd"),
    await received(0, "ab"),
    await received(0, "a"),
    await received(1, "bcX"),
  ]).toEqual([0, 2, 2, 4]);
  expect(refusalOf(await putPart(rider, digest, 4, "efg"))).toBe(
    "400 invalid_upload",
  );
  expect(await received(4, "ef")).toBe(6);
  expect(
    refusalOf(
      await rider.request("PUT", `/rides/${randomUUID()}/original`, { digest }),
    ),
  ).toBe("409 upload_missing");
  expect(await uploadsOf(rider)).toEqual([]);
});

test("unfinished uploads are bounded in size, in number and in time", async () => {
  const rider = await backend.signIn();
  expect(
    refusalOf(await putPart(rider, `${MAX_UPLOAD_BYTES + 1}-0`, 0, "a")),
  ).toBe("400 invalid_request");
  expect(
    refusalOf(
      await putPart(
        rider,
        `${MAX_UPLOAD_BYTES}-0`,
        0,
        Buffer.alloc(MAX_PART_BYTES + 1),
      ),
    ),
  ).toBe("413 too_large");
  for (let count = 0; count < MAX_UPLOADS + 5; count++)
    await putPart(rider, `100-${count}`, 0, "a");
  expect(await uploadsOf(rider)).toHaveLength(MAX_UPLOADS);
  for (let count = 0; count < 4; count++) {
    backend.clock.now += 1000;
    await putPart(rider, `${MAX_UPLOAD_BYTES}-${count}`, 0, "a");
  }
  expect(await uploadsOf(rider)).toHaveLength(2);
  backend.clock.now += UPLOAD_LIFE_MS;
  await doUpkeep(backend.context);
  expect(
    await backend.db.selectFrom("upload_parts").selectAll().execute(),
  ).toEqual([]);
});
