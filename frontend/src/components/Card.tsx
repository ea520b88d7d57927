import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, useTheme } from "../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  /** `list` is the raised card of a list, `panel` a block on a page, `row` one line. */
  variant?: "list" | "panel" | "row";
  onPress?: () => void;
  /** A round button at the top right, which can be pressed apart from the card. */
  corner?: ReactNode;
}

export function Card({
  variant = "panel",
  onPress,
  corner,
  style,
  ...props
}: CardProps): ReactNode {
  const { colors, raised } = useTheme();
  const look = [
    styles[variant],
    {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
    variant === "list" && raised,
    style,
  ];
  const card = onPress ? (
    <Touchable onPress={onPress} {...props} style={look} />
  ) : (
    <View {...props} style={look} />
  );
  if (!corner) return card;
  return (
    <View>
      {card}
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

export function AddCard({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      style={[styles.add, { borderColor: colors.outline }]}
    >
      <Icon name="plus" size={40} color="secondary" />
      <Text variant="rowTitle" color="secondary" center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.card, padding: 20 },
  panel: { borderRadius: radius.panel, padding: space.card },
  row: { borderRadius: radius.row, padding: space.row },
  corner: { position: "absolute", top: 8, right: 8 },
  add: {
    minHeight: 120,
    padding: space.card,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
