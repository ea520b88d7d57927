import type { User } from "@ride-tracker/core/contract";
import { openSettingsFile } from "@ride-tracker/core/repair";
import { readSetting, writeSetting } from "@ride-tracker/core/store";
import { disk } from "../device/disk";
import { onceSuccessful } from "../utils/onceSuccessful";

export interface KnownAccount {
  user: User;
  /** `asked`: the rider has confirmed its deletion on this phone. `done`: the server says that it was deleted. */
  deletion?: "asked" | "done";
}

/** What the phone knows before any account's store is open. */
export interface DeviceState {
  accounts: Record<string, KnownAccount>;
  signedInId: string | null;
  /** The last session ended because the server refused it. */
  expired: boolean;
  /** Whose ride the location task feeds, signed in or not. */
  recordingId: string | null;
}

const NEW_DEVICE: DeviceState = {
  accounts: {},
  signedInId: null,
  expired: false,
  recordingId: null,
};

export const AWAITED_CODE = "awaitedCode";

// Stores are named after their accounts, so after losing this file a sign-in finds them again.
const deviceDatabase = onceSuccessful(() =>
  openSettingsFile(disk, "device.0.db"),
);

export async function readDeviceSetting<T>(
  key: string,
): Promise<T | undefined> {
  return (await deviceDatabase()).read((sql) => readSetting<T>(sql, key));
}

export async function writeDeviceSetting(
  key: string,
  value: unknown,
): Promise<void> {
  return (await deviceDatabase()).transaction((sql) =>
    writeSetting(sql, key, value),
  );
}

export async function readDeviceState(): Promise<DeviceState> {
  return (await readDeviceSetting<DeviceState>("state")) ?? NEW_DEVICE;
}

export async function changeDeviceState(
  change: (state: DeviceState) => void,
): Promise<void> {
  return (await deviceDatabase()).transaction(async (sql) => {
    const state = (await readSetting<DeviceState>(sql, "state")) ?? {
      ...NEW_DEVICE,
      accounts: {},
    };
    change(state);
    await writeSetting(sql, "state", state);
  });
}

/** Leaves nothing of earlier values in the file or its log. */
export async function scrubDeviceDatabase(): Promise<void> {
  return (await deviceDatabase()).read((sql) =>
    sql.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)"),
  );
}
