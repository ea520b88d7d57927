import type {
  FilterSpecification,
  LineLayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from "@maplibre/maplibre-react-native";
import { ROUND_LINE } from "./overlays";

export interface BaseMapColors {
  mapLand: string;
  mapRoad: string;
  mapMainRoad: string;
}

// Valhalla's road classes run from 0 (motorway) to 7 (service roads and paths).
const TERTIARY = 4;
const SERVICE_OR_PATH = 7;

function roads(
  id: string,
  filter: FilterSpecification,
  color: string,
  width: number,
): LineLayerSpecification {
  return {
    id,
    type: "line",
    source: "roads",
    "source-layer": "edges",
    filter,
    layout: ROUND_LINE,
    paint: {
      "line-color": color,
      "line-width": [
        "interpolate",
        ["exponential", 1.5],
        ["zoom"],
        9,
        width * 0.2,
        15,
        width,
        19,
        width * 4,
      ],
    },
  };
}

/** Roads on bare land, or the land alone. It has no labels, so it needs no fonts. */
export function plainStyle(
  colors: BaseMapColors,
  tiles: VectorSourceSpecification | null,
): StyleSpecification {
  const land: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [
      {
        id: "land",
        type: "background",
        paint: { "background-color": colors.mapLand },
      },
    ],
  };
  if (!tiles) return land;
  const roadClass: ["get", string] = ["get", "road_class"];
  return {
    ...land,
    sources: { roads: tiles },
    layers: [
      ...land.layers,
      roads("paths", ["==", roadClass, SERVICE_OR_PATH], colors.mapRoad, 1.2),
      roads(
        "streets",
        ["all", [">", roadClass, TERTIARY], ["<", roadClass, SERVICE_OR_PATH]],
        colors.mapRoad,
        3,
      ),
      roads("main-roads", ["<=", roadClass, TERTIARY], colors.mapMainRoad, 5),
    ],
  };
}
