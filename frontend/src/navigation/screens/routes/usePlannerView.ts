import type { PlannedRoute } from "@ride-tracker/core/contract";
import { useState } from "react";

interface PlannerView {
  fitKey: number;
  /** For a stop that may be out of sight: shows it now, and its route when that comes. */
  refit(): void;
  /** For a tap or a drag, under which the map must not move. A new round trip is still shown whole. */
  hold(): void;
}

/** Decides when the planner's map is fitted to what it shows. */
export function usePlannerView(route: PlannedRoute | undefined): PlannerView {
  const [view, setView] = useState({ fitKey: 0, held: false, route });
  if (route !== view.route) {
    const fits = route && (!view.held || route.mode === "loop");
    setView({ ...view, route, fitKey: view.fitKey + (fits ? 1 : 0) });
  }
  return {
    fitKey: view.fitKey,
    refit: () => setView({ ...view, held: false, fitKey: view.fitKey + 1 }),
    hold: () => setView({ ...view, held: true }),
  };
}
