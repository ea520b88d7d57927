import { useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { COLUMN_WIDTH, radius } from "../constants/theme";
import { Text } from "./Text";

let toast: { id: number; message: string } | null = null;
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
  setToast({ id: ++shownCount, message });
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
