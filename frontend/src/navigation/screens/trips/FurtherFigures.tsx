import { SECOND_MS } from "@ride-tracker/core/time";
import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Metric } from "../../../components";
import { useAverageCadence } from "../../../hooks/useRideAnalysis";
import { useRideTrack } from "../../../hooks/useRideTrack";
import { useFormat } from "../../../i18n";

export function ElapsedTime({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const sec = Math.round(
    (Date.parse(ride.endedAt) - Date.parse(ride.startedAt)) / SECOND_MS,
  );
  return (
    <Metric
      testID="ride-elapsed"
      label={t("trips.figure.elapsed")}
      figure={useFormat().duration(sec)}
    />
  );
}

export function AverageCadence({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const rpm = useAverageCadence(ride.id, useRideTrack(ride.id).data);
  return (
    <Metric
      testID="ride-cadence"
      label={t("trips.figure.avgCadence")}
      figure={useFormat().cadence(rpm ?? null)}
    />
  );
}
