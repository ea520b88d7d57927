import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { requestSync } from "../../sync/queue";

/** After a failed pull. While something waits to be sent, the sync pill says so instead. */
export function StaleNotice(): ReactNode {
  const { t } = useTranslation();
  const { owed, syncing, schedule } = useSyncStatus();
  if (!schedule || !owed || owed.pendingRides + owed.pendingChanges > 0)
    return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={t("sync.stale")}
      actions={[
        {
          label: t("common.retry"),
          busy: syncing,
          onPress: () => requestSync("retry"),
        },
      ]}
    />
  );
}
