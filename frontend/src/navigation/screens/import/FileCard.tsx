import { lengthAndAscent, type PreparedImport } from "@ride-tracker/core/files";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, KeyFigures, Text } from "../../../components";
import { space } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

export function FileCard({
  prepared,
}: {
  prepared: PreparedImport;
}): ReactNode {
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
      <KeyFigures
        ride={{ distanceM, ascentM, movingSec: figures?.movingSec ?? null }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card },
  heading: { gap: 4 },
});
