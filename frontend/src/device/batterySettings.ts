import { Linking, Platform } from "react-native";

/** Android makers end apps that run in the background, unless the rider exempts them. */
export const HAS_BATTERY_OPTIMIZATION = Platform.OS === "android";

/** The list of apps. Asking for the exemption directly needs a permission that Google Play restricts. */
export function openBatterySettings(): Promise<void> {
  return Linking.sendIntent(
    "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
  );
}
