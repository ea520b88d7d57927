import type { BluetoothAccess } from "@ride-tracker/core/sensors";

export async function requestBluetoothAccess(): Promise<BluetoothAccess> {
  return "unsupported";
}
