import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { radius, useTheme } from "../constants/theme";
import { NATIVE_DRIVER, useReducedMotion } from "../hooks/useMotion";

/** Pulsing blocks in the place of what is loading. */
export function Skeleton({
  height = 120,
  count = 1,
}: {
  height?: number;
  count?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.8));
  useEffect(() => {
    if (reduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: 600,
        useNativeDriver: NATIVE_DRIVER,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(0.8)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced]);
  const block = {
    height,
    backgroundColor: colors.hairline,
    borderRadius: height < 80 ? radius.row : radius.card,
  };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.blocks, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={block} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 10 } });
