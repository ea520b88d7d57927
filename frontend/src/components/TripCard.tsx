import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { KeyFigures, type KeyFiguresProps } from "./KeyFigures";
import { Text } from "./Text";

interface TripCardProps extends KeyFiguresProps {
  ride: KeyFiguresProps["ride"] & { name: string };
  date: string;
  onPress(): void;
  /** A round button at the top right. */
  corner?: ReactNode;
}

export function TripCard({
  ride,
  date,
  rounded,
  onPress,
  corner,
  children,
}: PropsWithChildren<TripCardProps>): ReactNode {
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
      <KeyFigures ride={ride} rounded={rounded} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  heading: { gap: 6, paddingRight: 32 },
});
