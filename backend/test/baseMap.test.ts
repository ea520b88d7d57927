import { VectorTile } from "@mapbox/vector-tile";
import { tileAt } from "@ride-tracker/core/map";
import { PbfReader } from "pbf";
import { rmSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { readCurrentRegion } from "../src/mapdata/folder";
import { refusalOf } from "./support/backend";
import { GRID_CENTER, installGridRegion } from "./support/gridRegion";
import { backendWithRegion, hasValhalla } from "./support/regionBackend";

describe.skipIf(!hasValhalla)("the base map, without sign-in", () => {
  let dataDir;
  const backend = backendWithRegion((dir) =>
    installGridRegion((dataDir = dir)),
  );
  const get = (url, headers = {}) => backend.app.inject({ url, headers });

  async function featuresAt(zoom) {
    const [lat, lon] = GRID_CENTER;
    const { z, x, y } = tileAt({ lat, lon }, zoom);
    const reply = await get(`/tiles/${z}/${x}/${y}`, {
      "accept-encoding": "gzip",
    });
    const { layers } = new VectorTile(
      new PbfReader(gunzipSync(reply.rawPayload)),
    );
    expect((await get(`/tiles/${z}/${x}/${y}`)).rawPayload).toEqual(
      gunzipSync(reply.rawPayload),
    );
    return Object.values(layers).flatMap((layer) =>
      Array.from({ length: layer.length }, (_, index) => ({
        layer: layer.name,
        ...layer.feature(index).properties,
        parts: layer.feature(index).loadGeometry().length,
      })),
    );
  }

  it("has compressed tiles with names, water, woods and railways, and less from afar", async () => {
    const features = await featuresAt(12);
    for (const expected of [
      { layer: "edges", name: "Mühlenstraße", road_class: 6 },
      { layer: "edges", kind: "cycleway" },
      { layer: "edges", kind: "track" },
      { layer: "lines", kind: "river", name: "Őrség" },
      { layer: "lines", kind: "railway" },
      { layer: "areas", kind: "water" },
      { layer: "areas", kind: "wood", parts: 2 },
      { layer: "places", name: "Gitterdorf" },
    ])
      expect(features).toContainEqual(expect.objectContaining(expected));
    expect(
      (await featuresAt(8)).map(({ road_class }) => road_class).sort(),
    ).toEqual([2, 2]);
  });

  it("serves a style whose tiles and letters it has", async () => {
    const style = (
      await get("/map/style.json", { host: "rides.test:81" })
    ).json();
    const origin =
      backend.app.context.config.publicUrl ?? "http://rides.test:81";
    expect(style.sources.region.tiles).toEqual([`${origin}/tiles/{z}/{x}/{y}`]);
    const glyphs = (range) =>
      get(
        style.glyphs
          .replace(origin, "")
          .replace("{fontstack}", "noto")
          .replace("{range}", range),
        {
          "accept-encoding": "gzip",
        },
      );
    for (const letter of "ßçłãёœ") {
      const first = letter.codePointAt(0) & ~255;
      const { rawPayload } = await glyphs(`${first}-${first + 255}`);
      expect(gunzipSync(rawPayload).length).toBeGreaterThan(50_000);
    }
    expect(await glyphs("20480-20735")).toMatchObject({
      statusCode: 200,
      body: "",
    });
    expect(refusalOf(await glyphs("..%2F0-255"))).toBe("400 invalid_request");
    expect((await get("/map")).json()).toMatchObject({
      styleUrl: null,
      maxZoom: 13,
    });
  });

  it("has nothing beyond the region or its zoom levels", async () => {
    for (const address of ["13/1/1", "14/8702/5680", "3/4/2", "999/1/1"])
      expect((await get(`/tiles/${address}`)).statusCode).toBe(204);
    expect(refusalOf(await get("/tiles/13/-1/x"))).toBe("400 invalid_request");
  });

  it("draws the roads of a region built by 0.1.0, which has no tiles", async () => {
    rmSync((await readCurrentRegion(dataDir)).tilesFile);
    expect(await featuresAt(13)).toContainEqual(
      expect.objectContaining({ layer: "edges", road_class: 6 }),
    );
  });
});
