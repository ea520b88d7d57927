import type { LiveRide } from "@ride-tracker/core/recorder";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Metric, MetricGrid, SerifLine, Text } from "../../../components";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";
import { useFormat } from "../../../i18n";
import { useAppSelector } from "../../../state/store";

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

export function RideFigures({
  ride: { figures },
}: {
  ride: LiveRide;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!figures) return null;
  const always = [
    ["distance", format.distance(figures.distanceM, 2)],
    ["time", format.duration(figures.movingSec)],
    ["ascent", format.height(figures.ascentM)],
    ["avgSpeed", format.speed(figures.avgKmh)],
    ["maxSpeed", format.speed(figures.maxKmh)],
    ["calories", format.energy(figures.kcal)],
  ] as const;
  const sensed = [
    ["avgHeartRate", format.heartRate(figures.avgHr)],
    ["maxHeartRate", format.heartRate(figures.maxHr)],
    ["avgPower", format.power(figures.avgPowerW)],
  ] as const;
  return (
    <MetricGrid>
      {[...always, ...sensed.filter(([, figure]) => figure.unit)].map(
        ([name, figure]) => (
          <Metric
            key={name}
            testID={`summary-${name}`}
            label={t(`recording.${name}`)}
            figure={figure}
          />
        ),
      )}
    </MetricGrid>
  );
}

/** The whole track so far. It takes whatever height the page has left. */
export function RideOutline(): ReactNode {
  const { t } = useTranslation();
  const outline = useAppSelector((state) => state.recording.outline);
  const track = useMemo(() => [{ points: outline }], [outline]);
  if (outline.length === 0) return null;
  return (
    <RideMap
      accessibilityLabel={t("recording.map")}
      interactive={false}
      track={track}
      position={outline.at(-1)}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  headline: { gap: 8 },
  map: { flexGrow: 1, minHeight: 160, borderRadius: radius.panel },
});
