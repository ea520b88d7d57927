import type { Position } from "@ride-tracker/core/geo";
import type { LocationAccess } from "@ride-tracker/core/recorder";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, switchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permitted: foreground.granted,
    // Approximate location also reads as granted.
    precise:
      foreground.android?.accuracy !== "coarse" &&
      foreground.ios?.accuracy !== "reduced",
    inBackground: background.granted,
    switchedOn,
  };
}

export async function requestForegroundLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export async function requestBackgroundLocation(): Promise<boolean> {
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}

/** Asks with the system's own dialog where it still has one, and otherwise opens Settings. */
export async function askForLocationAccess(
  missing: keyof LocationAccess,
): Promise<void> {
  if (missing === "switchedOn" && Platform.OS === "android")
    // Rejects when the rider declines.
    return Location.enableNetworkProviderAsync().catch(() => undefined);
  if (
    missing === "permitted" &&
    (await Location.getForegroundPermissionsAsync()).canAskAgain
  )
    return void (await requestForegroundLocation());
  // iOS offers "Always" only once, and does not say whether it has.
  if (
    missing === "inBackground" &&
    Platform.OS === "android" &&
    (await Location.getBackgroundPermissionsAsync()).canAskAgain
  )
    return void (await requestBackgroundLocation());
  await Linking.openSettings();
}

/** Asks for permission if need be. `null` if it is refused or there is no position. */
export async function currentPosition(): Promise<Position | null> {
  if (!(await requestForegroundLocation())) return null;
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
  }).then(
    ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude }),
    () => null,
  );
}
