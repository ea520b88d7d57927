import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button close a sheet or turn back a page, instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
