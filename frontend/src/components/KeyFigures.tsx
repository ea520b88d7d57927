import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../i18n";
import { Metric, MetricGrid } from "./Metric";

export interface KeyFiguresProps {
  ride: { distanceM: number; movingSec: number | null; ascentM: number | null };
  /** A public ride's figures are rounded to whole kilometers and minutes. */
  rounded?: boolean;
}

/** The three figures that sum a ride up. */
export function KeyFigures({ ride, rounded }: KeyFiguresProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const one = format.distance(1000, 0);
  const underOne = {
    ...one,
    value: t("viewer.under", { distance: one.value }),
    text: t("viewer.under", { distance: one.text }),
  };
  return (
    <MetricGrid>
      <Metric
        label={t("trips.figure.distance")}
        figure={
          rounded && ride.distanceM === 0
            ? underOne
            : format.distance(ride.distanceM, rounded ? 0 : 1)
        }
      />
      <Metric
        label={t("trips.figure.time")}
        figure={format[rounded ? "roughDuration" : "duration"](ride.movingSec)}
      />
      <Metric
        label={t("trips.figure.ascent")}
        figure={format.height(ride.ascentM)}
      />
    </MetricGrid>
  );
}
