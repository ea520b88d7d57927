import { writeGpx } from "@ride-tracker/core/files";
import {
  expectDeviceFigures,
  REAL_RIDES,
} from "@ride-tracker/core/testing/realRides";
import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { afterAll, describe, expect, test } from "vitest";
import { bundleProgram } from "../../scripts/bundle.js";
import { madeUpRide } from "../src/madeUpRide";

const program = await bundleProgram("ride");
const folder = mkdtempSync(join(tmpdir(), "ride-replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const run = (...words) =>
  promisify(execFile)(process.execPath, [program, ...words]);
const ride = async (...words) => JSON.parse((await run(...words)).stdout);
const newStore = () => mkdtempSync(join(folder, "store-"));
const withoutIdentity = ({ id, updatedAt, ...fields }) => fields;

const points = madeUpRide({ seconds: 400 })
  .points.toSpliced(200, 30)
  .map((point, index) => ({ ...point, afterPause: index === 200 }));

function gpxFile(name, track) {
  const path = join(folder, `${name}.gpx`);
  writeFileSync(path, writeGpx("Test ride", track));
  return path;
}
const file = gpxFile("paused", points);

async function killAfter(committedPoints, data) {
  const child = spawn(process.execPath, [
    program,
    "replay",
    file,
    "--data",
    data,
    "--rate",
    "100",
  ]);
  const closed = once(child, "close");
  let committed = 0;
  for await (const line of createInterface(child.stderr)) {
    committed = Number(/^committed (\d+)$/.exec(line)[1]);
    if (committed >= committedPoints) child.kill("SIGKILL");
  }
  await closed;
  return committed;
}

test("replay prints what inspect prints, with a new segment as a pause", async () => {
  const { source, ...inspected } = await ride("inspect", file);
  expect(inspected.movingSec).toBe(368);
  expect(await ride("replay", file, "--data", newStore())).toMatchObject({
    ...inspected,
    source: "recorded",
    state: "saved",
    syncState: "pending",
  });
});

test("three saved rides, a kill, resume and save give four intact rides", async () => {
  const data = newStore();
  const saved = [];
  while (saved.length < 3)
    saved.push(await ride("replay", file, "--data", data));
  const committed = await killAfter(50, data);

  const unfinished = (await ride("list", "--data", data))[3];
  expect(unfinished).toMatchObject({ state: "recording", syncState: "local" });
  expect(unfinished.points).toBeGreaterThanOrEqual(committed);
  await expect(run("replay", file, "--data", data)).rejects.toThrow(
    /continue it with --resume/,
  );
  await expect(
    run(
      "replay",
      gpxFile("other", points.slice(9)),
      "--data",
      data,
      "--resume",
    ),
  ).rejects.toThrow(/another file/);

  const resumed = await ride("replay", file, "--data", data, "--resume");
  expect(resumed.id).toBe(unfinished.id);
  expect(withoutIdentity(resumed)).toEqual(withoutIdentity(saved[0]));
  expect(await ride("replay", file, "--data", data, "--resume")).toEqual(
    resumed,
  );
  const listed = await ride("list", "--data", data);
  expect(listed).toHaveLength(4);
  expect(listed).toEqual(expect.arrayContaining([...saved, resumed]));
});

test("a block of points written twice, and a clock that steps back, change nothing", async () => {
  const odd = points
    .map((point, index) =>
      index < 300 ? point : { ...point, t: point.t - 3_600_000 },
    )
    .toSpliced(150, 0, ...points.slice(60, 150));
  const [plain, disturbed] = await Promise.all(
    [file, gpxFile("odd", odd)].map((path) =>
      ride("replay", path, "--data", newStore()),
    ),
  );
  expect(withoutIdentity(disturbed)).toEqual(withoutIdentity(plain));
});

test("a file whose points all have one time is refused, and leaves nothing", async () => {
  const data = newStore();
  const frozen = gpxFile(
    "frozen",
    points.map((point) => ({ ...point, t: points[0].t })),
  );
  await expect(run("replay", frozen, "--data", data)).rejects.toThrow(
    /no usable times/,
  );
  expect(await ride("list", "--data", data)).toEqual([]);
});

describe.skipIf(!hasSharedData)("real rides", () => {
  test.each(REAL_RIDES)("%s replays to the device's figures", async (name) => {
    const path = sharedPath(`rides/${name}`);
    expectDeviceFigures(name, await ride("replay", path, "--data", newStore()));
  });

  test("an indoor ride has no track", async () => {
    await expect(
      run(
        "replay",
        sharedPath("rides/garmin-edge800-indoor.fit"),
        "--data",
        newStore(),
      ),
    ).rejects.toMatchObject({
      stderr: "File has no track.\n",
    });
  });
});
