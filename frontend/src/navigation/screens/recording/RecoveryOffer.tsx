import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar, Button, Screen } from "../../../components";
import { rideControls } from "../../../recorder";
import { RideFigures } from "../trips/RideFigures";
import { DiscardRide } from "./DiscardRide";
import { reportFailure } from "./reportFailure";
import { RideHeadline, RideOutline } from "./RideSummary";

export function RecoveryOffer({ ride }: { ride: LiveRide }): ReactNode {
  const { t } = useTranslation();
  const kept = ride.hasFix;
  return (
    <Screen
      back="down"
      backLabel={t("recording.minimize")}
      footer={
        <ActionBar>
          {kept && (
            <Button
              size="medium"
              variant="plain"
              label={t("common.save")}
              onPress={() => reportFailure(rideControls.stop())}
            />
          )}
          <Button
            size="medium"
            icon="play"
            label={t("recording.resume")}
            onPress={() => reportFailure(rideControls.resume())}
          />
        </ActionBar>
      }
    >
      <RideHeadline
        ride={ride}
        headline={t(
          kept
            ? "recording.recovery.headline"
            : "recording.recovery.emptyHeadline",
        )}
        message={t(
          kept
            ? "recording.recovery.message"
            : "recording.recovery.emptyMessage",
        )}
      />
      {ride.figures && <RideFigures ride={ride.figures} />}
      <RideOutline />
      {!kept && <DiscardRide />}
    </Screen>
  );
}
