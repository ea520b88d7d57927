import { lengthAndAscent, type PreparedImport } from "@ride-tracker/core/files";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Metric, MetricGrid, Text } from "../../../components";
import { space } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

export function FileCard({
  prepared,
}: {
  prepared: PreparedImport;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, figures } = prepared;
  const date = figures && format.date(figures.startedAt, "dayTime");
  const { distanceM, ascentM } = useMemo(
    () => lengthAndAscent(prepared),
    [prepared],
  );
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="metric">{name}</Text>
        {date && (
          <Text variant="small" color="secondary">
            {date}
          </Text>
        )}
      </View>
      <MetricGrid>
        <Metric
          label={t("files.distance")}
          figure={format.distance(distanceM)}
        />
        <Metric
          label={t("files.movingTime")}
          figure={format.duration(figures?.movingSec ?? null)}
        />
        <Metric label={t("files.ascent")} figure={format.height(ascentM)} />
      </MetricGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card },
  heading: { gap: 4 },
});
