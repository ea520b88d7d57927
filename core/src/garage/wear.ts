import { COMPONENT_KINDS, type ComponentKind } from "../contract";
import { shownSoFar, toShown, type Units } from "../units";

export const DEFAULT_INTERVAL_KM: Record<ComponentKind, number | null> = {
  chain: 3000,
  cassette: 9000,
  tire_front: 5000,
  tire_rear: 5000,
  brake_pads: 2000,
  other: null,
};

/** The first usual part that a bike still lacks. */
export function nextKindToAdd(
  fitted: { kind: ComponentKind }[],
): ComponentKind {
  return (
    COMPONENT_KINDS.find(
      (kind) => !fitted.some((part) => part.kind === kind),
    ) ?? "other"
  );
}

const DUE_SOON_PERCENT = 90;

export type Wear = "ok" | "dueSoon" | "overdue";

/** Judged on the two figures that the rider sees, since an interval in miles is stored in whole kilometers. */
export function wearOf(
  kmSinceService: number,
  intervalKm: number,
  units: Units,
): Wear {
  const used = shownSoFar(kmSinceService, units);
  const interval = Math.round(toShown(intervalKm, "km", units));
  if (used >= interval) return "overdue";
  return used * 100 >= interval * DUE_SOON_PERCENT ? "dueSoon" : "ok";
}
