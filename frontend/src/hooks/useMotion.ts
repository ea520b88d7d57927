import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useTheme as usePaperTheme } from "react-native-paper";

export const NATIVE_DRIVER = Platform.OS !== "web";

/** Paper follows the system's setting and scales its animations to zero. */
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
