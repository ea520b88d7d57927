import { AppState } from "react-native";
import { onAccountChange } from "../account";
import { scheduleBackgroundWork } from "../device/backgroundWork";
import { onReconnect } from "../device/connectivity";
import { requestSync } from "./queue";

/** Syncs on launch, sign-in, foreground and reconnect. Saves and the backoff timer are the queue's own. */
export function attachSyncTriggers(): () => void {
  const appState = AppState.addEventListener("change", (status) => {
    if (status === "active") requestSync("open");
  });
  const stopWatchingAccount = onAccountChange(() => requestSync("open"));
  const stopWatchingNetwork = onReconnect(() => requestSync("reconnect"));
  requestSync("open");
  scheduleBackgroundWork().catch(console.warn);
  return () => {
    appState.remove();
    stopWatchingAccount();
    stopWatchingNetwork();
  };
}
