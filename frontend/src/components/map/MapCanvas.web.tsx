import { useQuery } from "@tanstack/react-query";
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as WebMap,
  StyleSpecification,
} from "maplibre-gl";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { arrowImage, loadMapLibrary, type MapLibrary } from "./mapLibrary.web";
import { ARROW, OVERLAY_TOLERANCE } from "./overlays";
import type { MapCanvasProps, Overlay } from "./types";
import { FOLLOW_GLIDE_MS, FOLLOW_ZOOM } from "./viewpoint";
import { WebMarker } from "./WebMarker.web";

const FILL = { position: "absolute", inset: 0 } as const;

function createMap(
  library: MapLibrary,
  container: HTMLElement,
  { baseStyle, viewpoint, padding, pan, zoom, styleCredits }: MapCanvasProps,
): WebMap {
  const map = new library.Map({
    container,
    style: baseStyle as StyleSpecification,
    ...("center" in viewpoint
      ? { center: viewpoint.center, zoom: FOLLOW_ZOOM }
      : { bounds: viewpoint.bounds, fitBoundsOptions: { padding } }),
    interactive: pan || zoom,
    dragPan: pan,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  if (styleCredits)
    map.addControl(new library.AttributionControl(), "bottom-left");
  // A tile that cannot be fetched leaves bare land, which needs no report.
  map.on("error", (event) => "tile" in event || console.warn(event.error));
  map.once("style.load", () => map.addImage(ARROW.name, arrowImage));
  return map;
}

function WebOverlay({ map, overlay }: { map: WebMap; overlay: Overlay }): null {
  useEffect(() => {
    const { id, data, layers } = overlay;
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
      return;
    }
    map.addSource(id, { type: "geojson", data, tolerance: OVERLAY_TOLERANCE });
    for (const layer of layers) map.addLayer(layer as LayerSpecification);
  }, [map, overlay]);
  return null;
}

/** Keeps the style and gestures that it was mounted with. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { viewpoint, padding, isHeld } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const { data: library } = useQuery({
    queryKey: ["mapLibrary"],
    queryFn: loadMapLibrary,
    structuralSharing: false,
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: Infinity,
  });

  const press = useEffectEvent((lat: number, lon: number) =>
    props.onPress?.({ lat, lon }),
  );
  const settle = useEffectEvent(() => props.onSettled());
  const pan = useEffectEvent(() => props.onPan());
  const open = useEffectEvent((): WebMap | null => {
    if (!library || !container.current) return null;
    try {
      return createMap(library, container.current, props);
    } catch (error) {
      // A browser without WebGL loses the map, and keeps the screen around it.
      console.warn(error);
      return null;
    }
  });
  useEffect(() => {
    const opened = open();
    if (!opened) return;
    opened.once("style.load", () => setMap(opened));
    opened.on("click", ({ lngLat }) => press(lngLat.lat, lngLat.wrap().lng));
    opened.on("movestart", ({ originalEvent }) => originalEvent && pan());
    return () => opened.remove();
  }, [library]);

  useEffect(() => {
    if (!map || isHeld) return;
    const look = (): void => {
      if ("bounds" in viewpoint)
        map.fitBounds(viewpoint.bounds, { padding, animate: false });
      else map.easeTo({ ...viewpoint, padding, duration: FOLLOW_GLIDE_MS });
    };
    look();
    return map.on("resize", look).unsubscribe;
  }, [map, viewpoint, padding, isHeld]);

  useEffect(() => map?.on("idle", () => settle()).unsubscribe, [map]);

  return (
    <div ref={container} style={FILL}>
      {map &&
        props.overlays.map((overlay) => (
          <WebOverlay key={overlay.id} map={map} overlay={overlay} />
        ))}
      {map &&
        library &&
        props.markers.map((marker, index) => (
          <WebMarker
            key={index}
            library={library}
            map={map}
            marker={marker}
            onPress={() => props.onMarkerPress?.(index)}
            onMove={props.onMarkerMove?.bind(null, index)}
          />
        ))}
    </div>
  );
}
