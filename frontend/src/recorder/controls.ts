import type {
  LocationAccess,
  Recorder,
  RideChoice,
  RideWarning,
  SaveOptions,
} from "@ride-tracker/core/recorder";
import { Platform } from "react-native";
import { currentAccount, type Account } from "../account";
import { SIMULATOR_ENABLED } from "../constants/config";
import {
  askForLocationAccess,
  readLocationAccess,
  requestForegroundLocation,
} from "../device/locationAccess";
import { requestNotificationPermission } from "../device/notifications";
import { refresh } from "./lifecycle";
import { mirror } from "./mirror";
import { feedAccount, recorderOf } from "./recorders";
import { rideClock } from "./simulator";
import { restartSources } from "./sources";

const MISSING_ACCESS: Partial<Record<RideWarning, keyof LocationAccess>> = {
  permissionRevoked: "permitted",
  approximateOnly: "precise",
  backgroundDenied: "inBackground",
  locationOff: "switchedOn",
};

async function signedIn(): Promise<{ account: Account; recorder: Recorder }> {
  const account = await currentAccount();
  if (!account) throw new Error("Recording needs a signed-in rider.");
  const recorder = await recorderOf(account);
  mirror.show(recorder);
  return { account, recorder };
}

/** Runs a command that also answers the offer of a recovered ride. */
async function decide<T>(
  command: (recorder: Recorder, at: number) => Promise<T>,
): Promise<T> {
  const { recorder } = await signedIn();
  const result = await command(recorder, rideClock(recorder));
  mirror.recovered = false;
  mirror.publish();
  await restartSources();
  return result;
}

async function askIfNotPermitted(): Promise<void> {
  if (!(await readLocationAccess()).permitted)
    await requestForegroundLocation();
  // Without it, Android 13 hides the notification that says a ride is being recorded.
  if (Platform.OS === "android") await requestNotificationPermission();
  await mirror.readAccess();
}

export const rideControls = {
  /** Starts even without a position or permission; the warnings then say what is missing. */
  async start(
    options: RideChoice & { simulated?: boolean } = {},
  ): Promise<void> {
    const { account, recorder } = await signedIn();
    if (recorder.ride()) return;
    const simulated = SIMULATOR_ENABLED && options.simulated === true;
    if (!simulated) await askIfNotPermitted().catch(console.warn);
    await feedAccount(account);
    await decide(() =>
      recorder.start({ ...options, simulated, at: Date.now() }),
    );
  },

  /** Updates keep running: Android cannot start them again from a locked screen. */
  async pause(): Promise<void> {
    const { recorder } = await signedIn();
    await recorder.pause(rideClock(recorder));
  },

  resume: (): Promise<void> => decide((recorder, at) => recorder.resume(at)),

  stop: (): Promise<void> => decide((recorder, at) => recorder.stop(at)),

  async choose(choice: RideChoice): Promise<void> {
    await (await signedIn()).recorder.choose(choice);
  },

  /** Resolves with the ride's id. After a rejection the ride is still there. */
  save: (options: SaveOptions): Promise<string> =>
    decide((recorder) => recorder.save(options)),

  discard: (): Promise<void> => decide((recorder) => recorder.discard()),

  async fix(warning: RideWarning): Promise<void> {
    const missing = MISSING_ACCESS[warning];
    if (missing) await askForLocationAccess(missing).catch(console.warn);
    await mirror.recorder?.commit();
    await refresh();
  },
};
