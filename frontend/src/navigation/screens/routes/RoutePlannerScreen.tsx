import { NEW_PLAN, type Plan } from "@ride-tracker/core/routes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  NeedsConnection,
  PageNotice,
  Screen,
  Skeleton,
} from "../../../components";
import { useDraft } from "../../../hooks/useDraft";
import { usePlanningReadiness } from "../../../hooks/usePlanning";
import type { RouteProps } from "../../routes";
import { Planner } from "./Planner";

export function RoutePlannerScreen({
  navigation,
}: RouteProps<"RoutePlanner">): ReactNode {
  const { t } = useTranslation();
  const readiness = usePlanningReadiness();
  const { draft, loaded, setDraft, clearDraft } = useDraft<Plan>("planner");

  function onSaved(routeId: string): void {
    navigation.replace("RouteDetail", { routeId });
    clearDraft();
  }

  function obstacle(): ReactNode {
    if (readiness.data === "offline")
      return (
        <NeedsConnection
          title={t("routes.planner.offline")}
          message={t("routes.planner.offlineHint")}
          onRetry={readiness.refetch}
        />
      );
    if (!loaded || readiness.isPending) return <Skeleton count={3} />;
    if (readiness.data === "noRegion")
      return (
        <PageNotice
          icon="map-outline"
          title={t("routes.plan")}
          message={t("errors.no_region")}
          action={{
            label: t("common.retry"),
            onPress: () => readiness.refetch(),
          }}
        />
      );
    return null;
  }

  const notice = obstacle();
  if (notice) return <Screen>{notice}</Screen>;
  return (
    <Planner plan={draft ?? NEW_PLAN} onChange={setDraft} onSaved={onSaved} />
  );
}
