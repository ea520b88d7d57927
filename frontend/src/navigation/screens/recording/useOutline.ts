import type { Position } from "@ride-tracker/core/geo";
import { useMemo } from "react";
import type { MapLine } from "../../../components/map";
import { useAppSelector } from "../../../state/store";

/** The ride up to a time, for a map, with nothing drawn across a pause or a gap that was not ridden. */
export function useOutline(until = Infinity): {
  track: MapLine[];
  position?: Position;
} {
  const outline = useAppSelector((state) => state.recording.outline);
  return useMemo(() => {
    const shown = outline.filter(({ t }) => t <= until);
    const track: { points: Position[] }[] = [];
    shown.forEach((point, index) => {
      if (point.line !== shown[index - 1]?.line) track.push({ points: [] });
      track[track.length - 1].points.push(point);
    });
    return { track, position: shown.at(-1) };
  }, [outline, until]);
}
