import { syncOnce } from "@ride-tracker/core/sync";
import { openTestStore } from "@ride-tracker/core/testing/stores";
import { saveRide } from "@ride-tracker/core/testing/syncing";
import { saveTrips, rollingTrack } from "@ride-tracker/core/testing/trips";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { backendForTests, dumpDatabase, refusalOf } from "./support/backend";
import { formWith, picture } from "./support/sharing";

const backend = backendForTests();

test("a poster goes with its ride, and none is taken for a deleted one", async () => {
  const [rider, store] = [await backend.signIn(), await openTestStore()];
  const id = await saveRide(store);
  const upload = async () =>
    rider.request(
      "POST",
      `/media?rideId=${id}`,
      formWith(await picture().png().toBuffer()),
    );
  const poster = (await upload()).json();
  await store.write((writer) => writer.remove("ride", id));
  await syncOnce(store, rider.api);
  expect(refusalOf(await rider.request("GET", `/media/${poster.id}`))).toBe(
    "404 not_found",
  );
  expect(refusalOf(await upload())).toBe("404 not_found");
});

test("the server says that an account was deleted, by its id alone, and not of one that it never knew", async () => {
  const rider = await backend.signIn();
  const isDeleted = async (id) =>
    (await backend.request("GET", `/auth/accounts/${id}`)).json().deleted;
  expect([
    await isDeleted(rider.user.id),
    await isDeleted(randomUUID()),
  ]).toEqual([false, false]);
  await rider.request("DELETE", "/account");
  expect(await isDeleted(rider.user.id)).toBe(true);
  expect(JSON.stringify(await dumpDatabase(backend.db))).not.toContain(
    rider.user.email,
  );
});

test("signing out other phones ends their sessions and no one else's", async () => {
  const [lost, stranger] = [await backend.signIn(), await backend.signIn()];
  const kept = await backend.signIn(lost.user.email);
  await kept.request("DELETE", "/account/other-sessions");
  const statuses = [lost, kept, stranger].map(
    async (rider) => (await rider.request("GET", "/account")).statusCode,
  );
  expect(await Promise.all(statuses)).toEqual([401, 200, 200]);
  expect(
    refusalOf(
      await backend.request("POST", "/auth/refresh", {
        refreshToken: lost.refreshToken,
      }),
    ),
  ).toBe("401 session_ended");
});

test("a public ride at half past midnight in Berlin has that day", async () => {
  const [rider, store] = [await backend.signIn(), await openTestStore()];
  const track = rollingTrack(40).map((point, index) => ({
    ...point,
    lat: 52.52 + index / 20_000,
    lon: 13.4,
  }));
  await saveTrips(
    store,
    [{ isPublic: true, startedAt: "2026-06-13T22:30:00.000Z" }],
    track,
  );
  await syncOnce(store, rider.api);
  const [{ id }] = await store.list("ride");
  expect((await backend.request("GET", `/r/${id}`)).json().date).toBe(
    "2026-06-14",
  );
});
