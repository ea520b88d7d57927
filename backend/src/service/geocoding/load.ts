import { text } from "@ride-tracker/core/contract";
import { open } from "node:fs/promises";
import { setImmediate as otherWork } from "node:timers/promises";
import type { Db } from "../../database/tables";
import type { Region } from "../../mapdata/folder";
import type { Entry } from "../../mapdata/gazetteer";
import {
  clearPlaces,
  insertPlaces,
  isRegionIndexed,
  markRegionIndexed,
  type PlaceRecord,
} from "../../repository/places";
import { addressWordsOf, isTelling, wordsOf } from "./words";

/** Small, because the embedded database works on the thread that also serves requests. */
const BATCH_SIZE = 100;

const storableText = text(Infinity);
const storable = (value: string): string => storableText.parse(value);

function toRecord(entry: Entry, id: number): PlaceRecord {
  const words = wordsOf(entry.name);
  // "Linden Straße" is also found as "Lindenstraße".
  const joined = words.slice(1).map((word, index) => words[index] + word);
  const houses: PlaceRecord["houses"] = {};
  for (const [number, lat, lon] of entry.houses)
    for (const key of addressWordsOf(number))
      houses[key] ??= [storable(number), lat, lon];
  return {
    id,
    kind: entry.kind,
    name: storable(entry.name),
    locality: entry.localities.map(storable)[0] ?? null,
    nameTerms: [...words, ...joined],
    localityTerms: entry.localities.flatMap(wordsOf),
    wordCount: words.filter(isTelling).length,
    lat: entry.lat,
    lon: entry.lon,
    houses,
  };
}

/** Fills the address index from the region's file, unless it holds that region already. */
export async function loadAddressIndex(
  db: Db,
  region: Region,
  signal: AbortSignal,
): Promise<void> {
  if (await isRegionIndexed(db, region.id)) return;
  await clearPlaces(db);
  const file = await open(region.placesFile);
  try {
    const batch: PlaceRecord[] = [];
    let id = 0;
    for await (const line of file.readLines()) {
      if (batch.push(toRecord(JSON.parse(line), id++)) < BATCH_SIZE) continue;
      await insertPlaces(db, batch.splice(0));
      await otherWork();
      if (signal.aborted) return;
    }
    await insertPlaces(db, batch);
    await markRegionIndexed(db, region.id);
  } finally {
    await file.close();
  }
}
