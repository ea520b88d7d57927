import type { RideSketch } from "@ride-tracker/core/trips";
import chroma from "chroma-js";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import { RideMap, type MapLine } from "../../../components/map";
import { SPEED_COLORS, radius } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

export const MAP_HEIGHT = 280;

// A few shades, because the map merges neighbouring steps of one colour.
const SHADES = chroma.scale(SPEED_COLORS).mode("oklab").colors(24);

function coloredLines({ pieces, speedScale }: RideSketch): MapLine[] {
  if (!speedScale) return pieces;
  const { slowKmh, fastKmh } = speedScale;
  const shadeOf = (kmh: number): string => {
    const share = (kmh - slowKmh) / (fastKmh - slowKmh);
    const step = Math.floor(share * SHADES.length);
    return SHADES[Math.max(0, Math.min(SHADES.length - 1, step))];
  };
  return pieces.map(({ points, kmh }) => ({
    points,
    colors: kmh.map(shadeOf),
  }));
}

export function SpeedMap({ sketch }: { sketch: RideSketch }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = useMemo(() => coloredLines(sketch), [sketch]);
  const slow = format.speed(sketch.speedScale?.slowKmh).text;
  const fast = format.speed(sketch.speedScale?.fastKmh).text;
  return (
    <View style={styles.block}>
      <RideMap
        accessibilityLabel={t("trips.detail.map")}
        track={lines}
        interactive={false}
        style={styles.map}
      />
      {sketch.speedScale && (
        <View
          accessible
          role="img"
          aria-label={t("trips.detail.speedScale", { slow, fast })}
          style={styles.legend}
        >
          <Text variant="label" tabular>
            {slow}
          </Text>
          <View style={styles.scale}>
            {SHADES.map((shade) => (
              <View
                key={shade}
                style={[styles.shade, { backgroundColor: shade }]}
              />
            ))}
          </View>
          <Text variant="label" tabular>
            {fast}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10 },
  map: { height: MAP_HEIGHT, borderRadius: radius.panel },
  legend: { flexDirection: "row", alignItems: "center", gap: 10 },
  scale: {
    flex: 1,
    flexDirection: "row",
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
  },
  shade: { flex: 1 },
});
