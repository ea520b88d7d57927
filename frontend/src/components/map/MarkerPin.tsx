import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, TOUCH_SIZE, useTheme } from "../../constants/theme";
import { Text } from "../Text";
import type { MapMarker } from "./types";

export function MarkerPin({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.accent, borderColor: colors.onAccent };
  return (
    <View
      accessible
      role="img"
      aria-label={marker.accessibilityLabel}
      style={styles.target}
    >
      <View style={[styles.pin, look]}>
        <Text
          variant="chip"
          color="onAccent"
          maxFontSizeMultiplier={1}
          selectable={false}
        >
          {marker.text}
        </Text>
      </View>
    </View>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;
const styles = StyleSheet.create({
  target: { ...centered, width: TOUCH_SIZE, height: TOUCH_SIZE },
  pin: {
    ...centered,
    width: 30,
    height: 30,
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
