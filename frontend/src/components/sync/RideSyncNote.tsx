import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { useRideExport } from "../../hooks/useRideExport";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { refusalText } from "../../i18n/errorText";
import { requestSync } from "../../sync/queue";
import { SyncBadge } from "./SyncBadge";

/** A ride's sync state and, if the server refused it, why and what to do. */
export function RideSyncNote({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const { syncing } = useSyncStatus();
  const gpx = useRideExport("gpx");
  if (!ride.refusal) return <SyncBadge ride={ride} />;
  return (
    <>
      {ride.visibility !== "private" && <SyncBadge ride={ride} />}
      <Notice
        tone="error"
        title={t("sync.refused.title")}
        message={
          gpx.errorMessage ??
          t("sync.refused.message", { reason: refusalText(ride.refusal.code) })
        }
        actions={[
          {
            label: t("common.retry"),
            busy: syncing,
            onPress: () => requestSync("retry"),
          },
          {
            label: t("sync.refused.export"),
            busy: gpx.isPending,
            onPress: () => gpx.exportRide(ride),
          },
        ]}
      />
    </>
  );
}
