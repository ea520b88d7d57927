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
import { recordFor, recorderOf } from "./recorders";
import { cancelReminder, remindToSave } from "./reminders";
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

/** Runs a command that starts, resumes or ends the ride, and brings everything else in line. */
async function decide<T>(
  command: (recorder: Recorder, at: number) => Promise<T>,
): Promise<T> {
  const { recorder } = await signedIn();
  const result = await command(recorder, rideClock(recorder));
  await restartSources();
  await cancelReminder();
  const ride = recorder.ride();
  if (ride?.status === "finished" && ride.canSave) await remindToSave();
  return result;
}

async function askIfNotPermitted(): Promise<void> {
  if (!(await readLocationAccess()).permitted)
    await requestForegroundLocation();
  // Without it, Android 13 hides the notification that says a ride is being recorded.
  if (Platform.OS === "android") await requestNotificationPermission();
  // Elsewhere only reminders need it, and an unanswered question must not hold up the ride.
  else void requestNotificationPermission();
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
    await recordFor(account);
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

  addWaiting: (from: number): Promise<void> =>
    decide((recorder, at) => recorder.addWaiting(from, at)),

  dropWaiting: (from: number): Promise<void> =>
    decide((recorder) => recorder.dropWaiting(from)),

  async choose(choice: RideChoice): Promise<void> {
    await (await signedIn()).recorder.choose(choice);
  },

  /** Resolves with the ride's id. After a rejection the ride is still there. */
  save: (options: SaveOptions): Promise<string> =>
    decide((recorder) => recorder.save(options)),

  discard: (): Promise<void> => decide((recorder) => recorder.discard()),

  /** What the button beside a warning does. */
  async resolveWarning(warning: RideWarning): Promise<void> {
    const missing = MISSING_ACCESS[warning];
    if (missing) await askForLocationAccess(missing).catch(console.warn);
    await mirror.recorder?.commit();
    await refresh();
  },
};
