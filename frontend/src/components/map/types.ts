import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  LngLat,
  LngLatBounds,
  StyleSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-react-native";
import type { Position } from "@ride-tracker/core/geo";
import type { Ref } from "react";

/** One unbroken stretch of a track or route. */
export interface MapLine {
  points: readonly Position[];
  /** `colors[i]` paints the step from point `i` to point `i + 1`. */
  colors?: readonly string[];
}

export interface MapMarker extends Position {
  /** A number or a letter, drawn on the pin. */
  text: string;
  accessibilityLabel: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type Viewpoint = { bounds: LngLatBounds } | { center: LngLat };

/** A GeoJSON source and the layers that draw it, above the base map. */
export interface Overlay {
  id: string;
  data: GeoJSON.FeatureCollection;
  layers: (
    LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
  )[];
}

export interface MapCanvasHandle {
  /** The address of a picture of what is drawn. */
  takePicture(): Promise<string>;
}

/** What the phone's map and the browser's both take. */
export interface MapCanvasProps {
  /** Only the phone's map has a handle. */
  ref?: Ref<MapCanvasHandle>;
  baseStyle: StyleSpecification;
  /** Shows the library's own control for the credits that the style names. */
  styleCredits: boolean;
  overlays: readonly Overlay[];
  markers: readonly MapMarker[];
  viewpoint: Viewpoint;
  /** The rider has moved the map, so it stays where it is. */
  isHeld: boolean;
  onPan: () => void;
  padding: MapPadding;
  pan: boolean;
  zoom: boolean;
  onPress?: (position: Position) => void;
  onMarkerPress?: (index: number) => void;
  onMarkerMove?: (index: number, position: Position) => void;
  /** Everything in view has been drawn. */
  onSettled: () => void;
}
