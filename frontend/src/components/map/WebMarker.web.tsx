import type { Position } from "@ride-tracker/core/geo";
import type { Map as WebMap } from "maplibre-gl";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";
import type { MapLibrary } from "./mapLibrary.web";
import { MarkerPin } from "./MarkerPin";
import type { MapMarker } from "./types";

interface WebMarkerProps {
  library: MapLibrary;
  map: WebMap;
  marker: MapMarker;
  onPress: () => void;
  onMove?: (position: Position) => void;
}

export function WebMarker(props: WebMarkerProps): ReactElement {
  const { library, map, marker, onMove } = props;
  const [pin] = useState(() =>
    new library.Marker({ element: document.createElement("div") }).setLngLat(
      marker,
    ),
  );
  const press = useEffectEvent((event: Event) => {
    // Otherwise the map would also take it as a tap on the ground beneath.
    event.stopPropagation();
    props.onPress();
  });
  const drop = useEffectEvent(() => {
    const { lat, lng } = pin.getLngLat().wrap();
    onMove?.({ lat, lon: lng });
  });

  useEffect(() => {
    const listener = (event: Event): void => press(event);
    pin.getElement().addEventListener("click", listener);
    const dragging = pin.addTo(map).on("dragend", () => drop());
    return () => {
      pin.getElement().removeEventListener("click", listener);
      dragging.unsubscribe();
      pin.remove();
    };
  }, [pin, map]);

  const { lat, lon } = marker;
  const draggable = onMove !== undefined;
  useEffect(() => {
    pin.setLngLat({ lat, lon }).setDraggable(draggable);
  }, [pin, lat, lon, draggable]);

  return createPortal(<MarkerPin marker={marker} />, pin.getElement());
}
