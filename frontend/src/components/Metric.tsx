import { Children, type PropsWithChildren, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { typography, type ColorName } from "../constants/theme";
import { UNKNOWN, type Figure } from "../i18n/format";
import { Text } from "./Text";

/** Such as 12:30:00, which is set smaller to fit a column. */
const LONG_VALUE = 8;
const UNIT_SIZES = { live: 26, hero: 22, ring: 18, stat: 15, metric: 13 };
// A phone shrinks a long figure to fit. A browser would cut its digits, so there the unit wraps.
const FITS_ITSELF = Platform.OS !== "web";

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
      color={color ?? (value === UNKNOWN ? "secondary" : undefined)}
      style={[
        FITS_ITSELF && styles.fitted,
        value.length >= LONG_VALUE && {
          fontSize: Number(typography[size].fontSize) * 0.82,
        },
      ]}
      numberOfLines={FITS_ITSELF ? 1 : undefined}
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

/** Big figures by their labels, side by side. */
export function StatRow({
  stats,
}: {
  stats: [label: string, figure: Figure | string][];
}): ReactNode {
  return (
    <View style={styles.stats}>
      {stats.map(([label, figure]) => (
        <Metric key={label} size="stat" label={label} figure={figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a line height, iOS at times shrinks fitted text to almost nothing.
  fitted: { lineHeight: undefined },
  metric: { gap: 2 },
  center: { alignItems: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 18 },
  stats: { flexDirection: "row", flexWrap: "wrap", columnGap: 32, rowGap: 16 },
  cell: {
    justifyContent: "flex-end",
    paddingRight: 8,
    // With big text a figure takes a wider cell, and the next one wraps.
    ...(!FITS_ITSELF && { minWidth: "min-content" as "auto" }),
  },
});
