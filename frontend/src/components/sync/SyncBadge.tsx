import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "..";
import { useTrackState } from "../../hooks/useRideTrack";

const LOOKS = {
  pending: { icon: "cloud-upload-outline", color: "text" },
  synced: { icon: "cloud-check-outline", color: "secondary" },
  failed: { icon: "cloud-alert-outline", color: "danger" },
  trackGone: { icon: "map-marker-off-outline", color: "secondary" },
  public: { icon: "earth", color: "text" },
  soonPublic: { icon: "earth", color: "secondary" },
  stillPublic: { icon: "earth", color: "danger" },
} as const;

function Mark({ state }: { state: keyof typeof LOOKS }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = LOOKS[state];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {t(`sync.state.${state}`)}
      </Text>
    </View>
  );
}

/** Where a ride is kept, and who can see it. */
export function SyncBadge({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { id, syncState, visibility } = ride;
  const isGone = useTrackState(id) === "gone" && syncState === "synced";
  return (
    <View style={styles.marks}>
      <Mark state={isGone ? "trackGone" : syncState} />
      {visibility !== "private" && <Mark state={visibility} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, rowGap: 6 },
  mark: { flexDirection: "row", alignItems: "center", gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
