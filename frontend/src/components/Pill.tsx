import type { PropsWithChildren, ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { useTheme, type ColorName } from "../constants/theme";
import { useEntrance } from "../hooks/useMotion";
import { Touchable } from "./Touchable";

interface PillProps {
  height?: number;
  fill?: ColorName;
  /** For screen readers, with `onPress`. */
  label?: string;
  onPress?: () => void;
  /** A control at the right, which can be pressed apart from the pill. */
  right?: ReactNode;
}

/** The floating shell of the live ride, the sync status and the next turn. Lays out a row. */
export function Pill({
  height = 60,
  fill = "card",
  label,
  onPress,
  right,
  children,
}: PropsWithChildren<PillProps>): ReactNode {
  const { colors, dark, raised } = useTheme();
  const { opacity, translateY } = useEntrance(24);
  return (
    <Animated.View
      style={[
        styles.pill,
        raised,
        // With no shadow, it would melt into the cards below.
        dark && { borderColor: colors.outline },
        {
          minHeight: height,
          borderRadius: height / 2,
          backgroundColor: colors[fill],
          opacity,
          transform: [{ translateY }],
        },
      ]}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.body}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {right}
    </Animated.View>
  );
}

export function Dot({
  color,
  size = 6,
}: {
  color: ColorName;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[color],
      }}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", alignItems: "center", paddingRight: 8 },
  body: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 20,
    paddingRight: 12,
    paddingVertical: 6,
  },
});
