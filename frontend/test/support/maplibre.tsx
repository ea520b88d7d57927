import { View } from "react-native";

// Each part becomes a plain view that keeps its props, found by `testID="map:<part>"`.
const part = (name) => (props) => <View {...props} testID={`map:${name}`} />;

export const Map = part("Map");
export const Camera = part("Camera");
export const GeoJSONSource = part("GeoJSONSource");
export const Layer = part("Layer");
export const ViewAnnotation = part("ViewAnnotation");
