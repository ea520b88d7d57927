import type { Progress } from "@ride-tracker/core/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  FigureText,
  Icon,
  Loaded,
  RoundButton,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Text,
} from "../../../components";
import { RepairNotice } from "../../../components/RepairNotice";
import { ServiceReminders } from "../../../components/ServiceReminders";
import { CarryOverOffer } from "../../../components/sync/CarryOverOffer";
import { SyncNotices } from "../../../components/sync/SyncNotices";
import { useProgress } from "../../../hooks/useProgress";
import { useFormat } from "../../../i18n";
import type { RouteProps } from "../../routes";
import { useStandingText } from "../achievements/useStandingText";
import { StartRide } from "../recording/StartRide";
import { WeeklyGoal } from "./WeeklyGoal";

function Streak({ weeks = 0 }: { weeks?: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={t("progress.streak", { count: weeks })}
      style={styles.streak}
    >
      <View style={styles.flame}>
        <Icon name="fire" size={32} color={weeks > 0 ? "streak" : "faint"} />
        <FigureText size="stat" figure={format.number(weeks)} />
      </View>
      <Text variant="overline">{t("progress.streakUnit")}</Text>
    </View>
  );
}

function Standing({
  progress,
  onPress,
}: {
  progress: Progress;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useStandingText();
  const { level, month, now } = progress;
  const monthName = format.date(now, "monthYear");
  return (
    <RowGroup>
      <Row
        icon="chevron-triple-up"
        label={t("progress.level", { level: level.level })}
        detail={text.toNextLevel(progress)}
        onPress={onPress}
      />
      <Row
        icon="medal"
        label={monthName}
        detail={text.toNextTier(month)}
        value={month.tier ? text.tier(month) : undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function HomeScreen({ navigation }: RouteProps<"Home">): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const openSensors = (): void => navigation.navigate("Sensors");
  const openAchievements = (): void => navigation.navigate("Achievements");
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.header}>
        <Streak weeks={progress.data?.streakWeeks} />
        <RoundButton
          icon="bluetooth"
          label={t("profile.sensors")}
          onPress={openSensors}
        />
        <RoundButton
          icon="trophy"
          label={t("progress.achievements")}
          onPress={openAchievements}
        />
      </View>
      <RepairNotice />
      <Loaded query={progress} skeleton={<Skeleton height={300} />}>
        {(data) => <WeeklyGoal progress={data} />}
      </Loaded>
      <StartRide />
      <SyncNotices />
      <CarryOverOffer dismissible />
      <ServiceReminders />
      {progress.data && (
        <Standing progress={progress.data} onPress={openAchievements} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  streak: { flex: 1, alignItems: "flex-start" },
  flame: { flexDirection: "row", alignItems: "center", marginLeft: -6 },
});
