import { TransformRequestManager } from "@maplibre/maplibre-react-native";
import { Platform } from "react-native";
import { API_URL } from "../../constants/config";

/** The phone's map is part of the app, so there is nothing to fetch. Call before the first map. */
export function preloadMap(): void {
  if (Platform.OS !== "ios") return;
  // Each new map asks MapLibre's own server for a style, and drops the request once it has ours.
  TransformRequestManager.addUrlTransform({
    id: "default-style",
    find: "^https://demotiles\\.maplibre\\.org/style\\.json.*",
    replace: `${API_URL}/health`,
  });
}
