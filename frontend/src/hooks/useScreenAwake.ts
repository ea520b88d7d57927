import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";
import { usePhoneSetting } from "./usePhoneSetting";

const TAG = "recording";

/** Keeps the screen on while the caller is mounted, unless the rider has turned that off. */
export function useScreenAwake(): void {
  const { data: wanted } = usePhoneSetting("keepScreenOn");
  useEffect(() => {
    if (!wanted) return;
    // It can be refused, as in battery saver mode.
    const activate = (): Promise<void> =>
      activateKeepAwakeAsync(TAG).catch(console.warn);
    let activated = activate();
    // A browser takes the lock away from a hidden page, and does not give it back.
    const appState = AppState.addEventListener("change", (status) => {
      if (status === "active") activated = activate();
    });
    return () => {
      appState.remove();
      activated.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
    };
  }, [wanted]);
}
