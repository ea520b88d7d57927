import { ApiFailure } from "@ride-tracker/core/api";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Notice } from "../../../components";
import { isUnreachable } from "../../../i18n/errorText";

/** Offers a retry only where asking the same again can help. */
export function PlanningError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  if (isUnreachable(error))
    return (
      <Notice
        tone="error"
        icon="wifi-off"
        message={t("routes.planner.offline")}
        actions={[{ label: t("common.retry"), onPress: () => void onRetry() }]}
      />
    );
  const isRefusal = error instanceof ApiFailure && error.kind === "refused";
  return (
    <ErrorNotice error={error} onRetry={isRefusal ? undefined : onRetry} />
  );
}
