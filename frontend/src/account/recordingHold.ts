import { changeDeviceState, readDeviceState } from "./deviceDatabase";
import { openLocalAccount, type LocalAccount } from "./stores";

/** Sends fixes to this account's store until released, whatever becomes of its session. */
export function holdForRecording(userId: string): Promise<void> {
  return changeDeviceState((state) => {
    state.recordingId = userId;
  });
}

export function releaseRecording(): Promise<void> {
  return changeDeviceState((state) => {
    state.recordingId = null;
  });
}

export async function recordingAccount(): Promise<LocalAccount | null> {
  const { accounts, recordingId } = await readDeviceState();
  return recordingId ? openLocalAccount(accounts[recordingId]) : null;
}
