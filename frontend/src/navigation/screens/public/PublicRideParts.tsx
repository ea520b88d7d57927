import type { PublicRide } from "@ride-tracker/core/contract";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyBox, Metric, MetricGrid } from "../../../components";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

/** With a time and no zone it is read as local, so it stays the same day for every visitor. */
export const noonOf = ({ date }: PublicRide): string => `${date}T12:00:00`;

export function PublicFigures({ ride }: { ride: PublicRide }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MetricGrid>
      <Metric
        label={t("trips.figure.distance")}
        figure={format.distance(ride.distanceM, 0)}
      />
      <Metric
        label={t("trips.figure.time")}
        figure={format.duration(ride.movingSec)}
      />
      <Metric
        label={t("trips.figure.ascent")}
        figure={format.height(ride.ascentM)}
      />
    </MetricGrid>
  );
}

export function PublicMap({
  ride,
  large = false,
}: {
  ride: PublicRide;
  large?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const track = useMemo(
    () => ride.lines.map((points) => ({ points })),
    [ride.lines],
  );
  if (track.length === 0) return <EmptyBox message={t("viewer.noMap")} />;
  return (
    <RideMap
      accessibilityLabel={t("viewer.map")}
      track={track}
      interactive={large}
      style={{ height: large ? 380 : 180, borderRadius: radius.tile }}
    />
  );
}
