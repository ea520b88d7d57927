import { AppState } from "react-native";
import { onAccountChange } from "../account";
import { scheduleBackgroundWork } from "../device/backgroundWork";
import { onReconnect } from "../device/connectivity";
import { requestSync } from "./queue";

const POLL_MS = 60_000;

/** Syncs on launch, sign-in, foreground and reconnect, and polls while on screen. Saves and the backoff timer are the queue's own. */
export function attachSyncTriggers(): () => void {
  const appState = AppState.addEventListener("change", (status) => {
    if (status === "active") requestSync("open");
  });
  const stopWatchingAccount = onAccountChange(() => requestSync("open"));
  const stopWatchingNetwork = onReconnect(() => requestSync("reconnect"));
  const polling = setInterval(() => {
    if (AppState.currentState === "active") requestSync("poll");
  }, POLL_MS);
  requestSync("open");
  scheduleBackgroundWork().catch(console.warn);
  return () => {
    clearInterval(polling);
    appState.remove();
    stopWatchingAccount();
    stopWatchingNetwork();
  };
}
