import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useTheme as usePaperTheme } from "react-native-paper";

export const NATIVE_DRIVER = Platform.OS !== "web";

/** Paper follows the system's setting and scales its animations to zero. */
export function useReducedMotion(): boolean {
  return usePaperTheme().animation.scale === 0;
}

/** An offset that slides from `distance` to 0 on mounting. */
export function useSlideIn(distance: number): Animated.Value {
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reduced ? 0 : distance));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: 250,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  }, [offset]);
  return offset;
}
