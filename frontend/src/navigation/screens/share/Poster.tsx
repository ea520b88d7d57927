import type { Ride } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import type { PosterMetric } from "@ride-tracker/core/poster";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Text, type TextProps } from "../../../components";
import { POSTER_COLORS, useTheme } from "../../../constants/theme";
import { useFormat } from "../../../i18n";
import { useRideFigure } from "../../../i18n/rideFigures";
import { FOOT, MapBackdrop, POSTER_SIZE, TrackDrawing } from "./PosterArt";

export type PosterColor = keyof typeof POSTER_COLORS;
export type Backdrop =
  | { kind: "map" }
  | { kind: "color"; color: PosterColor }
  | { kind: "photo"; uri: string };

const GAP = 28;

interface PosterProps {
  ref: Ref<View>;
  ride: Ride;
  /** Already without the ride's ends. */
  lines: Position[][];
  metrics: PosterMetric[];
  backdrop: Backdrop;
  /** The map or photo has been drawn, or has to be drawn again. */
  onBackdropReady: (ready: boolean) => void;
}

export function Poster({
  ref,
  ride,
  lines,
  metrics,
  backdrop,
  onBackdropReady,
}: PosterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figureOf = useRideFigure(ride);
  const { colors } = useTheme();
  const [headHeight, setHeadHeight] = useState(0);
  const trackTop = headHeight + GAP;
  const { paper, ink } =
    backdrop.kind === "map"
      ? { paper: colors.mapLand, ink: colors.text }
      : POSTER_COLORS[backdrop.kind === "color" ? backdrop.color : "black"];

  return (
    <View
      ref={ref}
      collapsable={false}
      aria-label={t("share.editor.preview")}
      style={[POSTER_SIZE, { backgroundColor: paper }]}
    >
      {backdrop.kind === "photo" && (
        <>
          <Image
            key={backdrop.uri}
            source={{ uri: backdrop.uri }}
            style={StyleSheet.absoluteFill}
            fadeDuration={0}
            onLoadEnd={() => onBackdropReady(true)}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.backdrop },
            ]}
          />
        </>
      )}
      {headHeight > 0 &&
        (backdrop.kind === "map" ? (
          <MapBackdrop
            key={`${trackTop} ${lines.length} ${paper}`}
            lines={lines}
            paper={paper}
            top={trackTop}
            onReady={onBackdropReady}
          />
        ) : (
          <TrackDrawing lines={lines} color={ink} top={trackTop} />
        ))}

      <View style={[styles.body, lines.length === 0 && styles.centered]}>
        <View
          style={styles.head}
          onLayout={({ nativeEvent }) =>
            setHeadHeight(nativeEvent.layout.height)
          }
        >
          <Print ink={ink} variant="overline">
            {format.date(ride.startedAt)}
          </Print>
          <Print ink={ink} variant="cardTitle">
            {shortened(ride.name)}
          </Print>
          <View style={styles.metrics}>
            {metrics.map((metric) => {
              const {
                label,
                figure: { value, unit },
              } = figureOf(metric);
              return (
                <View key={metric} style={styles.metric}>
                  <Print ink={ink} variant="overline">
                    {label}
                  </Print>
                  <View style={styles.figure}>
                    <Print ink={ink} variant="stat">
                      {value}
                    </Print>
                    {unit ? (
                      <Print ink={ink} variant="rowTitle">
                        {unit}
                      </Print>
                    ) : null}
                  </View>
                </View>
              );
            })}
          </View>
        </View>
      </View>
      <View style={styles.foot}>
        <Print ink={ink} variant="rowTitle">
          {t("common.appName")}
        </Print>
      </View>
    </View>
  );
}

/** Text that is part of a picture, and so ignores the system's text size. */
function Print({ ink, ...props }: TextProps & { ink: string }): ReactNode {
  return (
    <Text {...props} center allowFontScaling={false} style={{ color: ink }} />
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

const styles = StyleSheet.create({
  body: { flex: 1 },
  centered: { justifyContent: "center" },
  head: { gap: 4, paddingTop: 44, paddingHorizontal: 24 },
  metrics: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  metric: { width: "50%", justifyContent: "flex-end", marginTop: 18 },
  figure: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: 4,
  },
  foot: { height: FOOT, justifyContent: "center" },
});
