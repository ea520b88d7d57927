import { requestFor, stopsOf, type Plan } from "@ride-tracker/core/routes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Notice, Skeleton, Text, useContentStyle } from "../../../components";
import { radius, space, useTheme } from "../../../constants/theme";
import type { Planning } from "../../../hooks/usePlanning";
import { PlanControls } from "./PlanControls";
import { PlanningError } from "./PlanningError";
import { RouteAnalysis } from "./RouteAnalysis";
import { RouteFigures } from "./RouteFigures";
import { StopList } from "./StopList";

interface PlanPanelProps {
  plan: Plan;
  planning: Planning;
  onChange(plan: Plan): void;
  /** The stop that the next pick replaces. */
  replacing: number | null;
  onReplace(index: number | null): void;
}

function Outcome({
  plan,
  planning,
}: Pick<PlanPanelProps, "plan" | "planning">): ReactNode {
  const { t } = useTranslation();
  const { route, busy, error, retry } = planning;
  if (!requestFor(plan)) {
    const next = plan.mode === "p2p" ? "pickEnd" : "pickNext";
    return (
      <Text color="secondary" aria-live="polite">
        {t(`routes.planner.${stopsOf(plan).length > 0 ? next : "pickStart"}`)}
      </Text>
    );
  }
  if (error) return <PlanningError error={error} onRetry={retry} />;
  if (!route) return <Skeleton height={50} count={2} />;
  return (
    <View aria-busy={busy} style={[styles.sections, busy && styles.outdated]}>
      <RouteFigures route={route} />
      <RouteAnalysis route={route} />
    </View>
  );
}

/** The planner's settings and their result, under the map. */
export function PlanPanel({
  plan,
  planning,
  onChange,
  replacing,
  onReplace,
}: PlanPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const column = useContentStyle({ hasButtons: false, hasFooter: true });
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.page, borderColor: colors.separator },
      ]}
    >
      <ScrollView contentContainerStyle={[column, styles.sections]}>
        {replacing === null ? (
          <>
            <PlanControls plan={plan} onChange={onChange} />
            <Outcome plan={plan} planning={planning} />
            <StopList plan={plan} onChange={onChange} onReplace={onReplace} />
          </>
        ) : (
          <Notice
            message={t("routes.planner.pickStop", { number: replacing + 1 })}
            actions={[
              { label: t("common.cancel"), onPress: () => onReplace(null) },
            ]}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    marginTop: -radius.panel,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    overflow: "hidden",
  },
  sections: { gap: space.card },
  outdated: { opacity: 0.4 },
});
