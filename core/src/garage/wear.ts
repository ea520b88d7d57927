import { COMPONENT_KINDS, type ComponentKind } from "../contract";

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

export function wearOf(metersSinceService: number, intervalKm: number): Wear {
  const intervalM = intervalKm * 1000;
  if (metersSinceService >= intervalM) return "overdue";
  return metersSinceService * 100 >= intervalM * DUE_SOON_PERCENT
    ? "dueSoon"
    : "ok";
}
