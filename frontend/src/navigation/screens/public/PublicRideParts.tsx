import type { PublicRide } from "@ride-tracker/core/contract";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyBox } from "../../../components";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";

/** With a time and no zone it is read as local, so it stays the same day for every visitor. */
export const noonOf = ({ date }: PublicRide): string => `${date}T12:00:00`;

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
