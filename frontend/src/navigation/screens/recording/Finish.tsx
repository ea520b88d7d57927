import { NAME_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { LiveRide } from "@ride-tracker/core/recorder";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionBar,
  Button,
  Input,
  Notice,
  Screen,
  Section,
  Skeleton,
  type ButtonProps,
} from "../../../components";
import { haptics } from "../../../device/haptics";
import { useDraft } from "../../../hooks/useDraft";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import type { RouteProps } from "../../routes";
import { RideFigures } from "../trips/RideFigures";
import { DiscardRide } from "./DiscardRide";
import { reportFailure } from "./reportFailure";
import { BikeChoice } from "./RideChoices";
import { RideHeadline, RideOutline } from "./RideSummary";
import { RideWarnings } from "./RideWarnings";

type Navigation = RouteProps<"Finish">["navigation"];

function partOfDay(at: number): "morning" | "afternoon" | "evening" | "night" {
  const hour = new Date(at).getHours();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

function Finish({
  ride,
  navigation,
}: {
  ride: LiveRide;
  navigation: Navigation;
}): ReactNode {
  const { t } = useTranslation();
  const {
    draft = "",
    loaded,
    setDraft,
    clearDraft,
  } = useDraft<string>(`finish:${ride.id}`);
  const defaultName = t(
    `recording.finish.defaultName.${partOfDay(ride.startedAt)}`,
  );
  const root = navigation.getParent<Navigation>();

  const save = useMutation({
    async mutationFn(then: "list" | "share") {
      const rideId = await rideControls.save({
        name: draft.trim() || defaultName,
      });
      clearDraft();
      haptics.success();
      root.popTo("Tabs", { screen: "Trips" });
      if (then === "share") root.navigate("Share", { rideId });
    },
  });
  const leave = (): void => {
    clearDraft();
    root.popTo("Tabs");
  };
  const saveButton = (then: "list" | "share"): Partial<ButtonProps> => ({
    size: "medium",
    busy: save.isPending && save.variables === then,
    disabled: !loaded || (save.isPending && save.variables !== then),
    onPress: () => save.mutate(then),
  });

  const empty = ride.pointCount === 0;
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
          disabled={save.isPending}
          onPress={() => reportFailure(rideControls.resume())}
        />
      }
      hideFooterWhileTyping
      footer={
        !empty && (
          <>
            {save.isError && (
              <Notice
                tone="error"
                title={t("recording.finish.saveFailed")}
                message={t("recording.finish.saveFailedMessage")}
              />
            )}
            <ActionBar>
              <Button
                variant="plain"
                icon="share-variant"
                label={t("common.share")}
                {...saveButton("share")}
              />
              <Button label={t("common.save")} {...saveButton("list")} />
            </ActionBar>
          </>
        )
      }
    >
      <RideHeadline
        ride={ride}
        headline={t(
          empty
            ? "recording.finish.emptyHeadline"
            : "recording.finish.headline",
        )}
        message={empty ? t("recording.finish.emptyMessage") : undefined}
      />
      <RideWarnings />
      {!empty && (
        <>
          {ride.figures && <RideFigures ride={ride.figures} />}
          <Section title={t("recording.finish.name")}>
            <Input
              variant="bare"
              aria-label={t("recording.finish.name")}
              placeholder={defaultName}
              maxLength={NAME_MAX_LENGTH}
              returnKeyType="done"
              value={draft}
              onChangeText={setDraft}
            />
          </Section>
          <BikeChoice bikeId={ride.bikeId} />
          <RideOutline />
        </>
      )}
      <DiscardRide onDiscarded={leave} />
    </Screen>
  );
}

export function FinishScreen({ navigation }: RouteProps<"Finish">): ReactNode {
  const { ready, ride } = useAppSelector((state) => state.recording);
  // Saving ends the ride a moment before this screen has left.
  const [shown, show] = useState(ride);
  if (ride && ride !== shown) show(ride);

  const misplaced = ready && shown?.status !== "finished";
  useEffect(() => {
    if (misplaced) navigation.replace("Recording");
  }, [misplaced, navigation]);

  return shown ? (
    <Finish ride={shown} navigation={navigation} />
  ) : (
    <Screen back="down">
      <Skeleton count={3} />
    </Screen>
  );
}
