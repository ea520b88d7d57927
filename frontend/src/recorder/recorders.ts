import { Recorder } from "@ride-tracker/core/recorder";
import { MINUTE_MS } from "@ride-tracker/core/ride";
import type { Store } from "@ride-tracker/core/store";
import { AppState } from "react-native";
import {
  currentAccount,
  holdForRecording,
  recordingAccount,
  releaseRecording,
  type LocalAccount,
} from "../account";
import { onceSuccessful } from "../utils/onceSuccessful";
import { attachments } from "./attachments";

const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

const openers = new WeakMap<Store, () => Promise<Recorder>>();

/** Only then is a recovered ride offered to anyone. */
async function isOwnerLooking({ store }: Recorder): Promise<boolean> {
  const onScreen =
    AppState.currentState === "active" || AppState.currentState === "inactive";
  return onScreen && (await currentAccount())?.store === store;
}

/**
 * Opening the app at home, hours after the battery died, must add nothing unasked.
 * With nobody looking, a long silence is only a rest, and recording goes on.
 */
export async function pauseIfAbandoned(recorder: Recorder): Promise<void> {
  const ride = recorder.ride();
  if (ride?.status !== "recording" || ride.simulated) return;
  if (
    Date.now() - ride.heardAt > ABANDONED_AFTER_MS &&
    (await isOwnerLooking(recorder))
  )
    await recorder.pause(ride.heardAt);
}

export function recorderOf({ store }: LocalAccount): Promise<Recorder> {
  const open =
    openers.get(store) ??
    onceSuccessful(async () => {
      const recorder = await Recorder.open(store, attachments);
      await pauseIfAbandoned(recorder);
      return recorder;
    });
  openers.set(store, open);
  return open();
}

// The signed-in account stands in when a full disk kept the hold from being written.
let findFedAccount = onceSuccessful(
  async () => (await recordingAccount()) ?? currentAccount(),
);

/** The recorder that location updates go to, whether or not its account is signed in. */
export async function fedRecorder(): Promise<Recorder | null> {
  const account = await findFedAccount();
  return account && recorderOf(account);
}

/** Sends location updates to this account from now on, in this launch and later ones. */
export async function feedAccount(account: LocalAccount | null): Promise<void> {
  findFedAccount = async () => account;
  await (
    account ? holdForRecording(account.user.id) : releaseRecording()
  ).catch(console.warn);
}
