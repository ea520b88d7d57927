import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import chroma from "chroma-js";
import { describe, expect, test } from "vitest";
import {
  baseMapStyle,
  boxesAlong,
  MAP_COLORS,
  tilesIn,
  ZOOMS,
} from "../src/map";
import { path, placeAt, walk } from "./support/plane";

describe.each(Object.entries(MAP_COLORS))("the %s map", (theme, colors) => {
  const style = baseMapStyle("https://rides.example", theme);

  test("is a valid style that names no other host", () => {
    expect(validateStyleMin(style)).toEqual([]);
    expect(new Set(JSON.stringify(style).match(/https?:\/\/[^/]+/g))).toEqual(
      new Set(["https://rides.example"]),
    );
  });

  test("draws each kind of way differently, with a contrast of 3 on any ground", () => {
    const ways = style.layers.filter(
      (layer) => layer.type === "line" && layer["source-layer"] === "edges",
    );
    const looks = ways.map(({ paint }) => JSON.stringify(paint));
    expect(new Set(looks).size).toBe(6);
    for (const { paint } of ways)
      for (const ground of [colors.land, colors.wood, colors.water])
        expect(
          chroma.contrast(paint["line-color"], ground),
        ).toBeGreaterThanOrEqual(3);
  });
});

test("the boxes along a long diagonal cover it, with a fraction of one box's tiles", () => {
  const corners = path("0,0 70000,70000");
  const boxes = boxesAlong(
    corners.map((spot) => placeAt(spot)),
    200,
  );
  for (const { lat, lon } of walk(corners, 500).map(([east, north]) =>
    placeAt([east, north + 900]),
  ))
    expect(
      boxes.some(
        ([west, south, east, north]) =>
          lon > west && lon < east && lat > south && lat < north,
      ),
    ).toBe(true);
  const tileCount = (all) =>
    new Set(
      all.flatMap((box) =>
        ZOOMS.flatMap((zoom) =>
          [...tilesIn(box, zoom)].map((tile) => JSON.stringify(tile)),
        ),
      ),
    ).size;
  const whole = [...boxes[0].slice(0, 2), ...boxes.at(-1).slice(2)];
  expect(tileCount(boxes)).toBeLessThan(tileCount([whole]) / 3);
  expect(
    boxesAlong(
      [
        { lat: -80, lon: 0 },
        { lat: 80, lon: 0 },
      ],
      5,
    ),
  ).toHaveLength(5);
});
