import type { LineLayerSpecification } from "@maplibre/maplibre-react-native";
import type { Position } from "@ride-tracker/core/geo";
import type { MapLine, Overlay } from "./types";
import { toLngLat } from "./viewpoint";

/** The libraries' simplification would drop short coloured steps when zoomed out. */
export const OVERLAY_TOLERANCE = 0;

const CASING_WIDTH = 3;
export const ROUND_LINE: LineLayerSpecification["layout"] = {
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
