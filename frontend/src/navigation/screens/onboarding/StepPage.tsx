import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar, Screen, type ScreenProps } from "../../../components";
import { TOUCH_SIZE } from "../../../constants/theme";
import { useHardwareBack } from "../../../hooks/useHardwareBack";

export interface StepPosition {
  /** From 1. */
  step: number;
  steps: number;
  onBack?: () => void;
}

export function StepPage({
  step,
  steps,
  ...screen
}: PropsWithChildren<StepPosition & ScreenProps>): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(screen.onBack);
  const line = (
    <View style={styles.line}>
      <Bar
        height={4}
        progress={step / steps}
        label={t("onboarding.progress", { step, steps })}
      />
    </View>
  );
  return (
    <Screen
      back={screen.onBack ? "back" : false}
      topCenter={line}
      {...screen}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 4 },
});
