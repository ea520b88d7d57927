import type { RideFigures as Figures } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { Metric, MetricGrid } from "../../../components";
import { FIGURE_NAMES, useRideFigure } from "../../../i18n/rideFigures";

export function RideFigures({
  ride,
}: {
  ride: Omit<Figures, "splits">;
}): ReactNode {
  const figureOf = useRideFigure(ride);
  return (
    <MetricGrid>
      {FIGURE_NAMES.map((name) => (
        <Metric key={name} testID={`ride-${name}`} {...figureOf(name)} />
      ))}
    </MetricGrid>
  );
}
