import type { BleManager } from "react-native-ble-plx";

let manager: BleManager | undefined;

/**
 * Loaded on first use: creating it makes iOS ask for permission, and a rider
 * without sensors should never run this native code. Throws if it is missing.
 */
export function bleManager(): BleManager {
  if (!manager) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const library: typeof import("react-native-ble-plx") = require("react-native-ble-plx");
    manager = new library.BleManager({
      // Lets iOS keep sensor connections while the app is in the background.
      restoreStateIdentifier: "ride-sensors",
      restoreStateFunction: () => undefined,
    });
  }
  return manager;
}
