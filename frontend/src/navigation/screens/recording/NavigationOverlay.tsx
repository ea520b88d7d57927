import type { TurnType } from "@ride-tracker/core/contract";
import type { Guidance } from "@ride-tracker/core/guidance";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Pill, Text, type IconName } from "../../../components";
import { instructionText, remainingText } from "../../../guidance/wording";
import { useFormat } from "../../../i18n";

const TURN_ICONS: Record<TurnType, IconName> = {
  straight: "arrow-up",
  slight_left: "arrow-top-left",
  left: "arrow-left-top",
  sharp_left: "arrow-bottom-left",
  slight_right: "arrow-top-right",
  right: "arrow-right-top",
  sharp_right: "arrow-bottom-right",
  keep_left: "arrow-top-left",
  keep_right: "arrow-top-right",
  u_turn: "arrow-u-down-left",
  roundabout: "rotate-left",
  ferry: "ferry",
  arrive: "flag-checkered",
};

const STATUS_ICONS: Record<Guidance["status"], IconName> = {
  finding: "navigation-variant",
  onCourse: "navigation-variant",
  wrongWay: "arrow-u-down-left",
  offCourse: "alert",
  arrived: "flag-checkered",
};

export function NavigationOverlay({
  guidance,
}: {
  guidance: Guidance;
}): ReactNode {
  const format = useFormat();
  const { status, nextTurn } = guidance;
  const offCourse = status === "offCourse";
  const ink = offCourse ? "onDanger" : "text";
  return (
    <View testID="navigation" style={styles.overlay}>
      <Pill height={64} fill={offCourse ? "dangerFill" : "card"}>
        <View style={styles.sign}>
          <Icon
            name={nextTurn ? TURN_ICONS[nextTurn.type] : STATUS_ICONS[status]}
            size={30}
            color={ink}
          />
          {nextTurn && (
            <Text variant="rowTitle" tabular>
              {format.shortDistance(nextTurn.inM).text}
            </Text>
          )}
        </View>
        <View style={styles.text}>
          <Text
            variant="heading"
            color={ink}
            numberOfLines={2}
            role={offCourse ? "alert" : undefined}
            aria-live="polite"
          >
            {instructionText(guidance)}
          </Text>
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
  sign: { minWidth: 48, alignItems: "center" },
  text: { flex: 1 },
});
