import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../constants/theme";
import type { faults } from "../i18n/texts/en.json";
import { PageNotice } from "./EmptyStates";

interface FaultPageProps {
  fault: keyof typeof faults;
  onAction(): void;
}

/** Stands in for the whole app, so it needs neither a navigator nor an account. */
export function FaultPage({ fault, onAction }: FaultPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView role="alert" contentContainerStyle={styles.page}>
      <PageNotice
        icon="alert-circle-outline"
        title={t(`faults.${fault}.title`)}
        message={t(`faults.${fault}.message`)}
        action={{ label: t("common.retry"), onPress: onAction }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", padding: space.gutter },
});
