import { PROFILE_ID, toInstant } from "@ride-tracker/core/contract";
import { parseRideFile } from "@ride-tracker/core/files";
import { metersBetween } from "@ride-tracker/core/geo";
import { visibleLines } from "@ride-tracker/core/privacy";
import { temporaryDir } from "@ride-tracker/core/testing/folders";
import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import { encodeTrack } from "@ride-tracker/core/track";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { RIDES_PER_PAGE } from "../src/service/publicPages";
import {
  backendForTests,
  dumpDatabase,
  refusalOf,
  startBackend,
} from "./support/backend";
import { riderWithPhone, TRACK } from "./support/sharing";

const backend = backendForTests();
const visit = (path) => backend.request("GET", path);

async function browser() {
  const webDir = temporaryDir();
  writeFileSync(
    join(webDir, "index.html"),
    '<html lang="en"><head><title>App</title></head><body></body></html>',
  );
  const { request } = await startBackend(backend.db, { webDir });
  return (path, headers = { accept: "text/html,*/*" }) =>
    request("GET", path, undefined, headers);
}

test("a shared ride holds these fields and no others, and the lines that a poster would draw", async () => {
  const rider = await riderWithPhone(backend);
  const [id] = await rider.saveRides([
    {
      name: "Hills",
      notes: "Key under the mat",
      isPublic: true,
      distanceM: 6123,
      movingSec: 899,
      ascentM: 68,
    },
  ]);
  const { user, privacySecret } = (
    await rider.request("GET", "/account")
  ).json();
  expect(user.hasProfile).toBe(true);
  const lines = visibleLines(TRACK, privacySecret);
  expect(lines.flat().length).toBeGreaterThan(10);
  const expected = {
    id,
    name: "Hills",
    date: "2025-06-14",
    distanceM: 6000,
    movingSec: 900,
    ascentM: 70,
    lines,
    rider: null,
  };
  expect((await visit(`/r/${id}`)).json()).toEqual(expected);

  await rider.write((writer) =>
    writer.update("profile", PROFILE_ID, { isPublic: true }),
  );
  expect((await visit(`/r/${id.toUpperCase()}`)).json()).toEqual({
    ...expected,
    rider: { displayName: "Test rider", handle: null },
  });
});

test.runIf(hasSharedData)(
  "no real ride shows a point within 200 m of its start or end",
  async () => {
    const rider = await riderWithPhone(backend);
    let shown = 0;
    for (const name of readdirSync(sharedPath("rides")).filter((name) =>
      name.endsWith(".fit"),
    )) {
      const file = await parseRideFile(
        readFileSync(sharedPath(`rides/${name}`)),
      ).catch(() => null);
      const points = file?.points ?? [];
      if (points.length < 2) continue;
      const [id] = await rider.saveRides([{ isPublic: true }], points);
      const visible = (await visit(`/r/${id}`)).json().lines.flat();
      const near = visible.filter((point) =>
        [points[0], points.at(-1)].some(
          (end) => metersBetween(point, end) <= 200,
        ),
      );
      expect(near).toEqual([]);
      shown += visible.length;
    }
    expect(shown).toBeGreaterThan(1000);
  },
);

test("a profile counts every ride and pages through the public ones", async () => {
  const rider = await riderWithPhone(backend, { isPublic: true });
  await rider.chooseHandle("pager");
  const thisYear = toInstant(backend.clock.now);
  const older = Array.from({ length: RIDES_PER_PAGE }, () => ({
    isPublic: true,
    distanceM: 10_000,
  }));
  const [newest, , deleted] = await rider.saveRides([
    { isPublic: true, distanceM: 20_000, startedAt: thisYear },
    { isPublic: false, distanceM: 25_900, startedAt: thisYear },
    { isPublic: true, distanceM: 900_000 },
    ...older,
  ]);
  await rider.write((writer) => writer.remove("ride", deleted));

  const { rides, ...first } = (await visit("/u/Pager")).json();
  expect(first).toEqual({
    displayName: "Test rider",
    handle: "pager",
    level: 2,
    totalKm: 105,
    yearKm: 45,
    more: true,
  });
  expect(rides[0].id).toBe(newest);
  const second = (await visit("/u/pager?page=1")).json();
  expect(second.more).toBe(false);
  expect(new Set([...rides, ...second.rides].map(({ id }) => id)).size).toBe(
    RIDES_PER_PAGE + 1,
  );
});

test("private, deleted and unknown look the same", async () => {
  const rider = await riderWithPhone(backend);
  await rider.chooseHandle("quiet");
  const [never, withdrawn, deleted] = await rider.saveRides([
    {},
    { isPublic: true },
    { isPublic: true },
  ]);
  for (const id of [withdrawn, deleted])
    expect((await visit(`/r/${id}`)).headers["cache-control"]).toBe("no-store");
  await rider.write(async (writer) => {
    await writer.update("ride", withdrawn, { isPublic: false });
    await writer.remove("ride", deleted);
  });
  expect((await dumpDatabase(backend.db)).ride_outlines.join()).not.toContain(
    deleted,
  );

  const paths = [never, withdrawn, deleted, randomUUID(), "%00"].map(
    (id) => `/r/${id}`,
  );
  paths.push("/u/quiet", "/u/nobody", "/u/%00");
  for (const open of [visit, await browser()]) {
    const replies = await Promise.all(paths.map((path) => open(path)));
    expect(
      new Set(replies.map(({ statusCode, body }) => statusCode + body)).size,
    ).toBe(1);
    expect(replies[0].statusCode).toBe(404);
  }
});

test("another account cannot take over a link by using the ride's id", async () => {
  const [owner, other] = [
    await riderWithPhone(backend),
    await riderWithPhone(backend, { isPublic: true }),
  ];
  await other.chooseHandle("copier");
  const [id] = await owner.saveRides([{ name: "First", isPublic: true }]);
  const copy = { ...(await owner.store.get("ride", id)), name: "Copy" };
  await other.write((writer) =>
    writer.createRide(id, copy, encodeTrack(TRACK)),
  );
  expect((await visit(`/r/${id}`)).json().name).toBe("First");
  expect((await visit("/u/copier")).json().rides).toEqual([]);

  await owner.write((writer) => writer.update("ride", id, { isPublic: false }));
  expect(refusalOf(await visit(`/r/${id}`))).toBe("404 not_found");
  await owner.write((writer) => writer.remove("ride", id));
  expect(refusalOf(await visit(`/r/${id}`))).toBe("404 not_found");
});

test("names stay text in a page's link preview", async () => {
  const name = `</title><b a="'">$& $' {{km}} $t(codeMail.text)`;
  const escaped =
    "&lt;/title&gt;&lt;b a=&quot;&#39;&quot;&gt;$&amp; $&#39; {{km}} $t(codeMail.text)";
  const rider = await riderWithPhone(backend, {
    isPublic: true,
    displayName: name,
  });
  await rider.chooseHandle("marked-up");
  const [id] = await rider.saveRides([
    { name, isPublic: true, distanceM: 6000 },
  ]);
  const open = await browser();

  const { body } = await open(`/r/${id}`);
  expect(body).toContain(
    `<title>${escaped}</title><meta property="og:title" content="${escaped}">`,
  );
  expect(body).toContain(`content="A ride of about 6 km by ${escaped}."`);
  expect(body).toContain(`content="https://rides.test/r/${id}"`);
  expect(
    (await open("/u/marked-up", { accept: "*/*", "user-agent": "WhatsApp/2" }))
      .body,
  ).toContain(`<title>${escaped}</title>`);
  expect(
    (await open("/u/marked-up", { accept: "*/*" })).json().displayName,
  ).toBe(name);
});

test("a page and its link preview are in the visitor's language", async () => {
  const rider = await riderWithPhone(backend);
  const [id] = await rider.saveRides([{ isPublic: true, distanceM: 6000 }]);
  const open = await browser();
  const { body, headers } = await open(`/r/${id}`, {
    accept: "text/html",
    "accept-language": "de-CH,en;q=0.5",
  });
  expect(body).toContain('<html lang="de">');
  expect(body).toContain('content="Eine Fahrt über etwa 6 km."');
  expect(headers.vary).toContain("accept-language");
});

test("a handle has one owner whatever its case, and is freed when changed", async () => {
  const [one, two] = [
    await riderWithPhone(backend),
    await riderWithPhone(backend),
  ];
  expect((await one.request("GET", "/account")).json().handle).toBeNull();
  expect((await one.chooseHandle(" @Hill_Rider ")).json().handle).toBe(
    "hill_rider",
  );
  expect((await one.chooseHandle("hill_rider")).statusCode).toBe(200);
  expect(refusalOf(await two.chooseHandle("HILL_RIDER"))).toBe(
    "409 handle_taken",
  );
  for (const handle of ["ab", "a/b/c", "h\u0456ll_rider", "a".repeat(31)])
    expect(refusalOf(await two.chooseHandle(handle))).toBe(
      "400 invalid_request",
    );
  await one.chooseHandle("flat-rider");
  expect((await two.chooseHandle("hill_rider")).statusCode).toBe(200);
});
