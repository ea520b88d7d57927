export { preloadMap } from "./mapLibrary";
export { RideMap } from "./RideMap";
export type { MapLine, MapMarker } from "./types";
