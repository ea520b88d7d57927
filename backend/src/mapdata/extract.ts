import type { Bounds } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import { eachElement, type Tags } from "./osm";

const LANDMARK_KEYS = ["place", "amenity", "tourism", "leisure", "natural"];
const KEYS = [
  ...LANDMARK_KEYS,
  ...["name", "highway", "railway"],
  ...["addr:housenumber", "addr:street", "addr:place", "addr:city"],
];

/** A street, an address, or a named place, reduced to one point. */
export interface Feature extends Position {
  tags: Tags;
}

export interface Extract {
  /** Around the ends of all roads and paths. */
  bounds: Bounds;
  features: Feature[];
}

export function isLandmark(tags: Tags): boolean {
  return tags.railway === "station" || LANDMARK_KEYS.some((key) => tags[key]);
}

function isSearchable(tags: Tags): boolean {
  if (tags["addr:housenumber"]) return true;
  return Boolean(tags.name && (tags.highway || isLandmark(tags)));
}

/** Reads ways first and nodes second, so that only the nodes that matter are kept. */
export async function readExtract(file: string): Promise<Extract> {
  const waysAtNode = new Map<number, Tags[]>();
  const roadEnds = new Set<number>();
  await eachElement(
    file,
    { node: false, way: KEYS, relation: false },
    (way) => {
      if (way.type !== "way" || !way.tags) return;
      const { refs, tags } = way;
      if (tags.highway) roadEnds.add(refs[0]).add(refs[refs.length - 1]);
      if (!isSearchable(tags)) return;
      const middle = refs[refs.length >> 1];
      waysAtNode.set(middle, [...(waysAtNode.get(middle) ?? []), tags]);
    },
  );

  const features: Feature[] = [];
  let [west, south, east, north] = [180, 90, -180, -90];
  await eachElement(
    file,
    { node: KEYS, way: false, relation: false },
    (node) => {
      if (node.type !== "node") return;
      const { id, lat, lon } = node;
      for (const tags of waysAtNode.get(id) ?? [])
        features.push({ lat, lon, tags });
      // On a node, `highway` marks a bus stop or a junction, not a street.
      const tags = node.tags && { ...node.tags, highway: undefined };
      if (tags && isSearchable(tags)) features.push({ lat, lon, tags });
      if (!roadEnds.has(id)) return;
      [west, east] = [Math.min(west, lon), Math.max(east, lon)];
      [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    },
  );
  if (west > east) throw new Error("it holds no roads");
  return { bounds: [west, south, east, north], features };
}
