import type { RideFigures as Figures } from "@ride-tracker/core/contract";
import type { PropsWithChildren, ReactNode } from "react";
import { Metric, MetricGrid } from "../../../components";
import { FIGURE_NAMES, useRideFigure } from "../../../i18n/rideFigures";

export function RideFigures({
  ride,
  children,
}: PropsWithChildren<{ ride: Omit<Figures, "splits"> }>): ReactNode {
  const figureOf = useRideFigure(ride);
  return (
    <MetricGrid>
      {FIGURE_NAMES.map((name) => (
        <Metric key={name} testID={`ride-${name}`} {...figureOf(name)} />
      ))}
      {children}
    </MetricGrid>
  );
}
