import {
  clearStops,
  removeStop,
  reverseStops,
  stopsOf,
  type Plan,
} from "@ride-tracker/core/routes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton, Row, RowGroup, useConfirm } from "../../../components";

interface StopListProps {
  plan: Plan;
  onChange(plan: Plan): void;
  /** The rider wants to pick another place for this stop. */
  onReplace(index: number): void;
}

export function StopList({
  plan,
  onChange,
  onReplace,
}: StopListProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const stops = stopsOf(plan);
  if (stops.length === 0) return null;
  async function clear(): Promise<void> {
    const sure = await confirm({
      title: t("routes.planner.clear"),
      message: t("routes.planner.clearMessage"),
      confirmLabel: t("trips.filter.clear"),
    });
    if (sure) onChange(clearStops(plan));
  }
  return (
    <RowGroup
      title={t("routes.planner.stops")}
      footnote={t("routes.planner.dragHint")}
    >
      {stops.map(({ name, isHere }, index) => (
        <Row
          key={index}
          label={t("routes.stop", { number: index + 1 })}
          detail={name ?? t(`routes.planner.${isHere ? "here" : "onMap"}`)}
          right={
            <>
              <RoundButton
                variant="bare"
                icon="pencil-outline"
                color="secondary"
                label={t("routes.planner.changeStop", { number: index + 1 })}
                onPress={() => onReplace(index)}
              />
              <RoundButton
                variant="bare"
                icon="close"
                color="secondary"
                label={t("routes.planner.removeStop", { number: index + 1 })}
                onPress={() => onChange(removeStop(plan, index))}
              />
            </>
          }
        />
      ))}
      {stops.length > 1 && (
        <Row
          icon="swap-vertical"
          label={t("routes.planner.swap")}
          onPress={() => onChange(reverseStops(plan))}
        />
      )}
      <Row
        danger
        label={t("routes.planner.clear")}
        onPress={() => void clear()}
      />
    </RowGroup>
  );
}
