import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Bar as ProgressBar, Circle } from "react-native-progress";
import { useTheme, type ColorName } from "../constants/theme";
import { useReducedMotion } from "../hooks/useMotion";

interface ProgressProps {
  /** From 0 to 1; more shows as full. */
  progress: number;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

const clamp = (progress: number): number =>
  Math.min(1, Math.max(0, progress || 0));

function progressRole(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(clamp(progress) * 100),
  };
}

export function Ring({
  progress,
  label,
  color = "accent",
  size = 84,
  children,
}: PropsWithChildren<ProgressProps & { size?: number }>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...progressRole(label, progress)}
      style={{ width: size, height: size }}
    >
      <Circle
        animated={!useReducedMotion()}
        progress={clamp(progress)}
        size={size}
        thickness={Math.round(size / 14)}
        borderWidth={0}
        // A round cap would draw a dot at zero.
        strokeCap={progress > 0 ? "round" : "butt"}
        color={colors[color]}
        unfilledColor={colors.track}
      />
      <View style={[StyleSheet.absoluteFill, styles.inside]}>{children}</View>
    </View>
  );
}

export function Bar({
  progress,
  label,
  color = "accent",
  height = 6,
}: ProgressProps & { height?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...progressRole(label, progress)}>
      <ProgressBar
        animated={!useReducedMotion()}
        progress={clamp(progress)}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inside: { alignItems: "center", justifyContent: "center", padding: "12%" },
});
