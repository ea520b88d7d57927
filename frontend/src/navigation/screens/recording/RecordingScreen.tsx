import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { ErrorNotice, Screen, Skeleton } from "../../../components";
import { guidanceOf } from "../../../guidance/routeFollower";
import { useStartRide } from "../../../hooks/useStartRide";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import type { RouteProps } from "../../routes";
import { Finish } from "./Finish";
import { RecoveryOffer } from "./RecoveryOffer";
import { reportFailure } from "./reportFailure";
import { Riding } from "./Riding";

/** Shows the unfinished ride, up to Finish. Given a route, it starts a ride along it or has the one under way follow it. */
export function RecordingScreen({
  route,
  navigation,
}: RouteProps<"Recording">): ReactNode {
  const { t } = useTranslation();
  const recording = useAppSelector((state) => state.recording);
  // Save and Discard end the ride a moment before they leave this screen.
  const [shown, show] = useState(recording);
  const isEnding = shown.recovered || shown.ride?.status === "finished";
  if (recording !== shown && (recording.ride || !isEnding)) show(recording);
  const { ready, ride, recovered } = shown;
  const start = useStartRide();
  const routeId = route.params?.routeId;

  const follow = useEffectEvent(() => {
    // Forgotten once used, so that reloading the page starts no second ride.
    const forget = (): void => navigation.setParams({ routeId: undefined });
    if (!ride) return start.mutate({ routeId }, { onSuccess: forget });
    if (ride.status !== "finished")
      reportFailure(
        rideControls.choose({
          routeId,
          isNewLap: guidanceOf(ride)?.status === "arrived",
        }),
      );
    forget();
  });
  useEffect(() => {
    if (ready && routeId) follow();
  }, [ready, routeId]);

  const nothingToShow = ready && !ride && !routeId;
  useEffect(() => {
    // The ride's mirror stands still behind a permission dialog.
    if (nothingToShow && AppState.currentState !== "background")
      navigation.goBack();
  }, [nothingToShow, navigation]);

  if (ride?.status === "finished") return <Finish ride={ride} />;
  if (ride)
    return recovered ? <RecoveryOffer ride={ride} /> : <Riding ride={ride} />;
  return (
    <Screen back="down" backLabel={t("recording.minimize")}>
      {start.isError ? (
        <ErrorNotice error={start.error} title={t("recording.startFailed")} />
      ) : (
        <Skeleton height={240} count={2} />
      )}
    </Screen>
  );
}
