import type { RoutePoint } from "@ride-tracker/core/contract";
import { toPosition, type Position } from "@ride-tracker/core/geo";
import { useMemo, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RideMap } from "../../../components/map";

interface RouteMapProps extends Omit<
  ComponentProps<typeof RideMap>,
  "accessibilityLabel"
> {
  geometry: readonly RoutePoint[] | undefined;
  stops: readonly Position[];
}

/** A route with its numbered stops. */
export function RouteMap({
  geometry,
  stops,
  ...map
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const route = useMemo(
    () => (geometry ? [{ points: geometry.map(toPosition) }] : []),
    [geometry],
  );
  const markers = stops.map(({ lat, lon }, index) => ({
    lat,
    lon,
    text: String(index + 1),
    accessibilityLabel: t("routes.stop", { number: index + 1 }),
  }));
  return (
    <RideMap
      {...map}
      accessibilityLabel={t("routes.map")}
      route={route}
      markers={markers}
    />
  );
}
