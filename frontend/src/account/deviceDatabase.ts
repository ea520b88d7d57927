import type { User } from "@ride-tracker/core/contract";
import { Database, readSetting, writeSetting } from "@ride-tracker/core/store";
import { onceSuccessful } from "../utils/onceSuccessful";
import { openSound } from "./openSound";

export interface KnownAccount {
  user: User;
  /** How many of this account's stores have been set aside. */
  generation: number;
  /** The rider has yet to be told that one was. */
  setAsideUntold: boolean;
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

const MIGRATIONS = [
  "CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID",
];

// Stores are named after their accounts, so after losing this file a sign-in finds them again.
const deviceDatabase = onceSuccessful(async () => {
  const { opened } = await openSound("device", 0, (driver) =>
    Database.open(driver, MIGRATIONS),
  );
  return opened;
});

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
