import { bundleProgram, runToEnd } from "@ride-tracker/core/testing/programs";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";

const program = await bundleProgram("crash-campaign");
const campaign = (path, ...options) =>
  runToEnd(process.execPath, [path, "--seed", "1", ...options]);

/** A copy of the whole program, recorder included, with one line gone wrong. */
function withBug(sound, buggy) {
  const source = readFileSync(program, "utf8");
  expect(source).toMatch(sound);
  const path = `${program}.planted-${process.pid}.js`;
  writeFileSync(path, source.replace(sound, buggy));
  onTestFinished(() => rmSync(path));
  return path;
}

test("a short campaign of kills, failing writes, power cuts and damage breaks no promise", async () => {
  const tally = JSON.parse((await campaign(program, "--runs", "12")).stdout);
  expect(tally.kills.riding + tally.kills.ending + tally.kills.ended).toBe(12);
  expect(tally.failedWrites).toBeGreaterThan(150);
  expect(tally).toMatchObject({ powerCuts: 12, failures: 0 });
  expect(tally.damage.repairs).toBeGreaterThan(100);
});

test.each([
  {
    bug: "commits that come too seldom",
    only: "kills",
    change: [/COMMIT_EVERY_MS = 10 \*/, "COMMIT_EVERY_MS = 40 *"],
    verdict: /More than the last 10 s were lost/,
  },
  {
    bug: "a batch forgotten when its write fails",
    only: "writes",
    change: [
      /this\.unwritten\.batches\.push\(this\.open\)/,
      "this.unwritten.batches.length = 0; $&",
    ],
    verdict: /a batch is missing/,
  },
  {
    bug: "a small clock offset that is taken for a delay",
    only: "power",
    change: [/(clock\d*\.offsetMs) = ageMs;/, "$1 = ageMs > 12e4 ? ageMs : 0;"],
    verdict: /A clock offset or a backlog changed the ride/,
  },
  {
    bug: "a spare that leaves out FIT files",
    only: "damage",
    change: [/files\[type\] = await readRideFile/, 'if (type === "track") $&'],
    verdict: /did not arrive byte for byte/,
  },
  {
    bug: "a Save that commits before the ride is written",
    only: "power",
    change: [
      /await clearJournal\((\w+)\.sql\);/,
      '$& await $1.sql.exec("COMMIT; BEGIN");',
    ],
    verdict: /The ride is gone/,
  },
])("catches $bug", async ({ only, change, verdict }) => {
  expect(
    await campaign(withBug(...change), "--runs", "60", "--only", only),
  ).toMatchObject({ status: 1, stderr: expect.stringMatching(verdict) });
});
