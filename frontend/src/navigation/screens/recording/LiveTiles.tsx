import type { LiveRide, SensorReading } from "@ride-tracker/core/recorder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Metric } from "../../../components";
import { useTheme } from "../../../constants/theme";
import { useFormat } from "../../../i18n";
import { rideSensors } from "../../../sensors";

/** Asked directly, since no points are recorded in a pause or without GPS. */
function sensedNow(ride: LiveRide): SensorReading {
  const sensed = ride.simulated
    ? ride.lastPoint
    : rideSensors.readingAt(Date.now());
  return sensed ?? {};
}

export function LiveTiles({
  ride,
  compact,
}: {
  ride: LiveRide;
  compact: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { speedKmh, distanceM, movingSec, ascentM } = ride.live;
  const { hr, cadence, powerW } = sensedNow(ride);
  const tiles = [
    [
      "distance",
      t("trips.figure.distance"),
      format.distance(distanceM, distanceM < 100_000 ? 2 : 1),
    ],
    ["time", t("trips.figure.time"), format.duration(movingSec)],
    ["ascent", t("trips.figure.ascent"), format.height(ascentM)],
    ["heartRate", t("recording.heartRate"), format.heartRate(hr)],
    ["cadence", t("recording.cadence"), format.cadence(cadence)],
    ["power", t("recording.power"), format.power(powerW)],
  ] as const;
  const columns = compact ? 3 : 2;
  return (
    <Card style={styles.card}>
      <Metric
        center
        testID="live-speed"
        size={compact ? "hero" : "live"}
        label={t("recording.speed")}
        figure={format.speed(speedKmh)}
        style={styles.speed}
      />
      {tiles.map(([name, label, figure], index) => (
        <View
          key={name}
          style={[
            styles.tile,
            { width: `${100 / columns}%`, borderColor: colors.hairline },
            index % columns > 0 && styles.afterFirst,
          ]}
        >
          <Metric
            center
            testID={`live-${name}`}
            size={compact ? "metric" : "stat"}
            label={label}
            figure={figure}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, flexDirection: "row", flexWrap: "wrap" },
  speed: { width: "100%", paddingTop: 12, paddingBottom: 4, gap: 0 },
  tile: {
    justifyContent: "flex-end",
    paddingVertical: 9,
    paddingHorizontal: 4,
    borderTopWidth: 1,
  },
  afterFirst: { borderLeftWidth: 1 },
});
