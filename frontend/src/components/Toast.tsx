import { useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { COLUMN_WIDTH, radius } from "../constants/theme";
import { Text } from "./Text";

let toast: { id: number; message: string; at: number } | null = null;
let shownCount = 0;
const listeners = new Set<() => void>();

function setToast(next: typeof toast): void {
  toast = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A short confirmation that outlives the screen that showed it. */
export function showToast(message: string): void {
  setToast({ id: ++shownCount, message, at: performance.now() });
}

/** One that has only just come is about the very change that brought the rider here. */
const FRESH_MS = 700;

/** For when the rider moves on, to another screen or into a field. */
export function dismissToast(): void {
  if (toast && performance.now() - toast.at > FRESH_MS) setToast(null);
}

/** By default the toast clears a footer's button. */
export function ToastHost({ bottom = 72 }: { bottom?: number }): ReactNode {
  const shown = useSyncExternalStore(subscribe, () => toast);
  if (!shown) return null;
  return (
    <Snackbar
      key={shown.id}
      visible
      duration={4000}
      onDismiss={() => setToast(null)}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
    >
      <Text variant="rowTitle" color="onAccent">
        {shown.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    pointerEvents: "none",
  },
  toast: { borderRadius: radius.button, marginHorizontal: 16 },
});
