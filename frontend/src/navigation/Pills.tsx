import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SyncPill } from "../components/sync/SyncPill";
import { COLUMN_WIDTH } from "../constants/theme";
import { LivePill } from "./screens/recording/LivePill";
import { useRideUpkeep } from "./screens/recording/useRideUpkeep";

/** Floats above the tab bar. Each pill draws nothing while it has nothing to say. */
export function Pills({
  bottom,
  onHeight,
}: {
  bottom: number;
  onHeight: (height: number) => void;
}): ReactNode {
  useRideUpkeep();
  return (
    <View
      style={[styles.pills, { bottom }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <SyncPill />
      <LivePill />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    position: "absolute",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingBottom: 8,
    pointerEvents: "box-none",
  },
});
