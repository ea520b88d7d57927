import { useImperativeHandle } from "react";
import { View } from "react-native";

// Each part becomes a plain view that keeps its props, found by `testID="map:<part>"`.
const part = (name) => (props) => <View {...props} testID={`map:${name}`} />;

const MapPart = part("Map");
export function Map({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    createStaticMapImage: async () => "data:image/png;base64,",
  }));
  return <MapPart {...props} />;
}
export const Camera = part("Camera");
export const GeoJSONSource = part("GeoJSONSource");
export const Images = part("Images");
export const Layer = part("Layer");
export const ViewAnnotation = part("ViewAnnotation");

export { OfflineManager } from "./maplibreOffline";

const transforms = [];
export const TransformRequestManager = {
  addUrlTransform: (transform) => void transforms.push(transform),
};

/** Where a map's request for `url` goes. */
export const requestedUrl = (url) =>
  transforms.reduce(
    (at, { find, replace }) => at.replace(new RegExp(find), replace),
    url,
  );
