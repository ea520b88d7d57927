import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { MAP_COLORS } from "@ride-tracker/core/map";
import { useColorScheme, type TextStyle } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

const inBothThemes = {
  /** A red surface, under `onDanger` text. */
  dangerFill: "#C93838",
  onDanger: "#FFFFFF",
  // These three are too pale for text.
  live: "#22B574",
  gold: "#D4A017",
  streak: "#FF6A1F",
  silver: "#8E949C",
  bronze: "#B0713C",
  backdrop: "rgba(0, 0, 0, 0.5)",
  white: "#FFFFFF",
  black: "#000000",
  clear: "transparent",
};

const light = {
  ...inBothThemes,
  page: "#FAFAFA",
  card: "#FFFFFF",
  field: "#EFF2F5",
  text: "#000000",
  accent: "#000000",
  onAccent: "#FFFFFF",
  secondary: "#666666",
  /** For decoration only. */
  faint: "rgba(0, 0, 0, 0.4)",
  hairline: "rgba(0, 0, 0, 0.08)",
  separator: "#E5E5EA",
  fieldBorder: "#D1D1D6",
  tint: "rgba(0, 0, 0, 0.05)",
  outline: "rgba(0, 0, 0, 0.22)",
  track: "rgba(0, 0, 0, 0.12)",
  danger: "#C93838",
  mapLand: MAP_COLORS.light.land,
  /** The line to follow. */
  route: "#1F6FEB",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...inBothThemes,
  page: "#0A0A0A",
  card: "#141414",
  field: "#1C1C1E",
  text: "#FFFFFF",
  accent: "#FFFFFF",
  onAccent: "#000000",
  secondary: "#999999",
  faint: "rgba(255, 255, 255, 0.4)",
  hairline: "rgba(255, 255, 255, 0.08)",
  separator: "#2C2C2E",
  fieldBorder: "#3A3A3C",
  tint: "rgba(255, 255, 255, 0.08)",
  outline: "rgba(255, 255, 255, 0.28)",
  track: "rgba(255, 255, 255, 0.15)",
  danger: "#FF5A50",
  mapLand: MAP_COLORS.dark.land,
  route: "#4C9AFF",
};

/** Slow to fast. */
export const SPEED_COLORS = [
  "#2F6BFF",
  "#22B574",
  "#F2C21A",
  "#FF6A1F",
  "#C93838",
];
/** Heart rate zones 1 to 5. */
export const ZONE_COLORS = [
  "#8E949C",
  "#2F6BFF",
  "#22B574",
  "#FF6A1F",
  "#C93838",
];

/** A poster's plain backgrounds, each with the color of what is drawn on it. */
export const POSTER_COLORS = {
  black: { paper: "#0A0A0A", ink: "#FFFFFF" },
  white: { paper: "#FAFAFA", ink: "#000000" },
  blue: { paper: "#1747C8", ink: "#FFFFFF" },
  green: { paper: "#0E5A3C", ink: "#FFFFFF" },
  orange: { paper: "#FF6A1F", ink: "#000000" },
};

export const space = { gutter: 20, card: 16, row: 14, section: 24 };
export const radius = {
  row: 12,
  button: 14,
  tile: 16,
  panel: 20,
  card: 24,
  round: 999,
};
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 560;
export const MAX_FONT_SCALE = 1.5;
export const SERIF_FONT = "LibreCaslonText";

function face(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, fontWeight, letterSpacing };
}

const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const typography = {
  live: { ...face(84, 90, "700", -3), ...tabular },
  hero: { ...face(60, 66, "700", -2), ...tabular },
  ring: { ...face(44, 50, "700", -1.5), ...tabular },
  stat: { ...face(32, 38, "700", -1), ...tabular },
  metric: { ...face(22, 28, "700", -0.5), ...tabular },
  serif: { ...face(32, 40, "400", -0.2), fontFamily: SERIF_FONT },
  title: face(32, 38, "700", -0.8),
  cardTitle: face(26, 31, "700", -0.8),
  heading: face(18, 24, "600", -0.2),
  button: face(17, 22, "600", -0.2),
  rowLabel: face(16, 21, "500"),
  rowTitle: face(15, 20, "600"),
  body: face(15, 22, "400"),
  small: face(14, 20, "400"),
  chip: face(13, 18, "600"),
  label: face(13, 18, "500"),
  caption: face(13, 18, "400"),
  overline: { ...face(12, 16, "600", 1.2), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** Lifts a list card or floating control: a shadow in light, a border in dark. */
  raised: { borderWidth: number; borderColor: string; boxShadow?: string };
  paper: MD3Theme;
  navigation: NavigationTheme;
}

/** Every Material role is set, so that none of its purple shows. */
function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { accent, onAccent, card, field, text, secondary } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: field,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accent,
      onSecondaryContainer: onAccent,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: field,
      onTertiaryContainer: text,
      background: colors.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: field,
      onSurfaceVariant: secondary,
      surfaceDisabled: colors.tint,
      onSurfaceDisabled: colors.faint,
      inverseSurface: accent,
      inverseOnSurface: onAccent,
      inversePrimary: onAccent,
      outline: colors.fieldBorder,
      outlineVariant: colors.separator,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.clear,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

function navigationTheme(
  base: NavigationTheme,
  colors: Colors,
): NavigationTheme {
  return {
    ...base,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

export const THEMES: Record<"light" | "dark", Theme> = {
  light: {
    dark: false,
    colors: light,
    raised: {
      borderWidth: 1,
      borderColor: light.hairline,
      boxShadow: "0 2px 6px rgba(0, 0, 0, 0.08)",
    },
    paper: paperTheme(MD3LightTheme, light),
    navigation: navigationTheme(DefaultTheme, light),
  },
  dark: {
    dark: true,
    colors: dark,
    raised: { borderWidth: 1, borderColor: dark.separator },
    paper: paperTheme(MD3DarkTheme, dark),
    navigation: navigationTheme(DarkTheme, dark),
  },
};

export function useTheme(): Theme {
  return THEMES[useColorScheme() === "dark" ? "dark" : "light"];
}
