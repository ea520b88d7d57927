import type { Position } from "@ride-tracker/core/geo";
import { trackPath } from "@ride-tracker/core/poster";
import { useEffect, useEffectEvent, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { RideMap } from "../../../components/map";

/** In points, whatever the preview's size: 1080 by 1920 pixels on most phones. */
export const POSTER_SIZE = { width: 360, height: 640 };
const SIDE = 40;
export const FOOT = 72;
const STROKE = 4;

export function TrackDrawing({
  lines,
  color,
  top,
}: {
  lines: Position[][];
  color: string;
  top: number;
}): ReactNode {
  const path = useMemo(
    () =>
      trackPath(
        lines,
        POSTER_SIZE.width - 2 * SIDE,
        POSTER_SIZE.height - top - FOOT,
      ),
    [lines, top],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...POSTER_SIZE}>
        <Path
          d={path}
          transform={`translate(${SIDE} ${top})`}
          fill="none"
          stroke={color}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function MapBackdrop({
  lines,
  paper,
  top,
  onReady,
}: {
  lines: Position[][];
  paper: string;
  top: number;
  onReady: (ready: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const track = useMemo(() => lines.map((points) => ({ points })), [lines]);
  const onGone = useEffectEvent(() => onReady(false));
  useEffect(() => () => onGone(), []);
  return (
    <>
      <RideMap
        forCapture
        accessibilityLabel={t("share.editor.map")}
        style={StyleSheet.absoluteFill}
        interactive={false}
        track={track}
        padding={{ top, bottom: FOOT + 8, left: SIDE, right: SIDE }}
        onReady={() => onReady(true)}
      />
      <Fade color={paper} height={top} />
    </>
  );
}

/** Keeps the streets from running through the text. */
function Fade({ color, height }: { color: string; height: number }): ReactNode {
  const { width } = POSTER_SIZE;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.85" stopColor={color} stopOpacity={0.75} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#fade)" />
      </Svg>
    </View>
  );
}
