import {
  KIND_NAMES,
  digestOf,
  KINDS,
  PROFILE_ID,
  toInstant,
} from "@ride-tracker/core/contract";
import { routeFromPoints } from "@ride-tracker/core/routes";
import { packUpload } from "@ride-tracker/core/sync";
import { encodeTrack, summarizeTrack } from "@ride-tracker/core/track";
import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";
import { expect, test, vi } from "vitest";
import { linkIdentity } from "../src/repository/identities";
import { backendForTests, dumpDatabase, refusalOf } from "./support/backend";
import { formWith, picture, riderWithPhone, TRACK } from "./support/sharing";

const backend = backendForTests();
const MARK = "only-mine";
const nameOf = ({ method, url }) => `${method} ${url}`;
const ORIGINAL = Buffer.concat([fitFile(TRACK), Buffer.from(MARK)]);
const privateRoutes = () =>
  backend.app.apiRoutes.filter((route) => !route.config?.public);

/** A rider with one of everything that an account can hold. */
async function riderWithEverything(handle, isPublic) {
  const rider = await riderWithPhone(backend, { displayName: MARK, isPublic });
  const now = toInstant(backend.clock.now);
  // One id for every kind, so that it fits each `:id`.
  const [id] = await rider.saveRides([{ name: MARK, isPublic }]);
  const rideId = randomUUID();
  const ride = await rider.store.get("ride", id);
  const ids = { profile: PROFILE_ID, goal: "2025-06-09", achievement: MARK };
  const fields = {
    bike: { name: MARK, type: "road", startKm: 0, archived: false },
    component: {
      bikeId: id,
      kind: "chain",
      label: MARK,
      installedAt: now,
      kmAtInstall: 0,
      serviceIntervalKm: 3000,
      retiredAt: null,
      remindedAt: null,
    },
    maintenance: {
      componentId: id,
      type: "service",
      date: now,
      bikeKm: 0,
      note: MARK,
    },
    route: routeFromPoints(TRACK, { name: MARK, ascentM: null }),
    sensor: { kind: "hr", name: MARK, wheelCircMm: 2100 },
    goal: { weekStart: ids.goal, targetKm: 30 },
    achievement: { code: MARK, earnedAt: now },
  };
  await rider.write(async (writer) => {
    await writer.createRide(
      rideId,
      { ...ride, source: "fit" },
      encodeTrack(TRACK),
      ORIGINAL,
    );
    for (const [kind, values] of Object.entries(fields))
      await writer.create(kind, ids[kind] ?? id, values);
  });
  await rider.chooseHandle(handle);
  await linkIdentity(
    backend.db,
    { issuer: "https://id.test", subject: handle },
    rider.user.id,
  );
  const image = formWith(await picture().png().toBuffer());
  const media = (
    await rider.request("POST", `/media?shared=${isPublic}`, image)
  ).json();
  return { ...rider, rideId, media };
}

async function rowsOf({ user }) {
  const rows = Object.entries(await dumpDatabase(backend.db));
  return rows.flatMap(([table, texts]) =>
    texts
      .filter((text) => text.includes(user.id) || text.includes(user.email))
      .map((text) => `${table} ${text}`),
  );
}

/** Ways for someone else to call `route` with the owner's ids. A new route that takes a body needs a case. */
async function attemptsOn(route, owner) {
  const push = (record) => ({
    phoneId: randomUUID(),
    sentAt: backend.clock.now,
    changes: [
      {
        record: { ...record, userId: owner.user.id },
        edits: { name: backend.clock.now, isPublic: backend.clock.now },
      },
    ],
  });
  const recordsAt = async (path) => {
    const { body } = await owner.request("GET", path);
    const { records } = JSON.parse(
      body.replaceAll(new RegExp(`(?<!"(id|code)":")${MARK}`, "g"), "changed"),
    );
    expect(records, path).not.toEqual([]);
    return records;
  };
  const name = nameOf(route);
  if (KIND_NAMES.some((kind) => name === `PUT ${KINDS[kind].path}`)) {
    const records = await recordsAt(route.url);
    return records.flatMap((record) => [
      [push(record)],
      [push({ ...record, deleted: true })],
    ]);
  }
  if (name === "POST /rides/sync") {
    const track = encodeTrack(TRACK.slice(0, 9));
    return (await recordsAt("/rides")).map((record) => [
      Buffer.from(
        packUpload(
          push({ ...record, ...summarizeTrack(track), isPublic: true }),
          { track, original: null },
        ),
      ),
      { "content-type": "application/octet-stream" },
    ]);
  }
  if (name === "PUT /sync/upload")
    return [
      [Buffer.from("other"), { "content-type": "application/octet-stream" }],
    ];
  const bodies = {
    "PUT /rides/:id/original": { digest: digestOf(ORIGINAL) },
    "PUT /account/handle": { handle: "owner" },
    "POST /media": formWith(await picture().png().toBuffer()),
    "POST /route": {
      mode: "loop",
      profile: "road",
      waypoints: [[47.1, 9.5]],
      targetKm: 20,
    },
  };
  if (["GET", "DELETE"].includes(route.method) || route.config?.public)
    return [[]];
  expect(bodies).toHaveProperty([name]);
  return [[bodies[name]]];
}

test("only these routes are open without signing in", () => {
  const open = backend.app.apiRoutes
    .filter((route) => route.config?.public)
    .map(({ url }) => url);
  expect(
    open.filter((url) => !/^\/(auth\/|health$|map|tiles\/)/.test(url)).sort(),
  ).toEqual(["/p/:id", "/r/:id", "/u/:name"]);
});

test("every other route refuses a stranger before reading the body", async () => {
  expect(privateRoutes().length).toBeGreaterThan(25);
  for (const { method, url } of privateRoutes()) {
    const neverEnding = new PassThrough();
    const reply = await backend.request(
      method,
      url.replace(":id", randomUUID()),
      neverEnding,
      { "content-type": "application/json" },
    );
    expect(refusalOf(reply), url).toBe("401 unauthorized");
  }
});

test("on no route can one account read or change another's data", async () => {
  const owner = await riderWithEverything("owner", false);
  const before = await rowsOf(owner);
  const { privacySecret } = (await owner.request("GET", "/account")).json();
  backend.clock.now += 1000;
  // The owner's original came as this upload.
  const digest = digestOf(ORIGINAL);
  const query = `userId=${owner.user.id}&kind=ride&id=${owner.rideId}&recordId=${owner.rideId}&digest=${digest}&offset=0`;

  for (const route of backend.app.apiRoutes) {
    const other = await backend.signIn();
    const id = /^\/(media|p)\//.test(route.url) ? owner.media.id : owner.rideId;
    const url = `${route.url.replace(":id", id).replace(":name", "owner")}?${query}`;
    for (const attempt of await attemptsOn(route, owner)) {
      const { statusCode, body } = await other.request(
        route.method,
        url,
        ...attempt,
      );
      if (route.url.includes(":") && !route.url.startsWith("/auth/accounts"))
        expect([400, 404, 409], nameOf(route)).toContain(statusCode);
      else if (route.method === "PUT" || route.url === "/rides/sync")
        expect([200, 409], nameOf(route)).toContain(statusCode);
      const sent = JSON.stringify(attempt);
      for (const secret of [
        MARK,
        privacySecret,
        owner.user.id,
        owner.user.email,
        owner.media.id,
      ])
        if (!sent.includes(secret))
          expect(body, nameOf(route)).not.toContain(secret);
    }
  }
  expect(await rowsOf(owner)).toEqual(before);
});

test("deleting an account removes every row, ends its sessions and links, and spares the others", async () => {
  const [leaver, stayer] = [
    await riderWithEverything("leaver", true),
    await riderWithEverything("stayer", true),
  ];
  const secondPhone = await backend.signIn(leaver.user.email);
  vi.spyOn(console, "log").mockReturnValueOnce();
  await backend.request("POST", "/auth/code", { email: leaver.user.email });
  const links = ["/u/leaver", `/r/${leaver.rideId}`, leaver.media.url];
  for (const link of links)
    expect((await backend.request("GET", link)).statusCode).toBe(200);
  const kept = await rowsOf(stayer);

  expect((await leaver.request("DELETE", "/account")).statusCode).toBe(200);
  for (const link of links)
    expect(refusalOf(await backend.request("GET", link))).toBe("404 not_found");
  for (const { method, url } of privateRoutes())
    expect(refusalOf(await secondPhone.request(method, url))).toBe(
      "401 unauthorized",
    );
  await expect(
    leaver.saveRides([{ name: "Still queued" }]),
  ).rejects.toMatchObject({ kind: "signedOut" });
  expect(await rowsOf(leaver)).toEqual([
    `deleted_accounts (${leaver.user.id})`,
  ]);
  expect(await rowsOf(stayer)).toEqual(kept);

  const returned = await backend.signIn(leaver.user.email);
  expect(returned.user.id).not.toBe(leaver.user.id);
  const { refreshToken } = secondPhone;
  expect(
    refusalOf(await backend.request("POST", "/auth/refresh", { refreshToken })),
  ).toBe("401 session_ended");
});
