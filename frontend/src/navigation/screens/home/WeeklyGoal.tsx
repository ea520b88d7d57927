import type { Progress } from "@ride-tracker/core/progress";
import { shownInTenths, toStored } from "@ride-tracker/core/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FigureText, Ring, SerifLine, Text } from "../../../components";
import { useFirstPull } from "../../../hooks/useSyncStatus";
import { useFormat } from "../../../i18n";

export function WeeklyGoal({
  progress: { now, goal, total },
}: {
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.date(now, "weekday");
  // On the figures that are shown, which are rounded as a ride's card rounds them.
  const { units } = format;
  const leftKm = toStored(
    shownInTenths(goal.targetKm, units) - shownInTenths(goal.doneKm, units),
    "km",
    units,
  );
  const done = format.kilometers(goal.doneKm, goal.doneKm < 1000 ? 1 : 0);
  const target = format.kilometersInTenths(goal.targetKm).text;
  const standing =
    leftKm > 0
      ? t("progress.goalLeft", {
          distance: format.kilometers(leftKm, 1).text,
        })
      : t("progress.goalReached");
  const firstPull = useFirstPull();
  const empty = firstPull
    ? t(`sync.firstPull.${firstPull}`)
    : t("progress.empty");
  return (
    <View style={styles.goal}>
      <Text variant="overline" center>
        {today}
      </Text>
      <Ring
        size={188}
        progress={goal.doneKm / goal.targetKm}
        color={leftKm > 0 ? "accent" : "live"}
        label={t("progress.goalSummary", { done: done.text, goal: target })}
      >
        <Text variant="label" center maxFontSizeMultiplier={1.2}>
          {t("progress.weeklyGoal")}
        </Text>
        <FigureText size="ring" figure={done.value} />
        <Text
          variant="rowTitle"
          color="secondary"
          center
          maxFontSizeMultiplier={1.2}
        >
          {t("progress.ofGoal", { goal: target })}
        </Text>
      </Ring>
      <SerifLine center style={styles.line}>
        {total.rides === 0 ? empty : standing}
      </SerifLine>
    </View>
  );
}

const styles = StyleSheet.create({
  goal: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
  },
  line: { fontSize: 30, lineHeight: 37, maxWidth: 268 },
});
