import { Recorder } from "@ride-tracker/core/recorder";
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

const openers = new WeakMap<Store, () => Promise<Recorder>>();

async function isOwnerLooking(store: Store): Promise<boolean> {
  const onScreen =
    AppState.currentState === "active" || AppState.currentState === "inactive";
  return onScreen && (await currentAccount())?.store === store;
}

export function recorderOf({ store }: LocalAccount): Promise<Recorder> {
  const open =
    openers.get(store) ??
    onceSuccessful(async () => {
      const recorder = await Recorder.open(store, attachments);
      // Before any screen has asked for it, since the first fix can come sooner.
      if (await isOwnerLooking(store)) recorder.offer();
      return recorder;
    });
  openers.set(store, open);
  return open();
}

// The signed-in account stands in when a full disk kept the hold from being written.
let findActiveAccount = onceSuccessful(
  async () => (await recordingAccount()) ?? currentAccount(),
);

/** The recorder that location updates go to, whether or not its account is signed in. */
export async function activeRecorder(): Promise<Recorder | null> {
  const account = await findActiveAccount();
  return account && recorderOf(account);
}

/** Sends location updates to this account from now on, in this launch and later ones. */
export async function recordFor(account: LocalAccount | null): Promise<void> {
  findActiveAccount = async () => account;
  await (
    account ? holdForRecording(account.user.id) : releaseRecording()
  ).catch(console.warn);
}
