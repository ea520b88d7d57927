import type { Progress, Status } from "@ride-tracker/core/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import {
  Bar,
  FigureText,
  Icon,
  Loaded,
  Screen,
  Section,
  Text,
} from "../../../components";
import { useProgress } from "../../../hooks/useProgress";
import { useFormat } from "../../../i18n";
import { Badges } from "./Badges";
import { StreakWeeks } from "./StreakWeeks";
import { useStandingText } from "./useStandingText";

function LevelBlock({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useStandingText();
  const { level, fromKm, nextKm } = progress.level;
  const { km } = progress.total;
  return (
    <View style={styles.level}>
      <View
        accessible
        role="heading"
        aria-label={t("progress.level", { level })}
      >
        <Text variant="hero" center>
          {format.number(level)}
        </Text>
        <Text variant="overline" center>
          {t("progress.levelTitle")}
        </Text>
      </View>
      <Bar
        progress={nextKm === null ? 1 : (km - fromKm) / (nextKm - fromKm)}
        label={text.toNextLevel(progress)}
      />
      <Text variant="small" color="secondary" center>
        {nextKm === null
          ? t("progress.topLevelTotal", {
              total: format.kilometersDone(km).text,
            })
          : t("progress.nextLevel", {
              total: format.kilometersDone(km).text,
              level: level + 1,
              threshold: format.kilometersLeft(nextKm).text,
            })}
      </Text>
    </View>
  );
}

function StatusRow({
  period,
  status,
}: {
  period: string;
  status: Status;
}): ReactNode {
  const format = useFormat();
  const text = useStandingText();
  return (
    <View accessible style={styles.status}>
      <Icon name="medal" size={32} color={status.tier ?? "outline"} />
      <View style={styles.statusText}>
        <Text variant="label">{period}</Text>
        <Text variant="button">{text.tier(status)}</Text>
        <Text variant="caption">{text.toNextTier(status)}</Text>
      </View>
      <FigureText size="stat" figure={format.kilometersDone(status.km)} />
    </View>
  );
}

function Achievements({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const month = format.date(progress.now, "monthYear");
  const year = format.date(progress.now, "year");
  return (
    <>
      <LevelBlock progress={progress} />
      <Section title={t("progress.status")}>
        <StatusRow period={month} status={progress.month} />
        <Divider />
        <StatusRow period={year} status={progress.year} />
      </Section>
      <StreakWeeks progress={progress} />
      <Badges totalKm={progress.total.km} />
    </>
  );
}

export function AchievementsScreen(): ReactNode {
  return (
    <Screen>
      <Loaded query={useProgress()}>
        {(progress) => <Achievements progress={progress} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  level: { gap: 14 },
  status: { flexDirection: "row", alignItems: "center", gap: 12 },
  statusText: { flex: 1 },
});
