import type { Position } from "@ride-tracker/core/geo";
import {
  MAX_POSTER_METRICS,
  availableMetrics,
  defaultMetrics,
  toggleMetric,
} from "@ride-tracker/core/poster";
import type { Stored } from "@ride-tracker/core/store";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Linking,
  StyleSheet,
  View,
  useWindowDimensions,
  type ScaledSize,
} from "react-native";
import {
  ActionBar,
  Button,
  Chip,
  ChipRow,
  ErrorNotice,
  Loaded,
  Notice,
  PageNotice,
  Screen,
  Section,
  Text,
  showToast,
} from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { captureView, saveImage } from "../../../device/images";
import { posterFile, usePosterSharing } from "./usePosterSharing";
import { usePosterTrack } from "../../../hooks/usePosterTrack";
import { useRecord } from "../../../hooks/useStoreQuery";
import { useRideFigure } from "../../../i18n/rideFigures";
import type { RouteProps } from "../../routes";
import { BackdropPicker } from "./BackdropPicker";
import { KeptPoster } from "./KeptPoster";
import { OfflineMapNotice } from "./OfflineMapNotice";
import { Poster, type Backdrop } from "./Poster";
import { POSTER_SIZE } from "./PosterArt";

const NO_LINES: Position[][] = [];
const PLAIN: Backdrop = { kind: "color", color: "black" };
const MAP: Backdrop = { kind: "map" };

/** Leaves room for the controls below and the close button beside it. */
function previewScale(window: ScaledSize): number {
  const byHeight = Math.max(0.6, (window.height - 400) / POSTER_SIZE.height);
  return Math.min(1, byHeight, (window.width - 132) / POSTER_SIZE.width);
}

export function PosterEditorScreen({
  route,
}: RouteProps<"PosterEditor">): ReactNode {
  const { t } = useTranslation();
  const ride = useRecord("ride", route.params.rideId);
  if (ride.data) return <PosterEditor ride={ride.data} />;
  return (
    <Screen back="close">
      <Loaded query={ride}>
        {() => (
          <PageNotice icon="image-off-outline" title={t("share.rideGone")} />
        )}
      </Loaded>
    </Screen>
  );
}

function PosterEditor({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = previewScale(useWindowDimensions());
  const poster = useRef<View>(null);
  const figureOf = useRideFigure(ride);
  const sharing = usePosterSharing(ride);
  const track = usePosterTrack(ride.id);
  const lines = track.lines ?? NO_LINES;
  const [metrics, setMetrics] = useState(() => defaultMetrics(ride));
  const [chosen, choose] = useState<Backdrop>();
  const backdrop = chosen ?? (lines.length > 0 ? MAP : PLAIN);
  const picture = backdrop.kind === "photo" ? backdrop.uri : backdrop.kind;
  const [drawn, setDrawn] = useState<string>();
  if (drawn && drawn !== picture) setDrawn(undefined);
  const isReady =
    Boolean(track.lines ?? track.error) &&
    (backdrop.kind === "color" || drawn === picture);

  const output = useMutation({
    async mutationFn(to: "photos" | "share") {
      const jpeg = await captureView(poster.current as View);
      if (to === "share") return sharing.share(jpeg);
      if (!(await saveImage(posterFile(ride, jpeg)))) return "denied";
      showToast(t("share.editor.saved"));
    },
  });
  const outputProps = (to: "photos" | "share") => ({
    size: "medium" as const,
    disabled: !isReady || (output.isPending && output.variables !== to),
    busy: output.isPending && output.variables === to,
    onPress: () => output.mutate(to),
  });

  return (
    <Screen
      back="close"
      contentStyle={styles.content}
      footer={
        <>
          {backdrop.kind === "map" && <OfflineMapNotice />}
          <KeptPoster sharing={sharing} />
          <ErrorNotice title={t("share.editor.failed")} error={output.error} />
          {output.data === "denied" && (
            <Notice
              tone="warning"
              message={t("share.editor.saveDenied")}
              actions={[
                {
                  label: t("common.openSettings"),
                  onPress: () => Linking.openSettings(),
                },
              ]}
            />
          )}
          <ActionBar>
            <Button
              variant="plain"
              icon="tray-arrow-down"
              label={t("share.editor.save")}
              {...outputProps("photos")}
            />
            <Button
              icon="share-variant"
              label={t("common.share")}
              {...outputProps("share")}
            />
          </ActionBar>
        </>
      }
    >
      <View
        style={[
          styles.frame,
          {
            borderColor: colors.separator,
            width: POSTER_SIZE.width * scale,
            height: POSTER_SIZE.height * scale,
          },
        ]}
      >
        <View style={{ transform: [{ scale }] }}>
          <Poster
            ref={poster}
            ride={ride}
            lines={lines}
            metrics={metrics}
            backdrop={backdrop}
            onBackdropReady={(ready) => setDrawn(ready ? picture : undefined)}
          />
        </View>
      </View>
      <ErrorNotice
        title={t("share.editor.trackFailed")}
        error={track.error}
        onRetry={track.retry}
      />
      <BackdropPicker
        value={backdrop}
        onChange={choose}
        hasTrack={lines.length > 0}
      />
      <Section
        title={t("share.editor.metrics")}
        note={t("share.editor.metricsChosen", {
          chosen: metrics.length,
          limit: MAX_POSTER_METRICS,
        })}
      >
        <ChipRow>
          {availableMetrics(ride).map((metric) => (
            <Chip
              key={metric}
              label={figureOf(metric).label}
              selected={metrics.includes(metric)}
              disabled={toggleMetric(metrics, metric) === metrics}
              onPress={() => setMetrics(toggleMetric(metrics, metric))}
            />
          ))}
        </ChipRow>
      </Section>
      {track.lines && (
        <Text variant="caption">
          {t(
            lines.length > 0
              ? "share.editor.endsHidden"
              : "share.editor.trackHidden",
          )}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 16 },
  frame: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
