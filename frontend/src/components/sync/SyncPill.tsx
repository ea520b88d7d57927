import { KIND_NAMES } from "@ride-tracker/core/contract";
import { firstFailed } from "@ride-tracker/core/sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Button, Icon, Pill, RoundButton, Text } from "..";
import { useSettled } from "../../hooks/useSettled";
import { useStoreQuery } from "../../hooks/useStoreQuery";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { useFormat } from "../../i18n";
import { updateText } from "../../i18n/errorText";
import { requestSync } from "../../sync/queue";

/** On a narrower phone Retry is an icon, which leaves the message its two lines. */
const ROOM_FOR_A_WORD = 380;
/** A change that goes through sooner shows nothing. */
export const QUICK_SYNC_MS = 1500;

function useFailedName(): string | null | undefined {
  return useStoreQuery({
    key: ["failedName"],
    kinds: KIND_NAMES,
    async read(store) {
      const record = await store.query(firstFailed);
      return record && "name" in record ? record.name : null;
    },
  }).data;
}

/** Says what has not reached the server. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useWindowDimensions().width < ROOM_FOR_A_WORD;
  const { unsent, syncing, uploadPercent, schedule } = useSyncStatus();
  const {
    pendingRides = 0,
    pendingChanges = 0,
    failedRides = 0,
    failedChanges = 0,
  } = unsent ?? {};
  const isPending = pendingRides + pendingChanges > 0;
  const isSlow = useSettled(isPending && syncing, QUICK_SYNC_MS) && syncing;
  const failedName = useFailedName();
  const waiting = isPending && (schedule !== null || isSlow);
  if (!waiting && failedRides + failedChanges === 0) return null;

  const waitingTitle = pendingRides
    ? t("sync.pill.ridesWaiting", { count: pendingRides })
    : t("sync.pill.changesWaiting", { count: pendingChanges });
  const failedTitle = failedRides
    ? t("sync.pill.ridesFailed", { count: failedRides })
    : t("sync.pill.changesFailed", { count: failedChanges });
  function detail(): string {
    if (uploadPercent !== null)
      return t("sync.pill.uploading", { percent: uploadPercent });
    if (waiting && schedule && !syncing)
      return (
        updateText(schedule.lastError) ??
        t("sync.pill.nextTry", {
          time: format.date(schedule.nextTryAt, "time"),
        })
      );
    if (waiting) return t("sync.pill.syncing");
    return failedName
      ? t("sync.pill.namedSafe", { name: failedName })
      : t("sync.pill.safe");
  }
  // Never disabled: Retry also restarts an upload that hangs.
  const retry = {
    label: t("common.retry"),
    onPress: () => requestSync("retry"),
  };

  return (
    <Pill
      height={52}
      right={
        narrow ? (
          <RoundButton variant="filled" icon="refresh" {...retry} />
        ) : (
          <Button
            size="small"
            variant="plain"
            style={styles.retry}
            {...retry}
          />
        )
      }
    >
      <Icon
        name={waiting ? "cloud-upload-outline" : "cloud-alert-outline"}
        size={20}
        color={waiting ? "text" : "danger"}
      />
      <View role="status" testID="sync-pill" style={styles.lines}>
        <Text variant="chip">{waiting ? waitingTitle : failedTitle}</Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {detail()}
        </Text>
      </View>
    </Pill>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  retry: { borderRadius: 22, alignSelf: "center" },
});
