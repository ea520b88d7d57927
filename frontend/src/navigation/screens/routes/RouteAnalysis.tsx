import type {
  PlannedRoute,
  Surface,
  TrafficLevel,
} from "@ride-tracker/core/contract";
import { heightProfileOf, shortfallOf } from "@ride-tracker/core/routes";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dot, Icon, Notice, Section, Text } from "../../../components";
import { ElevationChart } from "../../../components/ElevationChart";
import { useTheme, type ColorName } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

const SURFACE_COLORS: Record<Surface, ColorName> = {
  paved: "accent",
  rough: "silver",
  gravel: "gold",
  dirt: "bronze",
  trail: "live",
};
const TRAFFIC_COLORS: Record<TrafficLevel, ColorName> = {
  none: "live",
  low: "accent",
  medium: "gold",
  high: "dangerFill",
};

interface BreakdownProps {
  title: string;
  note?: string;
  shares: { label: string; pct: number; color: ColorName }[];
}

function Breakdown({ shares, ...heading }: BreakdownProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  if (shares.length === 0) return null;
  return (
    <Section {...heading}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ label, pct, color }) => (
          <View
            key={label}
            style={{ flex: pct, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <View role="list" aria-label={heading.title} style={styles.legend}>
        {shares.map(({ label, pct, color }) => (
          <View key={label} accessible role="listitem" style={styles.share}>
            <Dot color={color} size={8} />
            <Text variant="caption">{label}</Text>
            <Text variant="chip" tabular>
              {format.percent(pct).text}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

/** Surfaces, traffic, warnings and heights, as far as the route has them. */
export function RouteAnalysis({ route }: { route: PlannedRoute }): ReactNode {
  const { t } = useTranslation();
  const { geometry, surfaces, traffic, warnings } = route;
  const profile = useMemo(() => heightProfileOf(geometry), [geometry]);
  const format = useFormat();
  const shortfallM = shortfallOf(route);
  return (
    <>
      {shortfallM !== null && (
        <Notice
          tone="warning"
          message={t("routes.shortfall", {
            distance: format.shortDistance(shortfallM).text,
          })}
        />
      )}
      <Breakdown
        title={t("routes.surfaces.title")}
        shares={surfaces.map(({ type, pct }) => ({
          label: t(`routes.surfaces.${type}`),
          color: SURFACE_COLORS[type],
          pct,
        }))}
      />
      <Breakdown
        title={t("routes.traffic.title")}
        note={t("routes.traffic.note")}
        shares={traffic.map(({ level, pct }) => ({
          label: t(`routes.traffic.${level}`),
          color: TRAFFIC_COLORS[level],
          pct,
        }))}
      />
      {warnings.length > 0 && (
        <Section title={t("routes.warnings.title")}>
          {warnings.map((warning) => (
            <View key={warning} style={styles.warning}>
              <Icon name="alert" size={20} color="gold" />
              <Text variant="small" style={styles.warningText}>
                {t(`routes.warnings.${warning}`)}
              </Text>
            </View>
          ))}
        </Section>
      )}
      <ElevationChart profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 6,
    flexDirection: "row",
    gap: 2,
    borderRadius: 3,
    overflow: "hidden",
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 4 },
  share: { flexDirection: "row", alignItems: "center", gap: 6 },
  warning: { flexDirection: "row", gap: 10 },
  warningText: { flex: 1 },
});
