import type { Ride } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import { trackPath, type PosterMetric } from "@ride-tracker/core/poster";
import { useMemo, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View, type TextStyle } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { Text } from "../../../components";
import { RideMap } from "../../../components/map";
import { POSTER_COLORS, useTheme } from "../../../constants/theme";
import { useFormat, type Format } from "../../../i18n";

export type PosterColor = keyof typeof POSTER_COLORS;
export type Backdrop =
  | { kind: "map" }
  | { kind: "color"; color: PosterColor }
  | { kind: "photo"; uri: string };

/** Every size below is for a poster this wide. */
const BASE_WIDTH = 320;
const TRACK_BOX = { width: 248, height: 240, margin: 4 };
const FOOT = 64;

const FORMATS = {
  distanceM: "distance",
  movingSec: "duration",
  avgKmh: "speed",
  ascentM: "height",
  maxKmh: "speed",
  kcal: "energy",
  avgHr: "heartRate",
  avgPowerW: "power",
} as const satisfies Record<PosterMetric, keyof Format>;

interface PosterProps {
  ref: Ref<View>;
  width: number;
  ride: Ride;
  /** Already without the ride's ends. */
  lines: Position[][];
  metrics: PosterMetric[];
  backdrop: Backdrop;
  /** The map or photo has been drawn. */
  onBackdropReady: () => void;
}

export function Poster({
  ref,
  width,
  ride,
  lines,
  metrics,
  backdrop,
  onBackdropReady,
}: PosterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const [headHeight, setHeadHeight] = useState(0);
  const scale = width / BASE_WIDTH;
  const { paper, ink } =
    backdrop.kind === "map"
      ? { paper: colors.mapLand, ink: colors.text }
      : POSTER_COLORS[backdrop.kind === "color" ? backdrop.color : "black"];
  const face = (size: number, spacing = 0): TextStyle => ({
    color: ink,
    fontSize: size * scale,
    lineHeight: size * scale * 1.2,
    letterSpacing: spacing * scale,
    textAlign: "center",
  });
  const track = useMemo(() => lines.map((points) => ({ points })), [lines]);

  return (
    <View
      ref={ref}
      collapsable={false}
      aria-label={t("share.editor.preview")}
      style={{ width, height: (width * 16) / 9, backgroundColor: paper }}
    >
      {backdrop.kind === "map" && headHeight > 0 && (
        <>
          <RideMap
            accessibilityLabel={t("share.editor.map")}
            style={StyleSheet.absoluteFill}
            interactive={false}
            track={track}
            padding={{
              top: headHeight + 20 * scale,
              bottom: FOOT * scale + 16,
            }}
            onReady={onBackdropReady}
          />
          <Fade color={paper} width={width} height={headHeight + 20 * scale} />
        </>
      )}
      {backdrop.kind === "photo" && (
        <>
          <Image
            key={backdrop.uri}
            source={{ uri: backdrop.uri }}
            style={StyleSheet.absoluteFill}
            fadeDuration={0}
            onLoadEnd={onBackdropReady}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.backdrop },
            ]}
          />
        </>
      )}

      <View
        onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
        style={{ paddingTop: 36 * scale, paddingHorizontal: 20 * scale }}
      >
        <Text variant="overline" allowFontScaling={false} style={face(11, 1.2)}>
          {format.date(ride.startedAt)}
        </Text>
        <Text
          variant="cardTitle"
          allowFontScaling={false}
          style={[face(22, -0.5), { marginTop: 4 * scale }]}
        >
          {shortened(ride.name)}
        </Text>
        <View style={styles.metrics}>
          {metrics.map((metric) => {
            const { value, unit } = format[FORMATS[metric]](ride[metric]);
            return (
              <View
                key={metric}
                style={[styles.metric, { marginTop: 18 * scale }]}
              >
                <Text
                  variant="overline"
                  allowFontScaling={false}
                  style={face(11, 1)}
                >
                  {t(`share.metrics.${metric}`)}
                </Text>
                <Text
                  variant="stat"
                  allowFontScaling={false}
                  style={face(30, -1)}
                >
                  {value}
                  {unit ? (
                    <Text
                      variant="rowTitle"
                      allowFontScaling={false}
                      style={{ ...face(13), lineHeight: undefined }}
                    >
                      {`\u00a0${unit}`}
                    </Text>
                  ) : null}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
      <View style={styles.artwork}>
        {backdrop.kind !== "map" && (
          <TrackDrawing lines={lines} color={ink} scale={scale} />
        )}
      </View>
      <View style={[styles.foot, { height: FOOT * scale }]}>
        <Text
          variant="rowTitle"
          allowFontScaling={false}
          style={[face(14, -0.2), styles.wordmark]}
        >
          {t("common.appName")}
        </Text>
      </View>
    </View>
  );
}

const LONGEST_NAME = 40;

/** Cut as text, since a browser's capture ignores a limit on lines. */
function shortened(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_NAME
    ? `${letters
        .slice(0, LONGEST_NAME - 1)
        .join("")
        .trimEnd()}…`
    : name;
}

function TrackDrawing({
  lines,
  color,
  scale,
}: {
  lines: Position[][];
  color: string;
  scale: number;
}): ReactNode {
  const { width, height, margin } = TRACK_BOX;
  const path = useMemo(
    () => trackPath(lines, width, height),
    [lines, width, height],
  );
  const [outerWidth, outerHeight] = [width + 2 * margin, height + 2 * margin];
  return (
    <Svg
      width={outerWidth * scale}
      height={outerHeight * scale}
      viewBox={`${-margin} ${-margin} ${outerWidth} ${outerHeight}`}
      style={styles.drawing}
    >
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Keeps the streets from running through the text. */
function Fade({
  color,
  width,
  height,
}: {
  color: string;
  width: number;
  height: number;
}): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.8" stopColor={color} stopOpacity={0.8} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  metric: { width: "50%", justifyContent: "flex-end" },
  artwork: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: "5%",
  },
  drawing: { flexShrink: 1 },
  foot: { justifyContent: "center" },
  wordmark: { fontWeight: "800" },
});
