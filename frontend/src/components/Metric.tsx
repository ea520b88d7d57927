import { Children, type PropsWithChildren, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { ColorName } from "../constants/theme";
import type { Figure } from "../i18n";
import { Text } from "./Text";

const UNIT_SIZES = { live: 26, hero: 22, ring: 18, stat: 15, metric: 13 };
// A phone shrinks a long figure to fit. A browser would cut its digits, so there the unit wraps.
const FIGURE_LINES = Platform.OS === "web" ? undefined : 1;

interface FigureTextProps {
  figure: Figure | string;
  size?: keyof typeof UNIT_SIZES;
  color?: ColorName;
}

/** A number with its smaller, gray unit on the same baseline. */
export function FigureText({
  figure,
  size = "metric",
  color,
}: FigureTextProps): ReactNode {
  const { value, unit } =
    typeof figure === "string" ? { value: figure, unit: undefined } : figure;
  return (
    <Text
      variant={size}
      color={color}
      numberOfLines={FIGURE_LINES}
      adjustsFontSizeToFit
    >
      {value}
      {unit ? (
        <Text
          variant="label"
          style={{ fontSize: UNIT_SIZES[size], lineHeight: undefined }}
        >
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

interface MetricProps extends FigureTextProps {
  label: string;
  center?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Metric({
  label,
  center,
  style,
  testID,
  ...figure
}: MetricProps): ReactNode {
  const isLarge = (figure.size ?? "metric") !== "metric";
  return (
    <View
      accessible
      testID={testID}
      style={[styles.metric, center && styles.center, style]}
    >
      <Text variant={isLarge ? "overline" : "label"} center={center}>
        {label}
      </Text>
      <FigureText {...figure} />
    </View>
  );
}

/** Metrics in equal columns, wrapping after `columns`. */
export function MetricGrid({
  columns = 3,
  children,
}: PropsWithChildren<{ columns?: number }>): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (metric) =>
          metric && (
            <View style={[styles.cell, { width: `${100 / columns}%` }]}>
              {metric}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { gap: 2 },
  center: { alignItems: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 18 },
  cell: { justifyContent: "flex-end", paddingRight: 4 },
});
