import type { Progress } from "@ride-tracker/core/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Section } from "../../../components";
import { radius, useTheme } from "../../../constants/theme";
import { useFormat } from "../../../i18n";

/** A dot for each recent week, with a ring around the running one. */
export function StreakWeeks({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <Section
      title={t("progress.streakTitle")}
      note={t("progress.streak", { count: progress.streakWeeks })}
    >
      <View style={styles.weeks}>
        {progress.recentWeeks.map(({ start, rides, km }, weeksAgo) => (
          <View
            key={start}
            accessible
            role="img"
            aria-label={t("progress.weekRidden", {
              date: format.date(start, "dayMonth"),
              distance: format.kilometers(km, 1).text,
            })}
            style={[
              styles.ring,
              { borderColor: weeksAgo === 0 ? colors.accent : colors.clear },
            ]}
          >
            <View
              style={[
                styles.dot,
                { backgroundColor: rides > 0 ? colors.streak : colors.track },
              ]}
            >
              {rides > 0 && <Icon name="check-bold" size={16} color="black" />}
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: "row-reverse", justifyContent: "space-between" },
  ring: { padding: 2, borderWidth: 1.5, borderRadius: radius.round },
  dot: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
