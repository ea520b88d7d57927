import { toPosition } from "@ride-tracker/core/geo";
import type { Guidance } from "@ride-tracker/core/guidance";
import type { Route } from "@ride-tracker/core/contract";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";
import { useOutline } from "./useOutline";
import { NavigationOverlay } from "./NavigationOverlay";

const BELOW_OVERLAY = { top: 96 };

interface LiveMapProps {
  route?: Route | null;
  guidance?: Guidance;
}

export function LiveMap({ route, guidance }: LiveMapProps): ReactNode {
  const { t } = useTranslation();
  const { track, position } = useOutline();
  const planned = useMemo(
    () => (route ? [{ points: route.geometry.map(toPosition) }] : []),
    [route],
  );
  return (
    <View style={styles.frame}>
      <RideMap
        follow
        accessibilityLabel={t("recording.map")}
        track={track}
        route={planned}
        position={position}
        padding={route ? BELOW_OVERLAY : undefined}
        style={styles.map}
      />
      {route && (
        <NavigationOverlay
          guidance={
            guidance ?? {
              status: "finding",
              nextTurn: null,
              remainingM: route.distanceM,
              remainingSec: null,
            }
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 190 },
  map: { flex: 1, borderRadius: radius.panel },
});
