import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "../constants/theme";

/** A screen's `footer` with one or two medium buttons of equal width. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const { colors, raised } = useTheme();
  return (
    <View style={[styles.bar, raised, { backgroundColor: colors.card }]}>
      {Children.map(
        children,
        (action) => action && <View style={styles.action}>{action}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 4,
    padding: 4,
    borderRadius: radius.tile,
    marginHorizontal: 12 - space.gutter,
  },
  action: { flex: 1, justifyContent: "center" },
});
