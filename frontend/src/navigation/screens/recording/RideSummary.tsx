import type { LiveRide } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SerifLine, Text } from "../../../components";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";
import { useFormat } from "../../../i18n";
import { useOutline } from "./useOutline";

export function RideHeadline({
  ride,
  headline,
  message,
}: {
  ride: LiveRide;
  headline: string;
  message?: string;
}): ReactNode {
  const started = useFormat().date(ride.startedAt, "dayTime");
  return (
    <View style={styles.headline}>
      <Text variant="overline">{started}</Text>
      <SerifLine role="heading">{headline}</SerifLine>
      {message ? <Text color="secondary">{message}</Text> : null}
    </View>
  );
}

/** The track so far, or `until` a time. It takes whatever height the page has left. */
export function RideOutline({ until }: { until?: number }): ReactNode {
  const { t } = useTranslation();
  const { track, position } = useOutline(until);
  if (!position) return null;
  return (
    <RideMap
      accessibilityLabel={t("recording.map")}
      interactive={false}
      track={track}
      position={position}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  headline: { gap: 8 },
  map: { flexGrow: 1, minHeight: 160, borderRadius: radius.panel },
});
