import { toPosition } from "@ride-tracker/core/geo";
import type { Guidance } from "@ride-tracker/core/guidance";
import type { Route } from "@ride-tracker/core/contract";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RideMap } from "../../../components/map";
import { radius } from "../../../constants/theme";
import { useOutline } from "./useOutline";
import { NavigationOverlay } from "./NavigationOverlay";

const OVERLAY_GAP = 32;

interface LiveMapProps {
  route?: Route | null;
  guidance?: Guidance;
}

export function LiveMap({ route, guidance }: LiveMapProps): ReactNode {
  const { t } = useTranslation();
  const { track, position } = useOutline();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const planned = useMemo(
    () => (route ? [{ points: route.geometry.map(toPosition) }] : []),
    [route],
  );
  return (
    <View style={[styles.frame, route && styles.navigating]}>
      <RideMap
        follow
        accessibilityLabel={t("recording.map")}
        track={track}
        route={planned}
        position={position}
        keepInView={guidance?.wayBack?.to}
        padding={route ? { top: overlayHeight + OVERLAY_GAP } : undefined}
        style={styles.map}
      />
      {route && (
        <NavigationOverlay
          onHeight={setOverlayHeight}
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
  navigating: { minHeight: 260 },
  map: { flex: 1, borderRadius: radius.panel },
});
