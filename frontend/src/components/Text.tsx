import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
} from "../constants/theme";

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Digits of equal width. Figure variants have them already. */
  tabular?: boolean;
}

const GRAY_VARIANTS: TextVariant[] = ["overline", "label", "caption"];
const GIANT_VARIANTS: TextVariant[] = ["live", "hero", "ring"];

export function Text({
  variant = "body",
  color,
  center,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = GRAY_VARIANTS.includes(variant) ? "secondary" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={
        GIANT_VARIANTS.includes(variant) ? 1 : MAX_FONT_SCALE
      }
      role={variant === "title" ? "heading" : undefined}
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

/** The one serif line that a screen may have. Our serif has no Cyrillic. */
export function SerifLine({ style, ...props }: TextProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Text
      variant="serif"
      {...props}
      style={[i18n.language === "ru" && styles.systemSerif, style]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
  systemSerif: { fontFamily: Platform.OS === "ios" ? "Georgia" : "serif" },
});
