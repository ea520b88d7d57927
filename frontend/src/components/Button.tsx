import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import {
  TOUCH_SIZE,
  radius,
  useTheme,
  type ColorName,
} from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  filled: { fill: "accent", border: "clear", ink: "onAccent" },
  outline: { fill: "clear", border: "accent", ink: "text" },
  dashed: { fill: "clear", border: "outline", ink: "text" },
  plain: { fill: "tint", border: "clear", ink: "text" },
  /** Floats over the page, like a round button. */
  raised: { fill: "card", border: "clear", ink: "text" },
  danger: { fill: "dangerFill", border: "clear", ink: "onDanger" },
  link: { fill: "clear", border: "clear", ink: "secondary" },
  dangerLink: { fill: "clear", border: "clear", ink: "danger" },
} satisfies Record<string, Record<"fill" | "border" | "ink", ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `medium` fits an action bar; `small` is as wide as its label. */
  size?: "large" | "medium" | "small";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "filled",
  size = variant.endsWith("ink") || variant === "dashed" ? "medium" : "large",
  icon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors, raised } = useTheme();
  const { fill, border, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy ?? false}
      commits={busy !== undefined}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        variant === "dashed" && styles.dashed,
        variant === "raised" && [raised, { borderRadius: radius.round }],
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size={18} color={colors[ink]} />
        </View>
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text
        variant={size === "large" ? "button" : "rowTitle"}
        color={ink}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface RoundButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  variant?: "card" | "filled" | "bare";
  color?: ColorName;
}

export function RoundButton({
  icon,
  label,
  variant = "card",
  color,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const { colors, raised } = useTheme();
  const looks = {
    card: { ...raised, backgroundColor: colors.card },
    filled: { backgroundColor: colors.accent },
    bare: null,
  };
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.round, looks[variant], style]}
    >
      <Icon
        name={icon}
        color={color ?? (variant === "filled" ? "onAccent" : "text")}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1.5,
  },
  large: { minHeight: 54, borderRadius: radius.button },
  medium: { minHeight: 50, borderRadius: radius.row },
  small: { minHeight: TOUCH_SIZE, borderRadius: 10, alignSelf: "flex-start" },
  dashed: { borderStyle: "dashed" },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
