import type { Position } from "@ride-tracker/core/geo";
import { useMemo } from "react";
import type { MapLine } from "../../../components/map";
import { useAppSelector } from "../../../state/store";

/** The ride so far for a map, with nothing drawn across a pause. */
export function useOutline(): { track: MapLine[]; position?: Position } {
  const outline = useAppSelector((state) => state.recording.outline);
  return useMemo(() => {
    const track: { points: Position[] }[] = [];
    for (const point of outline) {
      if (point.afterPause || track.length === 0) track.push({ points: [] });
      track[track.length - 1].points.push(point);
    }
    return { track, position: outline.at(-1) };
  }, [outline]);
}
