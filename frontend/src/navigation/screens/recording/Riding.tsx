import type { LiveRide } from "@ride-tracker/core/recorder";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  ActionBar,
  Button,
  Dot,
  RoundButton,
  Screen,
  Text,
} from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { HAS_BATTERY_OPTIMIZATION } from "../../../device/batterySettings";
import { guidanceOf } from "../../../guidance/routeFollower";
import { useScreenAwake } from "../../../hooks/useScreenAwake";
import { useRecord } from "../../../hooks/useStoreQuery";
import { rideControls } from "../../../recorder";
import { useAppSelector } from "../../../state/store";
import { BatteryHint } from "./BatteryHint";
import { LiveMap } from "./LiveMap";
import { LiveTiles } from "./LiveTiles";
import { reportFailure } from "./reportFailure";
import { RideChoices } from "./RideChoices";
import { isMoving, phaseOf } from "./ridePhase";
import { RideWarnings } from "./RideWarnings";
import { StopButton } from "./StopButton";
import { WaitingOffers } from "./WaitingOffers";

const TALL_SCREEN = 760;

/** Whenever the timer stands, the status is a banner. */
function Status({ ride }: { ride: LiveRide }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phase = useAppSelector((state) => phaseOf(ride, state.recording));
  const banner = !isMoving(phase);
  const [fill, ink] =
    phase === "notRecording"
      ? (["dangerFill", "onDanger"] as const)
      : (["accent", "onAccent"] as const);
  return (
    <View
      role="status"
      aria-live="polite"
      testID="ride-status"
      style={[styles.status, banner && { backgroundColor: colors[fill] }]}
    >
      {!banner && <Dot color="live" />}
      <Text
        variant={banner ? "rowTitle" : "overline"}
        color={banner ? ink : undefined}
        style={styles.statusText}
      >
        {t(`recording.status.${phase}`)}
      </Text>
    </View>
  );
}

export function Riding({ ride }: { ride: LiveRide }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [choosing, setChoosing] = useState(false);
  const { data: route } = useRecord("route", ride.routeId ?? "");
  const navigating = Boolean(route);
  const paused = ride.status === "paused";
  useScreenAwake();

  const map = <LiveMap key="map" route={route} guidance={guidanceOf(ride)} />;
  const tiles = (
    <LiveTiles
      key="tiles"
      ride={ride}
      compact={navigating || height < TALL_SCREEN}
    />
  );
  return (
    <Screen
      back="down"
      backLabel={t("recording.minimize")}
      topCenter={<Status ride={ride} />}
      topRight={
        <RoundButton
          icon="bike"
          label={t("recording.choices.title")}
          onPress={() => setChoosing(true)}
        />
      }
      contentStyle={styles.content}
      footer={
        <ActionBar>
          <Button
            size="medium"
            variant={paused ? "filled" : "plain"}
            icon={paused ? "play" : "pause"}
            label={t(paused ? "recording.resume" : "recording.pause")}
            onPress={() =>
              reportFailure(
                paused ? rideControls.resume() : rideControls.pause(),
              )
            }
          />
          <StopButton onStop={() => reportFailure(rideControls.stop())} />
        </ActionBar>
      }
    >
      <RideWarnings />
      <WaitingOffers stretches={ride.waiting} />
      {HAS_BATTERY_OPTIMIZATION && !ride.simulated && <BatteryHint />}
      {navigating ? [map, tiles] : [tiles, map]}
      <RideChoices
        bikeId={ride.bikeId}
        routeId={ride.routeId}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: 2 },
  status: {
    alignSelf: "center",
    maxWidth: "100%",
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: radius.round,
  },
  statusText: { flexShrink: 1 },
});
