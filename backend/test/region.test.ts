import { temporaryDir } from "@ride-tracker/core/testing/folders";
import { zipSync } from "fflate";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { lockFile } from "../src/system";
import { readCurrentRegion } from "../src/mapdata/folder";
import { ValhallaEngine } from "../src/service/routing/engine";
import { checkRequest } from "../src/service/routing/request";
import * as valhalla from "../src/valhalla";
import { startBackend } from "./support/backend";
import {
  gridExtract,
  gridPoint as at,
  installRegion,
  runRegionCommand,
  slopeTile,
  writeGridSources,
} from "./support/gridRegion";
import { encodeOsmPbf } from "./support/osmPbf";
import {
  backendWithRegion,
  geocode,
  hasValhalla,
  plan,
} from "./support/regionBackend";

// In order: each test works on the region that the one before it left, under one running backend.
const backend = backendWithRegion();
let rider;
let dataDir;
beforeAll(async () => {
  rider = await backend.signIn();
  dataDir = backend.context.config.dataDir;
});
const uphill = (who = rider) => plan(who, "p2p", [at(5, 4), at(5, 14)]);

it("says so when no region is installed", async () => {
  expect(await uphill()).toBe("409 no_region");
  expect(await geocode(rider, "Südring")).toBe("409 no_region");
  expect((await backend.request("GET", "/map")).json().bounds).toBeNull();
  const tile = await backend.request("GET", "/tiles/13/4351/2840");
  expect(tile.statusCode).toBe(204);
});

it("names the operator's own map style", async () => {
  const mapStyleUrl = "https://maps.test/style.json";
  const styled = await startBackend(backend.db, { mapStyleUrl });
  onTestFinished(() => styled.app.close());
  const reply = await styled.request("GET", "/map");
  expect(reply.json().styleUrl).toBe(mapStyleUrl);
});

it("refuses waypoints that are too far apart before any search", () => {
  const waypoints = [
    [48, 11],
    [52, 13],
  ];
  expect(() =>
    checkRequest({ mode: "p2p", profile: "road", waypoints }, [5, 47, 15, 55]),
  ).toThrow(expect.objectContaining({ code: "route_too_long" }));
});

describe.skipIf(!hasValhalla)("npm run region", () => {
  it("reports progress, and leaves ascent unknown without elevation", async () => {
    const [extract] = writeGridSources(temporaryDir(), {});
    const { status, stdout } = runRegionCommand(dataDir, extract);
    expect(status).toBe(0);
    expect(stdout).toMatch(/2 house numbers[^]*reading roads[^]*4\/4/);
    const route = await uphill();
    expect(route.ascentM).toBeNull();
    expect(route.geometry.every(([, , altM]) => altM === null)).toBe(true);
    expect(await geocode(rider, "Südring")).toHaveLength(1);
  });

  it.each([
    ["a fine tile", () => ({ "n48e011.HGT": slopeTile(3601) })],
    [
      "a zipped coarse tile with a void across the route",
      () => {
        const voidCell = Buffer.from([0x80, 0]);
        const tile = slopeTile().fill(voidCell, 915 * 2402, 925 * 2402);
        return { "N48E011.SRTMGL3.hgt.zip": zipSync({ "N48E011.hgt": tile }) };
      },
    ],
  ])("takes heights from %s", async (_, tiles) => {
    installRegion(dataDir, ...writeGridSources(temporaryDir(), tiles()));
    expect(Math.abs((await uphill()).ascentM - 40)).toBeLessThan(3);
    expect(await geocode(rider, "Südring")).toHaveLength(1);
  });

  const withExtract = (bytes) => (dir) => {
    writeFileSync(join(dir, "bad.osm.pbf"), bytes);
    return [join(dir, "bad.osm.pbf")];
  };
  const nodes = [1, 2].map((id) => ({ id, lat: 1, lon: id / 100 }));
  const plannedRoad = { id: 1, refs: [1, 2], tags: { highway: "proposed" } };
  it.each([
    [/^Usage/, () => []],
    [/^Usage/, () => ["--help"]],
    [/missing cannot be used: no such file/, (dir) => [join(dir, "missing")]],
    [
      /missing cannot be used/,
      (dir) => writeGridSources(dir).with(2, join(dir, "missing")),
    ],
    [/it is empty or cut off/, withExtract("")],
    [/could not be read as an .osm.pbf/, withExtract("<osm></osm>")],
    [/could not be read/, withExtract(gridExtract().subarray(0, -50))],
    [/could not be read/, withExtract(gridExtract().fill(7, 200, 300))],
    [/no roads/, withExtract(encodeOsmPbf({ nodes, ways: [] }))],
    [/Valhalla/, withExtract(encodeOsmPbf({ nodes, ways: [plannedRoad] }))],
    [/none of .* \(N48E011\)/, (dir) => writeGridSources(dir, {})],
    [
      /not an SRTM tile/,
      (dir) => writeGridSources(dir, { "N48E011.hgt": Buffer.alloc(10) }),
    ],
  ])("fails with %s and keeps the old region", async (message, sources) => {
    const before = readdirSync(join(dataDir, "regions"));
    const result = runRegionCommand(dataDir, ...sources(temporaryDir()));
    expect(result.status).toBe(1);
    expect(result.stderr.trim().split("\n")).toEqual([
      expect.stringMatching(message),
    ]);
    expect(readdirSync(join(dataDir, "regions"))).toEqual(before);
    expect((await uphill()).ascentM).toBeGreaterThan(35);
  });

  it("lets only one build run at a time", () => {
    onTestFinished(lockFile(join(dataDir, "regions/build.lock"), ""));
    const { stderr } = runRegionCommand(
      dataDir,
      ...writeGridSources(temporaryDir()),
    );
    expect(stderr).toMatch(/Another region is being built/);
  });

  it("starts the engine again after it has died", async () => {
    const region = await readCurrentRegion(dataDir);
    const engine = new ValhallaEngine(region.directory);
    onTestFinished(() => engine.close());
    const draw = () =>
      engine.call("tile", { tile: { z: 13, x: 4351, y: 2840 } });
    const interrupted = draw();
    process.kill(engine.pid, "SIGKILL");
    await expect(interrupted).rejects.toMatchObject({ status: 503 });
    expect((await draw()).length).toBeGreaterThan(0);
  });

  it("serves everything but routes without Valhalla", async () => {
    vi.spyOn(valhalla, "findGraphBuilder").mockReturnValueOnce(null);
    const bare = await startBackend(backend.db, { dataDir });
    onTestFinished(() => bare.app.close());
    const visitor = await bare.signIn();
    expect(await uphill(visitor)).toBe("503 routing_unavailable");
    expect(await geocode(visitor, "Südring")).toHaveLength(1);
    const tile = await bare.request("GET", "/tiles/13/4351/2840");
    expect(tile.statusCode).toBe(200);
  });
});
