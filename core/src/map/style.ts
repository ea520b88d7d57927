import { MAX_ZOOM, MIN_ZOOM } from "./tiles";

/** Every way has a contrast of 3 against land, woods and water. */
export const MAP_COLORS = {
  light: {
    land: "#F7F7F7",
    wood: "#E1E7DF",
    water: "#CCDCE8",
    stream: "#8FB2CE",
    road: "#787878",
    mainRoad: "#585858",
    cycleway: "#14704A",
    trail: "#7A6A55",
    railway: "#777777",
    label: "#111111",
  },
  dark: {
    land: "#141414",
    wood: "#1B241D",
    water: "#172A3A",
    stream: "#36597A",
    road: "#7C7C7C",
    mainRoad: "#A0A0A0",
    cycleway: "#3FBF8A",
    trail: "#A08E76",
    railway: "#7C7C7C",
    label: "#F2F2F2",
  },
};
export type MapTheme = keyof typeof MAP_COLORS;

/** As Valhalla numbers them, whose tiles stand in for a region that has none of its own. */
export const ROAD_CLASSES = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "service",
];
const TERTIARY = ROAD_CLASSES.indexOf("tertiary");
const SERVICE = ROAD_CLASSES.indexOf("service");

export const MAP_FONT = "noto";
export const tilesAddress = (origin: string): string =>
  `${origin}/tiles/{z}/{x}/{y}`;
export const glyphsAddress = (origin: string): string =>
  `${origin}/map/glyphs/{fontstack}/{range}`;

type Expression = unknown[];

const isKind = (...kinds: string[]): Expression => [
  "match",
  ["get", "kind"],
  kinds,
  true,
  false,
];
const isRoad = (from: number, to: number): Expression => [
  "all",
  ["!", ["has", "kind"]],
  [">=", ["get", "road_class"], from],
  ["<=", ["get", "road_class"], to],
];
const byZoom = (...stops: number[]): Expression => [
  "interpolate",
  ["exponential", 1.5],
  ["zoom"],
  ...stops,
];

function layer(id: string, type: string, from: string, rest: object): object {
  return { id, type, source: "region", "source-layer": from, ...rest };
}

/** `width` is that at street scale. */
function line(
  id: string,
  from: string,
  filter: Expression,
  color: string,
  width: number,
  dashes?: number[],
): object {
  return layer(id, "line", from, {
    filter,
    layout: { "line-cap": dashes ? "butt" : "round", "line-join": "round" },
    paint: {
      "line-color": color,
      // Thinner than a point, a line would lose its contrast.
      "line-width": byZoom(11, 1 + width / 12, 15, width, 19, width * 3),
      ...(dashes && { "line-dasharray": dashes }),
    },
  });
}

function layersIn(colors: (typeof MAP_COLORS)[MapTheme]): object[] {
  const area = (kind: "wood" | "water"): object =>
    layer(kind, "fill", "areas", {
      filter: isKind(kind),
      paint: { "fill-color": colors[kind] },
    });
  const names = (
    id: string,
    from: string,
    minzoom: number,
    layout: object,
  ): object =>
    layer(id, "symbol", from, {
      minzoom,
      filter: ["has", "name"],
      layout: {
        "text-field": ["get", "name"],
        "text-font": [MAP_FONT],
        ...layout,
      },
      paint: {
        "text-color": colors.label,
        "text-halo-color": colors.land,
        "text-halo-width": 2,
      },
    });
  const alongLine = { "symbol-placement": "line", "text-size": 12 };
  return [
    {
      id: "land",
      type: "background",
      paint: { "background-color": colors.land },
    },
    area("wood"),
    area("water"),
    line("streams", "lines", isKind("stream"), colors.stream, 1.2),
    line("rivers", "lines", isKind("river"), colors.stream, 3),
    line("railways", "lines", isKind("railway"), colors.railway, 1.2),
    line("sleepers", "lines", isKind("railway"), colors.railway, 6, [0.2, 2]),
    line("paths", "edges", isKind("path"), colors.trail, 1.4, [1, 1.5]),
    line("tracks", "edges", isKind("track"), colors.trail, 1.8, [4, 1.5]),
    line("driveways", "edges", isRoad(SERVICE, SERVICE), colors.road, 1.2),
    line(
      "streets",
      "edges",
      isRoad(TERTIARY + 1, SERVICE - 1),
      colors.road,
      2.4,
    ),
    line("main-roads", "edges", isRoad(0, TERTIARY), colors.mainRoad, 4.5),
    line("cycleways", "edges", isKind("cycleway"), colors.cycleway, 2.4),
    names("water-names", "lines", 13, alongLine),
    names("street-names", "edges", 13, alongLine),
    names("place-names", "places", MIN_ZOOM, {
      "text-size": ["-", 17, ["get", "rank"]],
      "symbol-sort-key": ["get", "rank"],
    }),
  ];
}

/** The base map as a MapLibre style, with all its addresses on the server at `origin`. */
export function baseMapStyle(origin: string, theme: MapTheme): object {
  return {
    version: 8,
    glyphs: glyphsAddress(origin),
    sources: {
      region: {
        type: "vector",
        tiles: [tilesAddress(origin)],
        minzoom: MIN_ZOOM,
        maxzoom: MAX_ZOOM,
        attribution: "© OpenStreetMap contributors",
      },
    },
    layers: layersIn(MAP_COLORS[theme]),
  };
}
