import type { Stored } from "@ride-tracker/core/store";
import { isGone } from "@ride-tracker/core/sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice, Skeleton } from "../../../components";
import { ElevationChart } from "../../../components/ElevationChart";
import { useRideAnalysis } from "../../../hooks/useRideAnalysis";
import { useRideTrack } from "../../../hooks/useRideTrack";
import { isUnreachable } from "../../../i18n/errorText";
import { MAP_HEIGHT, SpeedMap } from "./SpeedMap";
import { ZoneBars } from "./ZoneBars";

/** The parts that need the ride's points, which may still be on the server. */
export function TrackSections({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const track = useRideTrack(ride.id);
  const { sketch, zones } = useRideAnalysis(ride, track.data);
  const retry = (): void => void track.refetch();

  if (isGone(track.error))
    return (
      <Notice
        icon="map-marker-off-outline"
        message={t("trips.detail.trackGone")}
      />
    );
  if (isUnreachable(track.error))
    return (
      <Notice
        icon="wifi-off"
        message={t("trips.detail.trackOffline")}
        actions={[{ label: t("common.retry"), onPress: retry }]}
      />
    );
  if (track.error) return <ErrorNotice error={track.error} onRetry={retry} />;
  if (!sketch) return <Skeleton height={MAP_HEIGHT} />;
  return (
    <>
      <SpeedMap sketch={sketch} />
      <ElevationChart profile={sketch.profile} />
      {zones && <ZoneBars zones={zones} />}
    </>
  );
}
