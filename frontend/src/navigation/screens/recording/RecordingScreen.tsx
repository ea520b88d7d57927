import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { ErrorNotice, Screen, Skeleton } from "../../../components";
import { useStartRide } from "../../../hooks/useStartRide";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import type { RouteProps } from "../../routes";
import { RecoveryOffer } from "./RecoveryOffer";
import { reportFailure } from "./reportFailure";
import { Riding } from "./Riding";

/** Shows the unfinished ride. Given a route, it starts a ride along it or steers the one under way. */
export function RecordingScreen({
  route,
  navigation,
}: RouteProps<"Recording">): ReactNode {
  const { t } = useTranslation();
  const { ready, ride, recovered } = useAppSelector((state) => state.recording);
  const start = useStartRide();
  const routeId = route.params?.routeId;

  const follow = useEffectEvent(() => {
    // Forgotten once used, so that reloading the page starts no second ride.
    const forget = (): void => navigation.setParams({ routeId: undefined });
    if (!ride) return start.mutate({ routeId }, { onSuccess: forget });
    if (ride.status !== "finished")
      reportFailure(rideControls.choose({ routeId }));
    forget();
  });
  useEffect(() => {
    if (ready && routeId) follow();
  }, [ready, routeId]);

  const finished = ride?.status === "finished";
  const nothingToShow = ready && !ride && !routeId;
  useEffect(() => {
    if (finished) navigation.replace("Finish");
    // The ride's mirror stands still behind a permission dialog.
    else if (nothingToShow && AppState.currentState !== "background")
      navigation.goBack();
  }, [finished, nothingToShow, navigation]);

  if (ride && !finished)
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
