import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";
import { useTheme as usePaperTheme } from "react-native-paper";

export const NATIVE_DRIVER = Platform.OS !== "web";

/** Once PaperProvider is given a theme, it ignores the system's setting and the theme's own. */
export function useSystemReducesMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const changes = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setReduced,
    );
    return () => changes.remove();
  }, []);
  return reduced;
}

/** Our motion and Paper's stop together. */
export function useReducedMotion(): boolean {
  return usePaperTheme().animation.scale === 0;
}

type Motion = Animated.Value | Animated.AnimatedInterpolation<number>;

/** Fades in and slides up from `distance` on mounting. */
export function useEntrance(distance: number): {
  opacity: Motion;
  translateY: Motion;
} {
  const reduced = useReducedMotion();
  const [entrance] = useState(() => {
    const opacity = new Animated.Value(reduced ? 1 : 0);
    return {
      opacity,
      translateY: opacity.interpolate({
        inputRange: [0, 1],
        outputRange: [distance, 0],
      }),
    };
  });
  useEffect(() => {
    Animated.timing(entrance.opacity, {
      toValue: 1,
      duration: 250,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [entrance]);
  return entrance;
}
