import type { RideFigures as Figures } from "@ride-tracker/core/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Metric, MetricGrid } from "../../../components";
import { useFormat } from "../../../i18n";

export function RideFigures({
  ride,
}: {
  ride: Omit<Figures, "splits">;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    ["distance", format.distance(ride.distanceM)],
    ["time", format.duration(ride.movingSec)],
    ["ascent", format.height(ride.ascentM)],
    ["avgSpeed", format.speed(ride.avgKmh)],
    ["maxSpeed", format.speed(ride.maxKmh)],
    ["calories", format.energy(ride.kcal)],
    ["avgHr", format.heartRate(ride.avgHr)],
    ["maxHr", format.heartRate(ride.maxHr)],
    ["avgPower", format.power(ride.avgPowerW)],
  ] as const;
  return (
    <MetricGrid>
      {figures.map(([name, figure]) => (
        <Metric
          key={name}
          testID={`ride-${name}`}
          label={t(`trips.figure.${name}`)}
          figure={figure}
        />
      ))}
    </MetricGrid>
  );
}
