import type { TimeInZone } from "@ride-tracker/core/ride";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Section, Text } from "../../../components";
import { ZONE_COLORS, useTheme } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

export function ZoneBars({ zones }: { zones: TimeInZone[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const totalSec = zones.reduce((sum, { sec }) => sum + sec, 0);
  return (
    <Section title={t("trips.detail.zones")}>
      <Card style={styles.card}>
        {zones.map(({ zone, fromBpm, toBpm, sec }) => (
          <View key={zone} accessible testID={`zone-${zone}`}>
            <View style={styles.labels}>
              <Text variant="rowTitle">{t("trips.detail.zone", { zone })}</Text>
              <Text variant="label" tabular style={styles.range}>
                {t("trips.detail.zoneRange", {
                  from: format.number(fromBpm),
                  to: format.heartRate(toBpm).text,
                })}
              </Text>
              <Text variant="rowTitle" tabular>
                {format.duration(sec).text}
              </Text>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.track }]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${sec && (100 * sec) / totalSec}%`,
                    backgroundColor: ZONE_COLORS[zone - 1],
                  },
                ]}
              />
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  labels: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 8,
    marginBottom: 6,
  },
  range: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
