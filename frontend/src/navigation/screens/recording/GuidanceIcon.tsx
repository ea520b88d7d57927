import type { TurnType } from "@ride-tracker/core/contract";
import type { Guidance } from "@ride-tracker/core/guidance";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../../components";
import type { ColorName } from "../../../constants/theme";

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

/** The next turn's arrow, one that points to the route, or the status. */
export function GuidanceIcon({
  guidance: { status, nextTurn, wayBack },
  ...look
}: {
  guidance: Guidance;
  size: number;
  color?: ColorName;
}): ReactNode {
  if (!wayBack)
    return (
      <Icon
        name={nextTurn ? TURN_ICONS[nextTurn.type] : STATUS_ICONS[status]}
        {...look}
      />
    );
  return (
    <View style={{ transform: [{ rotate: `${wayBack.bearing}deg` }] }}>
      <Icon name="navigation" {...look} />
    </View>
  );
}
