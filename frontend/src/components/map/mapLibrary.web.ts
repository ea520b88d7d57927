import "maplibre-gl/dist/maplibre-gl.css";
import { Asset } from "expo-asset";
import { ARROW } from "./overlays";

export type MapLibrary = typeof import("maplibre-gl");

/** Loaded with the library. */
export const arrowImage = new Image();

let loading: Promise<MapLibrary> | null = null;

async function load(): Promise<MapLibrary> {
  const library = await import("maplibre-gl");
  arrowImage.src = Asset.fromModule(ARROW.asset).uri;
  await arrowImage.decode();
  // Put there by publishMapWorker.js.
  const worker = await fetch(`/map/worker-${library.getVersion()}.mjs`);
  if (!worker.ok) throw new Error("The map's worker could not be loaded.");
  // Held in memory, because the first map may open with no connection.
  library.setWorkerUrl(URL.createObjectURL(await worker.blob()));
  // Otherwise each map that opens alone would wait for a new worker.
  library.prewarm();
  return library;
}

/** A load that failed is tried again by the next call. */
export function loadMapLibrary(): Promise<MapLibrary> {
  loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  });
  return loading;
}

/** Fetches the map's code ahead of a ride that may begin offline. */
export function preloadMap(): void {
  loadMapLibrary().catch(() => {
    addEventListener("online", preloadMap, { once: true });
  });
}
