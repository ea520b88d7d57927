import type { IconName } from "../../../components";
import { requestBluetoothAccess } from "../../../device/bluetooth/access";
import {
  requestBackgroundLocation,
  requestForegroundLocation,
} from "../../../device/locationAccess";

/** Units come before weight, so that the rider types it in their own. */
export const QUESTIONS = [
  "displayName",
  "birthYear",
  "units",
  "weightKg",
  "language",
] as const;
export type OnboardingQuestion = (typeof QUESTIONS)[number];

export interface Permission {
  name: "location" | "background" | "bluetooth";
  icon: IconName;
  request(): Promise<unknown>;
}

/** Both systems grant background location only after location itself. */
async function requestLocationAlways(): Promise<void> {
  if (await requestForegroundLocation()) await requestBackgroundLocation();
}

export const PERMISSIONS: Permission[] = [
  { name: "location", icon: "map-marker", request: requestForegroundLocation },
  {
    name: "background",
    icon: "cellphone-lock",
    request: requestLocationAlways,
  },
  {
    name: "bluetooth",
    icon: "bluetooth",
    request: () => requestBluetoothAccess(),
  },
];
