import { OfflineManager } from "@maplibre/maplibre-react-native";
import type { Bounds } from "@ride-tracker/core/contract";
import { MAX_ZOOM, MIN_ZOOM } from "@ride-tracker/core/map";
import { API_URL } from "../constants/config";

const ignore = (): void => undefined;

/** The names of the parts of the base map that are kept for use offline. */
export async function listMapPacks(): Promise<string[]> {
  return (await OfflineManager.getPacks()).map(({ metadata }) =>
    String(metadata.name),
  );
}

/** MapLibre downloads it by itself, and waits out a lost connection. */
export async function addMapPack(name: string, bounds: Bounds): Promise<void> {
  await OfflineManager.createPack(
    {
      // Tiles and letters are kept by their addresses, which the app's own style shares.
      mapStyle: `${API_URL}/map/style.json`,
      bounds,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      metadata: { name },
    },
    ignore,
    ignore,
  );
}

export async function removeMapPack(name: string): Promise<void> {
  for (const { id, metadata } of await OfflineManager.getPacks())
    if (metadata.name === name) await OfflineManager.deletePack(id);
}

/** A download does not outlive the app's process. */
export async function resumeMapPacks(): Promise<void> {
  for (const pack of await OfflineManager.getPacks())
    if ((await pack.status()).state !== "complete") await pack.resume();
}
