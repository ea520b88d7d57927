import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components";
import { RepairNotice } from "../../../components/RepairNotice";
import { useFormat } from "../../../i18n";
import { RideFigures } from "../trips/RideFigures";
import { EndingChoice } from "./EndingChoice";
import type { RideSaving } from "./useSaveRide";
import { WaitingOffers } from "./WaitingOffers";

/** The figures that Save would store, and everything that they leave out or could. */
export function RideReview({
  ride,
  saving,
}: {
  ride: LiveRide;
  saving: RideSaving;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { figures, skipped } = saving.ending ?? ride;
  return (
    <>
      <RepairNotice />
      <WaitingOffers stretches={ride.waiting} />
      {ride.stops.length > 0 && <EndingChoice ride={ride} saving={saving} />}
      {ride.canSave && figures && <RideFigures ride={figures} />}
      {skipped.count > 0 && (
        <Notice
          icon="map-marker-off"
          message={t("recording.finish.gaps", {
            count: skipped.count,
            distance: format.shortDistance(skipped.distanceM).text,
          })}
        />
      )}
    </>
  );
}
