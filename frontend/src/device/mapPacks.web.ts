import type { Bounds } from "@ride-tracker/core/contract";
import {
  glyphsAddress,
  MAP_FONT,
  tilesAddress,
  tilesIn,
  ZOOMS,
} from "@ride-tracker/core/map";
import { API_URL } from "../constants/config";

// Each pack is a cache, which the service worker answers from. A page without https has neither.

const PREFIX = "map ";
/** Latin, Cyrillic and punctuation. The browser draws other letters in a font of its own. */
const GLYPH_RANGES = ["0-255", "256-511", "1024-1279", "8192-8447"];

async function isFilled(cacheName: string): Promise<boolean> {
  return (await (await caches.open(cacheName)).keys()).length > 0;
}

export async function listMapPacks(): Promise<string[]> {
  const names: string[] = [];
  for (const cacheName of (await globalThis.caches?.keys()) ?? []) {
    if (!cacheName.startsWith(PREFIX)) continue;
    if (await isFilled(cacheName)) names.push(cacheName.slice(PREFIX.length));
    else await caches.delete(cacheName);
  }
  return names;
}

/** All or nothing. */
export async function addMapPack(name: string, bounds: Bounds): Promise<void> {
  const fill = (address: string, values: object): Request =>
    new Request(
      address.replace(/{(\w+)}/g, (_, key: string) =>
        String(Reflect.get(values, key)),
      ),
      { cache: "no-cache" },
    );
  const cache = await globalThis.caches?.open(PREFIX + name);
  await cache?.addAll([
    ...ZOOMS.flatMap((zoom) => [...tilesIn(bounds, zoom)]).map((tile) =>
      fill(tilesAddress(API_URL), tile),
    ),
    ...GLYPH_RANGES.map((range) =>
      fill(glyphsAddress(API_URL), { fontstack: MAP_FONT, range }),
    ),
  ]);
}

export async function removeMapPack(name: string): Promise<void> {
  await caches.delete(PREFIX + name);
}

export async function resumeMapPacks(): Promise<void> {}
