import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme } from "../constants/theme";
import { Text } from "./Text";

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([letter]) => letter)
    .join("")
    .toUpperCase();
}

/** A rider's initials beside their name. */
export function Identity({
  name,
  detail,
}: {
  name: string;
  detail?: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.identity}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: colors.accent }]}
      >
        <Text variant="stat" color="onAccent" maxFontSizeMultiplier={1}>
          {initialsOf(name)}
        </Text>
      </View>
      <View style={styles.names}>
        <Text variant="cardTitle" role="heading" numberOfLines={3}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 18 },
  avatar: {
    width: 96,
    height: 96,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  names: { flex: 1, gap: 4 },
});
