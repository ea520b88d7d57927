import { NAME_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Input, Screen, Section } from "../../../components";
import { rideControls } from "../../../recorder";
import { reportFailure } from "./reportFailure";
import { BikeChoice } from "./RideChoices";
import { RideReview } from "./RideReview";
import { RideHeadline, RideOutline } from "./RideSummary";
import { RideWarnings } from "./RideWarnings";
import { SaveFooter, SaveRideButton } from "./SaveFooter";
import { useSaveRide } from "./useSaveRide";

export function Finish({ ride }: { ride: LiveRide }): ReactNode {
  const { t } = useTranslation();
  const saving = useSaveRide(ride);
  const { canSave } = ride;
  return (
    <Screen
      back="down"
      backLabel={t("recording.minimize")}
      topRight={
        <Button
          size="small"
          variant="raised"
          icon="play"
          label={t("recording.resume")}
          disabled={saving.save.isPending}
          onPress={() => reportFailure(rideControls.resume())}
        />
      }
      hideFooterWhileTyping
      footer={
        <SaveFooter saving={saving}>
          {canSave && [
            <SaveRideButton
              key="share"
              saving={saving}
              then="share"
              variant="plain"
              icon="share-variant"
              label={t("common.share")}
            />,
            <SaveRideButton
              key="save"
              saving={saving}
              then="list"
              label={t("common.save")}
            />,
          ]}
        </SaveFooter>
      }
    >
      <RideHeadline
        ride={ride}
        headline={t(
          canSave
            ? "recording.finish.headline"
            : "recording.finish.emptyHeadline",
        )}
        message={canSave ? undefined : t("recording.finish.emptyMessage")}
      />
      <RideWarnings />
      <RideReview ride={ride} saving={saving} />
      {canSave && (
        <>
          <Section title={t("recording.finish.name")}>
            <Input
              variant="bare"
              aria-label={t("recording.finish.name")}
              placeholder={saving.defaultName}
              maxLength={NAME_MAX_LENGTH}
              returnKeyType="done"
              value={saving.name.draft ?? ""}
              onChangeText={saving.name.setDraft}
            />
          </Section>
          <BikeChoice bikeId={ride.bikeId} />
          <RideOutline until={saving.ending?.t} />
        </>
      )}
    </Screen>
  );
}
