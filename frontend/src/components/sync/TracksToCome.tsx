import { countTracksToCome } from "@ride-tracker/core/store";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "..";
import { isMetered } from "../../device/connectivity";
import { useSettled } from "../../hooks/useSettled";
import { useStoreQuery } from "../../hooks/useStoreQuery";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { QUICK_SYNC_MS } from "./SyncPill";

export function TracksToCome(): ReactNode {
  const { t } = useTranslation();
  const { syncing } = useSyncStatus();
  const count =
    useStoreQuery({
      key: ["tracksToCome"],
      kinds: ["ride", "track"],
      read: (store) => store.query(countTracksToCome),
    }).data ?? 0;
  // Each change of network starts a pass, so that is when to ask again.
  const metered = useQuery({
    queryKey: ["metered", syncing],
    queryFn: isMetered,
    placeholderData: (last) => last,
  }).data;
  const lasts = useSettled(count > 0, QUICK_SYNC_MS);
  if (!lasts || count === 0) return null;
  return (
    <Notice
      icon="cloud-download-outline"
      title={t("sync.tracksToCome.title", { count })}
      message={t(`sync.tracksToCome.${metered ? "metered" : "message"}`)}
    />
  );
}
