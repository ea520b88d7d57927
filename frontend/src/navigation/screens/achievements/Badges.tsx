import type { Badge } from "@ride-tracker/core/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Loaded, Section, Text } from "../../../components";
import { radius } from "../../../constants/theme";
import { useBadges } from "../../../hooks/useProgress";
import { useFormat } from "../../../i18n";

function BadgeTile({ badge: { km, earnedAt } }: { badge: Badge }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const earnedIcon = km === 0 ? "flag-checkered" : "medal";
  return (
    <Card accessible style={styles.tile}>
      <Icon
        name={earnedAt ? earnedIcon : "lock"}
        size={32}
        color={earnedAt ? "gold" : "outline"}
      />
      <Text variant="rowTitle" color={earnedAt ? "text" : "secondary"} center>
        {km === 0 ? t("progress.firstRide") : format.kilometersLeft(km).text}
      </Text>
      <Text variant="caption" center>
        {earnedAt ? format.date(earnedAt) : t("progress.locked")}
      </Text>
    </Card>
  );
}

export function Badges({ totalKm }: { totalKm: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useBadges(totalKm)}>
      {(badges) => (
        <Section
          title={t("progress.badges")}
          note={t("progress.badgeCount", {
            earned: badges.filter(({ earnedAt }) => earnedAt).length,
            total: badges.length,
          })}
        >
          <View style={styles.grid}>
            {badges.map((badge) => (
              <BadgeTile key={badge.code} badge={badge} />
            ))}
          </View>
        </Section>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: "28%",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: radius.tile,
  },
});
