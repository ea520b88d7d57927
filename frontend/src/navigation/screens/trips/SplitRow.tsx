import type { RankedSplit } from "@ride-tracker/core/trips";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, FigureText, Text } from "../../../components";
import { useTheme } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

export const SplitRow = memo(function SplitRow({
  split,
}: {
  split: RankedSplit;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const index = split.isPartial
    ? format.number(split.index - 1 + split.distanceM / 1000, 2)
    : format.number(split.index);
  const time = format.duration(split.sec).text;
  const speed = format.speed(split.kmh);
  const ascent = format.height(split.ascentM).text;
  const heartRate = format.heartRate(split.avgHr).text;
  return (
    <Card
      variant="row"
      accessible
      role="img"
      testID="split"
      aria-label={t(`trips.splits.${split.isFastest ? "fastestRow" : "row"}`, {
        index,
        time,
        speed: speed.text,
        ascent,
        heartRate,
      })}
      style={[
        styles.row,
        split.isFastest && { borderColor: colors.gold, borderWidth: 1.5 },
      ]}
    >
      <Text variant="label" tabular style={styles.index}>
        {index}
      </Text>
      <View style={styles.time}>
        <FigureText figure={time} />
      </View>
      <View style={styles.speed}>
        <FigureText figure={speed} />
      </View>
      <View style={styles.others}>
        <Text variant="label" tabular>
          {split.ascentM === null ? ascent : `↑ ${ascent}`}
        </Text>
        {split.avgHr !== null && (
          <Text variant="label" tabular>
            {heartRate}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    marginBottom: 6,
  },
  index: { minWidth: 28 },
  time: { minWidth: "22%" },
  speed: { flex: 1 },
  others: { alignItems: "flex-end" },
});
