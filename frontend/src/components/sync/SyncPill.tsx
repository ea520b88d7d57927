import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Button, Icon, Pill, RoundButton, Text } from "..";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { useFormat } from "../../i18n";
import { requestSync } from "../../sync/queue";

/** On a narrower phone Retry is an icon, which leaves the message its two lines. */
const ROOM_FOR_A_WORD = 380;

/** Says what has not reached the server. A quick edit that goes straight through shows nothing. */
export function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useWindowDimensions().width < ROOM_FOR_A_WORD;
  const { owed, syncing, schedule } = useSyncStatus();
  if (!owed) return null;
  const { pendingRides, pendingChanges, failedRides, failedChanges } = owed;
  const waiting = schedule !== null && pendingRides + pendingChanges > 0;
  if (!waiting && failedRides + failedChanges === 0) return null;

  const waitingTitle = pendingRides
    ? t("sync.pill.ridesWaiting", { count: pendingRides })
    : t("sync.pill.changesWaiting", { count: pendingChanges });
  const failedTitle = failedRides
    ? t("sync.pill.ridesFailed", { count: failedRides })
    : t("sync.pill.changesFailed", { count: failedChanges });
  const idleLine = waiting
    ? t("sync.pill.nextTry", { time: format.date(schedule.nextTryAt, "time") })
    : t("sync.pill.safe");
  const retry = {
    label: t("common.retry"),
    onPress: () => requestSync("retry"),
  };

  return (
    <Pill
      height={52}
      right={
        narrow ? (
          <RoundButton
            variant="filled"
            icon="refresh"
            disabled={syncing}
            {...retry}
          />
        ) : (
          <Button
            size="small"
            variant="plain"
            style={styles.retry}
            busy={syncing}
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
        <Text variant="caption" color="secondary">
          {syncing ? t("sync.pill.syncing") : idleLine}
        </Text>
      </View>
    </Pill>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  retry: { borderRadius: 22, alignSelf: "center" },
});
