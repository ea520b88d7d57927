import type { Guidance } from "@ride-tracker/core/guidance";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pill, Text } from "../../../components";
import {
  instructionText,
  remainingText,
  wayBackText,
} from "../../../guidance/wording";
import { useFormat } from "../../../i18n";
import { GuidanceIcon } from "./GuidanceIcon";

export function NavigationOverlay({
  guidance,
  onHeight,
}: {
  guidance: Guidance;
  onHeight(height: number): void;
}): ReactNode {
  const format = useFormat();
  const { status, nextTurn, wayBack } = guidance;
  const offCourse = status === "offCourse";
  const ink = offCourse ? "onDanger" : "text";
  return (
    <View
      testID="navigation"
      style={styles.overlay}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Pill height={48} fill={offCourse ? "dangerFill" : "card"}>
        <GuidanceIcon guidance={guidance} size={44} color={ink} />
        <View style={styles.text}>
          {nextTurn && (
            <Text variant="stat">
              {format.shortDistance(nextTurn.inM).text}
            </Text>
          )}
          <Text
            variant="heading"
            color={ink}
            numberOfLines={2}
            role={offCourse ? "alert" : undefined}
            aria-live="polite"
          >
            {instructionText(guidance)}
          </Text>
          {wayBack && (
            <Text variant="rowTitle" color={ink} tabular>
              {wayBackText(wayBack)}
            </Text>
          )}
          {status !== "arrived" && (
            <Text variant="small" color={offCourse ? ink : "secondary"} tabular>
              {remainingText(guidance)}
            </Text>
          )}
        </View>
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 8, left: 8, right: 8 },
  text: { flex: 1 },
});
