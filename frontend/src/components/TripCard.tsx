import type { Ride } from "@ride-tracker/core/contract";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../i18n";
import { Card } from "./Card";
import { Metric, MetricGrid } from "./Metric";
import { Text } from "./Text";

interface TripCardProps {
  ride: Pick<
    Ride,
    "name" | "startedAt" | "distanceM" | "movingSec" | "ascentM"
  >;
  onPress(): void;
  /** A round button at the top right. */
  corner?: ReactNode;
}

export function TripCard({
  ride,
  onPress,
  corner,
  children,
}: PropsWithChildren<TripCardProps>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.date(ride.startedAt, "dayTime");
  return (
    <Card
      variant="list"
      testID="trip-card"
      onPress={onPress}
      corner={corner}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="overline">{date}</Text>
        <Text variant="cardTitle" role="none" numberOfLines={2}>
          {ride.name}
        </Text>
      </View>
      <MetricGrid>
        <Metric
          label={t("trips.figure.distance")}
          figure={format.distance(ride.distanceM)}
        />
        <Metric
          label={t("trips.figure.time")}
          figure={format.duration(ride.movingSec)}
        />
        <Metric
          label={t("trips.figure.ascent")}
          figure={format.height(ride.ascentM)}
        />
      </MetricGrid>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  heading: { gap: 6, paddingRight: 32 },
});
