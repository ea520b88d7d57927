import type { SyncState } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "..";

const LOOKS = {
  pending: { icon: "cloud-upload-outline", color: "text" },
  synced: { icon: "cloud-check-outline", color: "secondary" },
  failed: { icon: "cloud-alert-outline", color: "danger" },
} as const;

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = LOOKS[state];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {t(`sync.state.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
