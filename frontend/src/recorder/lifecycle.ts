import { oneAtATime } from "@ride-tracker/core/async";
import { isSilent, isUnderWay } from "@ride-tracker/core/recorder";
import { SECOND_MS } from "@ride-tracker/core/time";
import { AppState, type AppStateStatus } from "react-native";
import { currentAccount, onAccountChange, sessionState } from "../account";
import { mirror } from "./mirror";
import { activeRecorder, recordFor, recorderOf } from "./recorders";
import { simulateInto } from "./simulator";
import { restartSources } from "./sources";

const TICKS_PER_CHECKUP = 5;

const inTurn = oneAtATime();

function sessionExpired(): boolean {
  const session = sessionState();
  return session.status === "open" && !session.account && session.expired;
}

async function followAccount(): Promise<void> {
  const account = await currentAccount();
  const own = account && (await recorderOf(account));
  // Another account's unreadable store must not hide this one's ride.
  const active = await activeRecorder().catch(() => null);
  // An expired session is no choice of the rider's, so the ride goes on behind Welcome.
  if (active !== own && !sessionExpired()) {
    await active?.pause();
    await recordFor(account);
  }
  mirror.signedOutRide = sessionExpired()
    ? (active?.ride()?.status ?? null)
    : null;
  mirror.show(own);
  await restartSources();
  await own?.loadOutline();
  await mirror.readAccess();
}

/** Brings the mirror and the location updates in line with the account and its ride. */
export function refresh(): Promise<void> {
  return inTurn(followAccount).catch(console.warn);
}

async function commitNow(): Promise<void> {
  await (await activeRecorder())?.commit();
}

/** What no fix will prompt: noticing a changed permission, and writing when fixes have ceased. */
async function checkUp(): Promise<void> {
  const session = sessionState();
  if (session.status !== "open" || !session.account) return;
  if (!mirror.recorder) return refresh();
  const ride = mirror.recorder.ride();
  if (!ride) return;
  if (
    mirror.recorder.storageFault ||
    ride.status !== "recording" ||
    isSilent(ride, Date.now())
  )
    await mirror.recorder.commit();
  if (isUnderWay(ride) && (await mirror.readAccess())) await restartSources();
}

function onAppState(status: AppStateStatus): void {
  if (status === "active") void refresh();
  else commitNow().catch(console.warn);
}

/** Call when the app's UI mounts, and call the result when it unmounts. Recording outlasts both. */
export function attachUi(): () => void {
  mirror.mounts++;
  const appState = AppState.addEventListener("change", onAppState);
  const stopFollowing = onAccountChange((account) => {
    // At once, so that no screen of the next account shows this one's ride.
    if (mirror.recorder?.store !== account?.store) mirror.show(null);
    void refresh();
  });
  let ticks = 0;
  // Only for what the rider sees; the ride itself depends on no timer.
  const ticker = setInterval(() => {
    if (AppState.currentState === "background") return;
    if (isUnderWay(mirror.recorder?.ride())) mirror.publish();
    if (++ticks % TICKS_PER_CHECKUP === 0) checkUp().catch(console.warn);
  }, SECOND_MS);
  void refresh();

  return () => {
    mirror.mounts--;
    appState.remove();
    stopFollowing();
    clearInterval(ticker);
    if (!mirror.mounted) simulateInto(null);
    commitNow().catch(console.warn);
  };
}
