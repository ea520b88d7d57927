import { writeGpx } from "@ride-tracker/core/files";
import { HOUR_MS } from "@ride-tracker/core/time";
import {
  temporaryDir,
  temporaryFile,
} from "@ride-tracker/core/testing/folders";
import {
  expectDeviceFigures,
  REAL_RIDES,
} from "@ride-tracker/core/testing/realRides";
import {
  hasSharedData,
  sharedPath,
} from "@ride-tracker/core/testing/sharedData";
import { describe, expect, test, vi } from "vitest";
import { madeUpRide } from "../src/madeUpRide";
import { complaintOf, ride, startRide } from "./support/ride";

const withoutIdentity = ({ id, updatedAt, ...fields }) => fields;

const points = madeUpRide({ seconds: 400 })
  .points.toSpliced(200, 30)
  .map((point, index) => ({ ...point, afterPause: index === 200 }));

const gpxFile = (track = points) =>
  temporaryFile("ride.gpx", writeGpx("Test ride", track));

/** A replay that has committed 50 points, and is held still there. */
async function replayUnderWay(file, data) {
  const replay = startRide("replay", file, "--data", data, "--rate", "100");
  const committed = () => Number(/(\d+)\n$/.exec(replay.output.stderr)?.[1]);
  replay.child.stderr.on(
    "data",
    () => committed() >= 50 && replay.child.kill("SIGSTOP"),
  );
  await vi.waitUntil(() => committed() >= 50, 60_000);
  return { ...replay, committed };
}

test("replay prints what inspect prints, with a new segment as a pause", async () => {
  const file = gpxFile();
  const { source, ...inspected } = await ride("inspect", file);
  expect(inspected.movingSec).toBe(368);
  expect(await ride("replay", file, "--data", temporaryDir())).toMatchObject({
    ...inspected,
    source: "recorded",
    state: "saved",
    syncState: "pending",
  });
});

test("three saved rides, a kill, resume and save give four intact rides", async () => {
  const data = temporaryDir();
  const file = gpxFile();
  const saved = [];
  while (saved.length < 3)
    saved.push(await ride("replay", file, "--data", data));
  const killed = await replayUnderWay(file, data);
  await killed.stop("SIGKILL");

  const unfinished = (await ride("list", "--data", data))[3];
  expect(unfinished).toMatchObject({ state: "recording", syncState: "local" });
  expect(unfinished.points).toBeGreaterThanOrEqual(killed.committed());
  expect(await complaintOf("replay", file, "--data", data)).toMatch(
    /continue it with --resume/,
  );
  expect(
    await complaintOf(
      "replay",
      gpxFile(points.slice(9)),
      "--data",
      data,
      "--resume",
    ),
  ).toMatch(/another file/);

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
      index < 300 ? point : { ...point, t: point.t - HOUR_MS },
    )
    .toSpliced(150, 0, ...points.slice(60, 150));
  const [plain, disturbed] = await Promise.all(
    [gpxFile(), gpxFile(odd)].map((path) =>
      ride("replay", path, "--data", temporaryDir()),
    ),
  );
  expect(withoutIdentity(disturbed)).toEqual(withoutIdentity(plain));
});

test("a file whose points all have one time is refused, and leaves nothing", async () => {
  const data = temporaryDir();
  const frozen = gpxFile(points.map((point) => ({ ...point, t: points[0].t })));
  expect(await complaintOf("replay", frozen, "--data", data)).toMatch(
    /no usable times/,
  );
  expect(await ride("list", "--data", data)).toEqual([]);
});

test("a second replay into the store is turned away, and spoils nothing", async () => {
  const [file, data] = [gpxFile(), temporaryDir()];
  const first = await replayUnderWay(file, data);
  expect(await complaintOf("replay", file, "--data", data, "--resume")).toBe(
    `Another replay is recording into ${data}.`,
  );
  await first.stop("SIGKILL");
  expect(await ride("replay", file, "--data", data, "--resume")).toMatchObject({
    points: points.length,
  });
});

test("a name that cannot be stored gives way to the file's", async () => {
  const text = writeGpx("Name", points).replace("Name", "&#0;");
  const file = temporaryFile("Evening.gpx", text);
  expect(await ride("replay", file, "--data", temporaryDir())).toMatchObject({
    name: "Evening",
  });
});

describe.skipIf(!hasSharedData)("real rides", () => {
  test.each(REAL_RIDES)("%s replays to the device's figures", async (name) => {
    const path = sharedPath(`rides/${name}`);
    expectDeviceFigures(
      name,
      await ride("replay", path, "--data", temporaryDir()),
    );
  });

  test("an indoor ride has no track", async () => {
    expect(
      await complaintOf(
        "replay",
        sharedPath("rides/garmin-edge800-indoor.fit"),
        "--data",
        temporaryDir(),
      ),
    ).toMatch("File has no track.");
  });
});
