import { MAX_ZOOM, MIN_ZOOM, ROAD_CLASSES } from "@ride-tracker/core/map";
import type { Tags } from "./osm";

export const MAP_KEYS = [
  ...["name", "highway", "bicycle", "area", "tunnel", "service"],
  ...["railway", "waterway", "natural", "landuse", "place"],
];

/** How something is drawn: in which layer of the tiles, from which zoom on, and with what properties. */
export interface Drawing {
  layer: "edges" | "lines" | "areas" | "places";
  minZoom: number;
  properties: Record<string, string | number | undefined>;
}

const ZOOM_OF_ROAD_CLASS = [7, 7, 7, 8, 9, 10, 11, 12];
const MINOR_CLASS = ROAD_CLASSES.length - 1;
const PATHS = ["path", "footway", "bridleway", "steps", "pedestrian"];
const RAILWAYS = ["rail", "light_rail", "narrow_gauge"];
/** Largest first. */
const ZOOM_OF_PLACE = new Map([
  ["city", MIN_ZOOM],
  ["town", 8],
  ["village", 10],
  ["suburb", 11],
  ["hamlet", 12],
]);

const isOneOf = (value: string | undefined, values: string[]): boolean =>
  values.includes(value ?? "");

function wayDrawing({ highway = "", bicycle, name }: Tags): Drawing | null {
  const minor = (kind: string, minZoom: number): Drawing => ({
    layer: "edges",
    minZoom,
    properties: { road_class: MINOR_CLASS, kind, name },
  });
  const isPath = PATHS.includes(highway);
  if (highway === "cycleway" || (isPath && bicycle === "designated"))
    return minor("cycleway", 10);
  if (highway === "track") return minor("track", 12);
  if (isPath) return minor("path", MAX_ZOOM);
  const road_class = ROAD_CLASSES.indexOf(
    highway
      .replace(/_link$/, "")
      .replace(/^(living_street|road)$/, "residential"),
  );
  if (road_class < 0) return null;
  const minZoom = ZOOM_OF_ROAD_CLASS[road_class];
  return { layer: "edges", minZoom, properties: { road_class, name } };
}

export function lineDrawing(tags: Tags): Drawing | null {
  const { highway, railway, waterway, natural, service, tunnel } = tags;
  const line = (kind: string, minZoom: number, name?: string): Drawing => ({
    layer: "lines",
    minZoom,
    properties: { kind, name },
  });
  if (highway) return tags.area === "yes" ? null : wayDrawing(tags);
  if (tunnel && tunnel !== "no") return null;
  if (isOneOf(railway, RAILWAYS))
    return line("railway", service ? MAX_ZOOM : 9);
  if (natural === "coastline") return line("river", MIN_ZOOM);
  if (isOneOf(waterway, ["river", "canal"])) return line("river", 9, tags.name);
  return waterway === "stream" ? line("stream", 12, tags.name) : null;
}

/** The zoom is that of the largest; a small area waits until it would be seen. */
export function areaDrawing({
  natural,
  landuse,
  waterway,
}: Tags): Drawing | null {
  const isWater =
    natural === "water" || waterway === "riverbank" || landuse === "reservoir";
  if (!isWater && natural !== "wood" && landuse !== "forest") return null;
  const kind = isWater ? "water" : "wood";
  return {
    layer: "areas",
    minZoom: isWater ? MIN_ZOOM : 9,
    properties: { kind },
  };
}

export function placeDrawing({ place = "", name }: Tags): Drawing | null {
  const minZoom = ZOOM_OF_PLACE.get(place);
  if (!name || !minZoom) return null;
  const rank = [...ZOOM_OF_PLACE.keys()].indexOf(place);
  return { layer: "places", minZoom, properties: { name, rank } };
}
