import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { COLUMN_WIDTH, useTheme } from "../constants/theme";
import { useAppSelector } from "../state/store";
import { LivePill } from "./screens/recording/LivePill";

/** For a screen without the tab bar: during a ride it ends above the pill, so no control is covered. */
export function LivePillBelow({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasRide = useAppSelector((state) => state.recording.ride !== null);
  const above = useMemo(
    () => (hasRide ? { ...insets, bottom: 0 } : insets),
    [hasRide, insets],
  );
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <SafeAreaInsetsContext value={above}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {hasRide && (
        <View style={[styles.pill, { paddingBottom: insets.bottom + 8 }]}>
          <LivePill />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pill: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingTop: 4,
    paddingHorizontal: 16,
  },
});
