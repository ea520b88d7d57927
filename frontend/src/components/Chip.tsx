import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TOUCH_SIZE, radius, space, useTheme } from "../constants/theme";
import { haptics } from "../device/haptics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  /** `radio` for one of several, `checkbox` for on and off, `button` if it opens something. */
  role?: "radio" | "checkbox" | "button";
  /** Without it the chip is a tinted tag. */
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  selected = false,
  disabled,
  role = "checkbox",
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? "onAccent" : "text";
  const look = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : onPress
      ? { borderColor: colors.outline }
      : { backgroundColor: colors.tint, borderColor: colors.clear };
  const face = (
    <View style={[styles.chip, look]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="chip" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return face;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      style={styles.target}
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      {face}
    </Touchable>
  );
}

/** Chips that wrap, or with `scroll` run off the edge of the page. */
export function ChipRow({
  scroll,
  children,
}: PropsWithChildren<{ scroll?: boolean }>): ReactNode {
  if (!scroll) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.scrolled]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", columnGap: 8 },
  wrap: { flexWrap: "wrap" },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  scrolled: { paddingHorizontal: space.gutter },
});
