import { useNavigation, StackActions } from "@react-navigation/native";
import { NAME_MAX_LENGTH } from "@ride-tracker/core/contract";
import type { LiveRide, Stop } from "@ride-tracker/core/recorder";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { haptics } from "../../../device/haptics";
import { useDraft, type Draft } from "../../../hooks/useDraft";
import { defaultRideName } from "../../../i18n/names";
import { rideControls } from "../../../recorder";

/** What the rider decides about a ride before it is saved. */
export interface RideSaving {
  name: Draft<string>;
  defaultName: string;
  /** The stop at which the rider has chosen to end the ride. */
  ending: Stop | undefined;
  endAt(t: number | null): void;
  /** Leaves the screen once the ride is saved. */
  save: UseMutationResult<void, Error, "list" | "share">;
  onDiscarded(): void;
}

export function useSaveRide(ride: LiveRide): RideSaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useDraft<string>(`finish:${ride.id}`);
  // Not a draft: a cut that was chosen before the rider rode on must not stand.
  const [endingAt, endAt] = useState<number | null>(null);
  const ending = ride.stops.find((stop) => stop.t === endingAt);
  const defaultName = defaultRideName(ride.startedAt);

  const save = useMutation({
    async mutationFn(then: "list" | "share") {
      const chosen = name.draft?.trim() || defaultName;
      const rideId = await rideControls.save({
        name: ride.simulated
          ? t("recording.finish.simulatedName", { name: chosen }).slice(
              0,
              NAME_MAX_LENGTH,
            )
          : chosen,
        endAt: ending?.t,
      });
      name.clearDraft();
      haptics.success();
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Trips" }));
      if (then === "share") navigation.navigate("Share", { rideId });
    },
  });
  const onDiscarded = (): void => {
    name.clearDraft();
    navigation.dispatch(StackActions.popTo("Tabs"));
  };
  return { name, defaultName, ending, endAt, save, onDiscarded };
}
