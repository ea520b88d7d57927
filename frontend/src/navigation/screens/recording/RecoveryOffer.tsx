import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "../../../components";
import { rideControls } from "../../../recorder";
import { reportFailure } from "./reportFailure";
import { RideReview } from "./RideReview";
import { RideHeadline, RideOutline } from "./RideSummary";
import { SaveFooter, SaveRideButton } from "./SaveFooter";
import { useSaveRide } from "./useSaveRide";

export function RecoveryOffer({ ride }: { ride: LiveRide }): ReactNode {
  const { t } = useTranslation();
  const saving = useSaveRide(ride);
  const { canSave } = ride;
  return (
    <Screen
      back="down"
      backLabel={t("recording.minimize")}
      footer={
        <SaveFooter saving={saving}>
          {canSave && (
            <SaveRideButton
              saving={saving}
              then="list"
              variant="plain"
              label={t("common.save")}
            />
          )}
          <Button
            size="medium"
            icon="play"
            label={t("recording.resume")}
            disabled={saving.save.isPending}
            onPress={() => reportFailure(rideControls.resume())}
          />
        </SaveFooter>
      }
    >
      <RideHeadline
        ride={ride}
        headline={t(
          canSave
            ? "recording.recovery.headline"
            : "recording.recovery.emptyHeadline",
        )}
        message={t(
          canSave
            ? "recording.recovery.message"
            : "recording.recovery.emptyMessage",
        )}
      />
      <RideReview ride={ride} saving={saving} />
      <RideOutline until={saving.ending?.t} />
    </Screen>
  );
}
