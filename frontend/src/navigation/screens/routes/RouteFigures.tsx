import type { Route } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Metric, MetricGrid } from "../../../components";
import { useFormat } from "../../../i18n";

export function RouteFigures({
  route: { distanceM, ascentM },
  size,
}: {
  route: Pick<Route, "distanceM" | "ascentM">;
  size?: "stat";
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MetricGrid columns={2}>
      <Metric
        testID="route-distance"
        size={size}
        label={t("trips.figure.distance")}
        figure={format.distance(distanceM)}
      />
      <Metric
        size={size}
        label={t("trips.figure.ascent")}
        figure={
          ascentM === null ? t("routes.ascentUnknown") : format.height(ascentM)
        }
      />
    </MetricGrid>
  );
}
