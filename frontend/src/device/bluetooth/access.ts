import type { BluetoothAccess } from "@ride-tracker/core/sensors";
import { PermissionsAndroid, Platform } from "react-native";
import type { State } from "react-native-ble-plx";
import { bleManager } from "./manager";

/** `Unknown` and `Resetting` pass, and iOS stays `Unknown` while its prompt is open. */
const ACCESS_BY_STATE: Partial<Record<`${State}`, BluetoothAccess>> = {
  PoweredOn: "ready",
  PoweredOff: "off",
  Unauthorized: "denied",
  Unsupported: "unsupported",
};

const ANDROID_12 = 31;

export async function androidAllows(prompt: boolean): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const { PERMISSIONS } = PermissionsAndroid;
  const needed =
    Platform.Version >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  if (prompt) await PermissionsAndroid.requestMultiple(needed);
  const granted = await Promise.all(
    needed.map((it) => PermissionsAndroid.check(it)),
  );
  return granted.every(Boolean);
}

function radioAccess(): Promise<BluetoothAccess> {
  return new Promise((resolve) => {
    const subscription = bleManager().onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}

/** Asks the rider if the system still allows it, unless `prompt` is off. Never rejects. */
export async function requestBluetoothAccess(
  prompt = true,
): Promise<BluetoothAccess> {
  try {
    return (await androidAllows(prompt)) ? await radioAccess() : "denied";
  } catch {
    return "unsupported";
  }
}
