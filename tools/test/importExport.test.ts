import { fitFile } from "@ride-tracker/core/testing/fitFiles";
import {
  temporaryDir,
  temporaryFile,
} from "@ride-tracker/core/testing/folders";
import { madeUpHistory } from "@ride-tracker/core/testing/history";
import { rollingTrack } from "@ride-tracker/core/testing/trips";
import { join } from "node:path";
import { beforeEach, expect, test, vi } from "vitest";
import { complaintOf, ride } from "./support/ride";

beforeEach(() => {
  vi.stubEnv("NODE_OPTIONS", "--max-old-space-size=256");
  return () => vi.unstubAllEnvs();
});

const imported = (outcomes) =>
  outcomes.filter(({ result }) => result === "imported").length;

test("1,000 rides go in, out and in again under a 256 MB heap", async () => {
  const [first, second] = [temporaryDir(), temporaryDir()];
  const history = temporaryFile("history.zip", madeUpHistory(1000, 60));
  expect(imported(await ride("import", history, "--data", first))).toBe(1000);
  const zip = join(temporaryDir(), "all.zip");
  expect(await ride("export", zip, "--data", first)).toMatchObject({
    rides: 1000,
    withoutTrack: 0,
  });
  expect(imported(await ride("import", zip, "--data", second))).toBe(1000);
}, 120_000);

test("a FIT file of 20 MB imports under that heap", async () => {
  const track = rollingTrack(985_000);
  // Each kind of point that is dropped costs another list of the rest.
  track[10].lat = NaN;
  track[20].t = track[18].t;
  track[30].t -= 24 * 3600_000;
  const bytes = fitFile(track);
  expect(bytes.length / 2 ** 20).toBeCloseTo(19.8, 0);
  const file = temporaryFile("long.fit", bytes);
  expect(await ride("import", file, "--data", temporaryDir())).toMatchObject([
    { result: "imported" },
  ]);
}, 120_000);

test("a skipped file has its reason, and a wrong path or store is named", async () => {
  const data = temporaryDir();
  expect(
    await ride("import", temporaryFile("a.gpx"), "--data", data),
  ).toMatchObject([{ result: "skipped", message: "File is empty." }]);
  const nowhere = join(data, "nowhere");
  expect(await complaintOf("import", nowhere, "--data", data)).toContain(
    nowhere,
  );
  expect(await complaintOf("export", "a.zip", "--data", nowhere)).toContain(
    nowhere,
  );
});
