import { ROUTE_MODES, ROUTE_PROFILES } from "@ride-tracker/core/contract";
import { changeMode, stepTarget, type Plan } from "@ride-tracker/core/routes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  ChipChoice,
  FigureText,
  RoundButton,
  Segments,
  Text,
} from "../../../components";
import { useFormat } from "../../../i18n";

interface PlanProps {
  plan: Plan;
  onChange(plan: Plan): void;
}

function TargetStepper({ plan, onChange }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  function stepButton(direction: 1 | -1): ReactNode {
    const targetKm = stepTarget(plan.targetKm, direction, format.units);
    return (
      <RoundButton
        icon={direction > 0 ? "plus" : "minus"}
        label={t(`routes.planner.${direction > 0 ? "longer" : "shorter"}`)}
        disabled={targetKm === null}
        onPress={() => targetKm && onChange({ ...plan, targetKm })}
      />
    );
  }
  return (
    <View style={styles.stepper}>
      <Text variant="rowLabel" style={styles.stepperLabel}>
        {t("routes.planner.target")}
      </Text>
      {stepButton(-1)}
      <View aria-live="polite" style={styles.target}>
        <FigureText figure={format.distance(plan.targetKm * 1000, 0)} />
      </View>
      {stepButton(1)}
    </View>
  );
}

export function PlanControls({ plan, onChange }: PlanProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Segments
        label={t("routes.planner.mode")}
        options={ROUTE_MODES.map((value) => ({
          value,
          label: t(`routes.modes.${value}`),
        }))}
        value={plan.mode}
        onChange={(mode) => onChange(changeMode(plan, mode))}
      />
      <ChipChoice
        label={t("routes.planner.profile")}
        options={ROUTE_PROFILES.map((value) => ({
          value,
          label: t(`routes.profiles.${value}`),
        }))}
        value={plan.profile}
        onChange={(profile) => onChange({ ...plan, profile })}
      />
      {plan.mode === "loop" && (
        <TargetStepper plan={plan} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4 },
  stepper: { minHeight: 48, flexDirection: "row", alignItems: "center" },
  stepperLabel: { flex: 1 },
  target: { minWidth: 88, alignItems: "center" },
});
