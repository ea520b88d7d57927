import type { LineLayerSpecification } from "@maplibre/maplibre-react-native";
import type { Position } from "@ride-tracker/core/geo";
import arrow from "../../../assets/route-arrow.png";
import type { MapLine, Overlay } from "./types";
import { toLngLat } from "./viewpoint";

/** The libraries' simplification would drop short coloured steps when zoomed out. */
export const OVERLAY_TOLERANCE = 0;

export const ARROW = { name: "route-arrow", asset: arrow };

const CASING_WIDTH = 3;
const ROUND_LINE: LineLayerSpecification["layout"] = {
  "line-cap": "round",
  "line-join": "round",
};

/** Neighbouring steps of one colour become one feature. */
function colorRuns(
  { points, colors }: MapLine,
  plainColor: string,
): GeoJSON.Feature[] {
  const runs: GeoJSON.Feature[] = [];
  let start = 0;
  for (let end = 1; end < points.length; end++) {
    if (end < points.length - 1 && colors?.[end] === colors?.[start]) continue;
    runs.push({
      type: "Feature",
      properties: { color: colors?.[start] ?? plainColor },
      geometry: {
        type: "LineString",
        coordinates: points.slice(start, end + 1).map(toLngLat),
      },
    });
    start = end;
  }
  return runs;
}

export function lineOverlay(
  id: string,
  lines: readonly MapLine[],
  look: { color: string; casing: string; width: number },
): Overlay {
  const layer = { type: "line", source: id, layout: ROUND_LINE } as const;
  return {
    id,
    data: {
      type: "FeatureCollection",
      features: lines.flatMap((line) => colorRuns(line, look.color)),
    },
    layers: [
      {
        ...layer,
        id: `${id}-casing`,
        paint: {
          "line-color": look.casing,
          "line-width": look.width + CASING_WIDTH,
        },
      },
      {
        ...layer,
        id: `${id}-line`,
        paint: { "line-color": ["get", "color"], "line-width": look.width },
      },
    ],
  };
}

/** Shows the lines' direction. It has its own source, so that no line waits for the picture. */
export function arrowOverlay(lines: Overlay): Overlay {
  const id = `${lines.id}-arrows`;
  const arrows: Overlay["layers"][number] = {
    id,
    type: "symbol",
    source: id,
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": 70,
      "icon-image": ARROW.name,
      "icon-size": 1 / 3,
      // To the right of the line, so that a road ridden both ways shows both.
      "icon-offset": [0, 6],
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  };
  return { id, data: lines.data, layers: [arrows] };
}

export function dotOverlay(
  id: string,
  position: Position | null,
  look: { color: string; casing: string },
): Overlay {
  return {
    id,
    data: {
      type: "FeatureCollection",
      features: position
        ? [
            {
              type: "Feature",
              properties: {},
              geometry: { type: "Point", coordinates: toLngLat(position) },
            },
          ]
        : [],
    },
    layers: [
      {
        id: `${id}-dot`,
        type: "circle",
        source: id,
        paint: {
          "circle-radius": 7,
          "circle-color": look.color,
          "circle-stroke-width": CASING_WIDTH,
          "circle-stroke-color": look.casing,
        },
      },
    ],
  };
}
