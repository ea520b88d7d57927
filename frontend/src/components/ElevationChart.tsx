import type { ProfilePoint } from "@ride-tracker/core/routes";
import { toShown } from "@ride-tracker/core/units";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { useTheme } from "../constants/theme";
import { useFormat } from "../i18n";
import { Card } from "./Card";
import { Section } from "./Headings";

const HEIGHT = 200;
/** Keeps a flat ride looking flat. */
const MIN_SPAN_M = 40;

/** Draws nothing for fewer than two points. */
export function ElevationChart({
  profile,
}: {
  profile: readonly ProfilePoint[];
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { units } = format;
  const [width, setWidth] = useState(0);
  const data = useMemo(
    () =>
      profile.map(({ distanceM, altM }) => ({
        distanceM,
        height: toShown(altM, "m", units),
      })),
    [profile, units],
  );
  if (profile.length < 2) return null;

  const altitudes = profile.map(({ altM }) => altM);
  const [lowM, highM] = [Math.min(...altitudes), Math.max(...altitudes)];
  const [low, high] = [format.height(lowM), format.height(highM)];
  const decimals = profile[profile.length - 1].distanceM < 10_000 ? 1 : 0;
  return (
    <Section
      title={t("trips.detail.elevation")}
      note={t("trips.filter.range", { from: low.value, to: high.text })}
    >
      <Card style={styles.card}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <LineChart
              accessibilityLabel={t("trips.detail.elevationChart", {
                low: low.text,
                high: high.text,
              })}
              data={data}
              xKey="distanceM"
              series={[
                { yKey: "height", color: colors.accent, strokeWidth: 2.5 },
              ]}
              width={width}
              height={HEIGHT}
              area
              showDots={false}
              showHorizontalGridLines
              legend={false}
              labelStrategy="skip"
              labelMinGap={24}
              yDomain={{
                max: toShown(Math.max(highM, lowM + MIN_SPAN_M), "m", units),
                includeZero: false,
                nice: true,
              }}
              formatXLabel={(atM) =>
                format.distance(Number(atM), decimals).text
              }
              formatYLabel={(height) => format.number(height)}
              theme={{
                background: colors.clear,
                plotBackground: colors.clear,
                grid: colors.separator,
                axis: colors.separator,
                text: colors.secondary,
                mutedText: colors.secondary,
                typography: {
                  axisLabelSize: 11,
                  fontFamily: Platform.select({ web: "system-ui, sans-serif" }),
                },
              }}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  plot: { height: HEIGHT },
});
