import {
  temporaryDir,
  temporaryFile,
} from "@ride-tracker/core/testing/folders";
import { gpx, gpxTrack } from "@ride-tracker/core/testing/gpxFiles";
import { runToEnd } from "@ride-tracker/core/testing/programs";
import { sensorRide } from "@ride-tracker/core/testing/rides";
import { chmodSync, existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";
import { complaintOf, startRide } from "./support/ride";

const rideFile = () => temporaryFile("ride.gpx", gpxTrack(sensorRide(60)));

test.each([
  ["inspec", "Unknown command 'inspec'."],
  ["inspect", "Missing required argument 'file'."],
  ["inspect missing.gpx", "There is no file at missing.gpx."],
  ["inspect package.json/a", "There is no file at package.json/a."],
  ["replay a --data b --rate 0", /invalid: it must be a number above 0/],
  ["list --data package.json", /it must be a folder/],
  ["list --data=", /it must be a folder/],
  ["sync --data b --token c --api http://", /it must be an http/],
])("ride %s fails with one sentence", async (words, complaint) => {
  expect(await complaintOf(...words.split(" "))).toMatch(complaint);
});

test.each([
  ["has no track", gpx(""), "File has no track."],
  ["is too large", Buffer.alloc(21 * 2 ** 20), "limit of 20 MB."],
])("a file that %s is refused", async (_, content, complaint) => {
  const file = temporaryFile("ride.gpx", content);
  expect(await complaintOf("inspect", file)).toMatch(complaint);
});

test.skipIf(process.getuid?.() === 0)(
  "a read-only folder is named",
  async () => {
    const data = temporaryDir();
    chmodSync(data, 0o500);
    expect(await complaintOf("replay", rideFile(), "--data", data)).toBe(
      `The store in ${data} cannot be opened for writing.`,
    );
  },
);

test("a reader that has gone is no error", async () => {
  const { child, exited, output } = startRide("inspect", rideFile());
  child.stdout.destroy();
  expect([await exited, output.stderr]).toEqual([0, ""]);
});

test("under npm, paths are meant from the caller's folder", async () => {
  const cwd = dirname(rideFile());
  const root = fileURLToPath(new URL("../..", import.meta.url));
  const words = "run -s ride -- replay ride.gpx --data store".split(" ");
  await runToEnd("npm", ["--prefix", root, ...words], { cwd });
  expect(existsSync(join(cwd, "store/store.db"))).toBe(true);
});
