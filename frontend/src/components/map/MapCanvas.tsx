import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as NativeMap,
  ViewAnnotation,
  type MapRef,
  type PressEvent,
} from "@maplibre/maplibre-react-native";
import type { Position } from "@ride-tracker/core/geo";
import {
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from "react";
import type { NativeSyntheticEvent } from "react-native";
import { MarkerPin } from "./MarkerPin";
import { ARROW, OVERLAY_TOLERANCE } from "./overlays";
import type { MapCanvasProps, Overlay } from "./types";
import { FOLLOW_GLIDE_MS, FOLLOW_ZOOM, toLngLat } from "./viewpoint";

const IMAGES = { [ARROW.name]: ARROW.asset };

function positionOf(event: NativeSyntheticEvent<PressEvent>): Position {
  const [lon, lat] = event.nativeEvent.lngLat;
  return { lat, lon };
}

// The source turns its data into text on every render, so an unchanged one must not render.
const OverlaySource = memo(function OverlaySource(overlay: Overlay) {
  return (
    <GeoJSONSource
      id={overlay.id}
      data={overlay.data}
      tolerance={OVERLAY_TOLERANCE}
    >
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { viewpoint, padding, onPress, onMarkerPress, onMarkerMove } = props;
  const follows = "center" in viewpoint;
  const [firstView] = useState(
    follows
      ? { ...viewpoint, padding, zoom: FOLLOW_ZOOM }
      : { ...viewpoint, padding },
  );
  const map = useRef<MapRef>(null);
  useImperativeHandle(props.ref, () => ({
    takePicture: async () =>
      (map.current as MapRef).createStaticMapImage({ output: "base64" }),
  }));
  return (
    <NativeMap
      ref={map}
      mapStyle={props.baseStyle}
      // Android cannot round the corners of the default surface view.
      androidView="texture"
      logo={false}
      compass={false}
      attribution={props.styleCredits}
      attributionPosition={{ bottom: 8, left: 8 }}
      dragPan={props.pan}
      touchZoom={props.zoom}
      doubleTapZoom={props.zoom}
      doubleTapHoldZoom={props.zoom}
      touchRotate={false}
      touchPitch={false}
      onPress={(event) => onPress?.(positionOf(event))}
      onRegionWillChange={({ nativeEvent }) =>
        nativeEvent.userInteraction && props.onPan()
      }
      onDidFinishRenderingMapFully={props.onSettled}
    >
      <Camera
        {...(props.isHeld ? {} : viewpoint)}
        initialViewState={firstView}
        padding={padding}
        duration={follows ? FOLLOW_GLIDE_MS : 0}
        easing={follows ? "linear" : undefined}
      />
      <Images images={IMAGES} />
      {props.overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {props.markers.map((marker, index) => (
        <ViewAnnotation
          // Android draws a pin to a bitmap once, so new text needs a new pin.
          key={`${index}-${marker.text}`}
          lngLat={toLngLat(marker)}
          draggable={onMarkerMove !== undefined}
          onDragEnd={(event) => onMarkerMove?.(index, positionOf(event))}
          onPress={(event) => {
            event.stopPropagation();
            onMarkerPress?.(index);
          }}
        >
          <MarkerPin marker={marker} />
        </ViewAnnotation>
      ))}
    </NativeMap>
  );
}
