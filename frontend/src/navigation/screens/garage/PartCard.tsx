import { usedShare, type Part } from "@ride-tracker/core/garage";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar, Card, FigureText, Text } from "../../../components";
import { WEAR_COLORS } from "../../../components/ServiceReminders";
import { useFormat } from "../../../i18n";
import { partName } from "../../../i18n/names";
import { PartSheet } from "./PartSheet";

export function PartCard({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const ink = part.wear === "overdue" ? "danger" : "text";
  const used = {
    ...format.kilometersDone(part.kmSinceService),
    unit: t("garage.usedOfInterval", {
      interval: format.kilometers(part.serviceIntervalKm).text,
    }),
  };
  return (
    <>
      <Card onPress={() => setOpen(true)} style={styles.card}>
        <View style={styles.line}>
          <Text variant="button" style={styles.grow}>
            {partName(part)}
          </Text>
          {part.wear !== "ok" && (
            <Text variant="overline" color={ink}>
              {t(`garage.wear.${part.wear}`)}
            </Text>
          )}
        </View>
        <FigureText figure={used} color={ink} />
        <Bar
          progress={usedShare(part)}
          color={WEAR_COLORS[part.wear]}
          label={t("garage.wearOf", { part: partName(part) })}
        />
        <View style={styles.line}>
          <Text variant="caption" style={styles.grow}>
            {t("garage.sinceInstall", {
              distance: format.kilometersDone(part.totalKm).text,
            })}
          </Text>
          <Text variant="caption">
            {t(part.lastServiceAt ? "garage.servicedOn" : "garage.addedOn", {
              date: format.date(part.lastServiceAt ?? part.installedAt),
            })}
          </Text>
        </View>
      </Card>
      <PartSheet part={part} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 12,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
