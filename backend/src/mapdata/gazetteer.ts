import {
  metersBetween,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from "@ride-tracker/core/geo";
import KDBush from "kdbush";
import { isLandmark, type Feature } from "./extract";

export type House = [number: string, lat: number, lon: number];

/** One line of the address index: a place, or a street with its houses. */
export interface Entry extends Position {
  kind: "settlement" | "landmark" | "street";
  name: string;
  /** What it is said to be in: the postal town first, if known, then the nearest settlement. */
  localities: string[];
  houses: House[];
}

/** How far each kind of settlement typically reaches from its center. */
const REACH_M: Partial<Record<string, number>> = {
  city: 6000,
  town: 2500,
  village: 1000,
  hamlet: 300,
};
const SETTLEMENT_SEARCH_M = 15_000;
/** Pieces with one name that lie further apart than this are different streets. */
const SAME_STREET_M = 3000;
const MAX_NAME_LENGTH = 200;

const reachOf = ({ tags }: Feature): number => REACH_M[tags.place ?? ""] ?? 0;

function settlementFinder(
  features: Feature[],
): (feature: Feature) => string | undefined {
  const settlements = features.filter((f) => f.tags.name && reachOf(f));
  const index = new KDBush(settlements.length);
  for (const { lon, lat } of settlements) index.add(lon, lat);
  index.finish();
  return (feature) => {
    const { lat, lon } = feature;
    const height = SETTLEMENT_SEARCH_M / METERS_PER_DEGREE;
    const width = height / Math.cos(lat * RADIANS_PER_DEGREE);
    let nearest: Feature | undefined;
    let least = Infinity;
    for (const id of index.range(
      lon - width,
      lat - height,
      lon + width,
      lat + height,
    )) {
      const settlement = settlements[id];
      if (reachOf(settlement) <= reachOf(feature)) continue;
      const reaches = metersBetween(feature, settlement) / reachOf(settlement);
      if (reaches < least) [nearest, least] = [settlement, reaches];
    }
    return nearest?.tags.name;
  };
}

const rounded = (degrees: number): number => Number(degrees.toFixed(6));

/** Joins the pieces of each street, and hangs its houses on it. */
export function buildGazetteer(features: Feature[]): Entry[] {
  const findSettlement = settlementFinder(features);
  const namesakes = new Map<string, Entry[]>();

  function entryFor(kind: Entry["kind"], name: string, at: Feature): Entry {
    const settlement = findSettlement(at);
    const key = `${kind}\n${name}\n${settlement}`;
    const known = namesakes.get(key) ?? [];
    namesakes.set(key, known);
    let entry = known.find((e) => metersBetween(e, at) < SAME_STREET_M);
    if (!entry) {
      entry = {
        kind,
        name: name.slice(0, MAX_NAME_LENGTH),
        localities: settlement ? [settlement] : [],
        lat: rounded(at.lat),
        lon: rounded(at.lon),
        houses: [],
      };
      known.push(entry);
    }
    const town = at.tags["addr:city"];
    if (town && entry.localities.length < 2 && !entry.localities.includes(town))
      entry.localities.unshift(town);
    return entry;
  }

  for (const feature of features) {
    const { name, highway, place } = feature.tags;
    if (name && highway) entryFor("street", name, feature);
    else if (name && isLandmark(feature.tags))
      entryFor(place ? "settlement" : "landmark", name, feature);
  }
  // Second, so that a street's own point lies on the street and not on a house.
  for (const feature of features) {
    const { tags, lat, lon } = feature;
    const street = tags["addr:street"] ?? tags["addr:place"];
    const number = tags["addr:housenumber"];
    if (!street || !number) continue;
    const { houses } = entryFor("street", street, feature);
    houses.push([number, rounded(lat), rounded(lon)]);
  }
  return [...namesakes.values()].flat();
}
