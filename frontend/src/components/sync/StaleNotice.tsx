import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { updateText } from "../../i18n/errorText";
import { requestSync } from "../../sync/queue";

/** After a failed pull. While something waits to be sent, the sync pill says so instead. */
export function StaleNotice(): ReactNode {
  const { t } = useTranslation();
  const { unsent, syncing, schedule } = useSyncStatus();
  if (!schedule || !unsent || Object.values(unsent).some(Boolean)) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message={updateText(schedule.lastError) ?? t("sync.stale")}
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
