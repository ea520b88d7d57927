import { useNavigation } from "@react-navigation/native";
import { dueParts } from "@ride-tracker/core/garage";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGarage } from "../hooks/useBikes";
import { useFormat } from "../i18n";
import { reminderText } from "../i18n/reminderText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const WEAR_COLORS = {
  ok: "accent",
  dueSoon: "gold",
  overdue: "danger",
} as const;

/** A row for each part that is due soon or overdue, which opens its bike. */
export function ServiceReminders(): ReactNode {
  const navigation = useNavigation();
  // The reminders' words follow the rider's language and units.
  useFormat();
  const due = dueParts(useGarage().data ?? []);
  if (due.length === 0) return null;
  return (
    <View style={styles.list}>
      {due.map(({ bike, part }) => {
        const { title, body } = reminderText({ bike, part });
        return (
          <Card
            key={part.id}
            variant="row"
            style={styles.row}
            onPress={() =>
              navigation.navigate("BikeDetail", { bikeId: bike.id })
            }
          >
            <Icon name="wrench" color={WEAR_COLORS[part.wear]} />
            <View style={styles.text}>
              <Text
                variant="rowTitle"
                color={part.wear === "overdue" ? "danger" : "text"}
              >
                {title}
              </Text>
              <Text variant="caption">{body}</Text>
            </View>
            <Icon name="chevron-right" size={20} color="faint" />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
