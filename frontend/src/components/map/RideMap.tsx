import type { Position } from "@ride-tracker/core/geo";
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Image,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../../constants/theme";
import { useBaseMap } from "../../hooks/useBaseMap";
import { RoundButton } from "../Button";
import { Text } from "../Text";
import { MapCanvas } from "./MapCanvas";
import { arrowOverlay, dotOverlay, lineOverlay } from "./overlays";
import type {
  MapCanvasHandle,
  MapCanvasProps,
  MapLine,
  MapMarker,
  MapPadding,
  Viewpoint,
} from "./types";
import { useFollowing } from "./useFollowing";
import { boundsAround, toLngLat, WHOLE_WORLD } from "./viewpoint";

const NOTHING: readonly never[] = [];
const PADDING: MapPadding = { top: 28, right: 28, bottom: 28, left: 28 };
const LONGEST_WAIT_MS = 5000;

interface RideMapProps extends Pick<
  MapCanvasProps,
  "onPress" | "onMarkerPress" | "onMarkerMove"
> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Lines are sent to the map again whenever their array is a new one. */
  track?: readonly MapLine[];
  route?: readonly MapLine[];
  position?: Position | null;
  markers?: readonly MapMarker[];
  /** Keeps `position` in the middle, instead of fitting everything in. */
  follow?: boolean;
  /** While following, shows this place as well. */
  keepInView?: Position;
  /** When given, the view is fitted again only when this changes. */
  fitKey?: string | number;
  /** Room for whatever covers the map's edges. */
  padding?: Partial<MapPadding>;
  interactive?: boolean;
  /** For a map in a captured view. Once ready it may no longer follow its props, so change its `key` instead. */
  forCapture?: boolean;
  /** Called once, when all is drawn or the base map has taken too long. */
  onReady?: () => void;
}

/** `value` as it was when `key` last changed. */
function useHeld<T>(key: string, value: T): T {
  const [held, hold] = useState({ key, value });
  if (held.key !== key) hold({ key, value });
  return held.value;
}

function useReadyOnce(drawn: boolean, onReady: () => void): void {
  const [told, setTold] = useState(false);
  const tell = useEffectEvent(() => {
    setTold(true);
    onReady();
  });
  useEffect(() => {
    if (told) return;
    const timer = setTimeout(() => tell(), drawn ? 0 : LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [drawn, told]);
}

export function RideMap({
  track = NOTHING,
  route = NOTHING,
  markers = NOTHING,
  position = null,
  interactive = true,
  ...props
}: RideMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const base = useBaseMap(dark ? "dark" : "light");

  const casing = colors.card;
  const routeOverlay = useMemo(
    () =>
      lineOverlay("planned", route, {
        color: colors.route,
        casing,
        width: 6,
      }),
    [route, colors.route, casing],
  );
  const arrows = useMemo(() => arrowOverlay(routeOverlay), [routeOverlay]);
  const trackOverlay = useMemo(
    () =>
      lineOverlay("ridden", track, { color: colors.accent, casing, width: 4 }),
    [track, colors.accent, casing],
  );
  const riderOverlay = useMemo(
    () => dotOverlay("rider", position, { color: colors.live, casing }),
    [position, colors.live, casing],
  );

  const followed = props.follow ? position : null;
  const follows = followed !== null;
  const drawnBounds = useMemo(
    () =>
      follows
        ? null
        : boundsAround([
            ...[...track, ...route].map((line) => line.points),
            markers,
          ]),
    [follows, track, route, markers],
  );
  const following = useFollowing();
  const isPanned = follows && following.isPanned;
  const viewpoint: Viewpoint =
    followed && !props.keepInView
      ? { center: toLngLat(followed) }
      : {
          bounds:
            drawnBounds ??
            boundsAround([
              [position, props.keepInView].filter((place) => !!place),
            ]) ??
            base.region ??
            WHOLE_WORLD,
        };
  const wanted = { viewpoint, padding: { ...PADDING, ...props.padding } };
  const view = useHeld(
    JSON.stringify(
      props.fitKey === undefined || follows
        ? wanted
        : [props.fitKey, base.region],
    ),
    wanted,
  );

  // These are rare, and a fresh canvas is simpler than changing a live one.
  const canvasKey = [
    base.kind,
    dark,
    interactive,
    "center" in view.viewpoint,
  ].join();
  const [drawnKey, setDrawnKey] = useState<string>();
  const canvas = useRef<MapCanvasHandle>(null);
  const [picture, setPicture] = useState<string>();
  useReadyOnce(base.settled && drawnKey === canvasKey, () => {
    // Android's capture paints a live map last, over the text that lies on it.
    if (props.forCapture && Platform.OS === "android")
      canvas.current?.takePicture().then(setPicture, console.warn);
    else props.onReady?.();
  });

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      style={[
        styles.frame,
        { backgroundColor: colors.mapLand },
        !interactive && styles.inert,
        props.style,
      ]}
    >
      {picture ? (
        <Image
          testID="map-picture"
          source={{ uri: picture }}
          style={StyleSheet.absoluteFill}
          fadeDuration={0}
          onLoadEnd={props.onReady}
        />
      ) : (
        <MapCanvas
          ref={canvas}
          key={canvasKey}
          {...view}
          baseStyle={base.style}
          styleCredits={base.kind === "operator"}
          overlays={[routeOverlay, trackOverlay, arrows, riderOverlay]}
          markers={markers}
          pan={interactive}
          isHeld={isPanned}
          onPan={following.pan}
          zoom={interactive}
          onPress={props.onPress}
          onMarkerPress={props.onMarkerPress}
          onMarkerMove={props.onMarkerMove}
          onSettled={() => setDrawnKey(canvasKey)}
        />
      )}
      {isPanned && (
        <RoundButton
          icon="crosshairs-gps"
          label={t("map.recenter")}
          onPress={following.recenter}
          style={styles.recenter}
        />
      )}
      {base.hasData && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1}
          style={[
            styles.credit,
            {
              backgroundColor: colors.mapLand,
              bottom: Math.max(4, wanted.padding.bottom - PADDING.bottom),
            },
          ]}
        >
          {t("map.credit")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  inert: { pointerEvents: "none" },
  recenter: { position: "absolute", right: 10, bottom: 26 },
  credit: {
    position: "absolute",
    right: 10,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: "none",
  },
});
