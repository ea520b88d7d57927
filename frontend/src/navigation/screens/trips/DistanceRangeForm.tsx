import {
  distanceRangeSchema,
  orderedRange,
  type DistanceRange,
} from "@ride-tracker/core/trips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField, useSchemaForm } from "../../../components";
import { SheetButtons } from "./SheetButtons";

export function DistanceRangeForm({
  initial: { minKm = null, maxKm = null },
  onDone,
}: {
  initial: Partial<DistanceRange>;
  onDone(range: DistanceRange): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(distanceRangeSchema, { minKm, maxKm });
  return (
    <>
      <NumberField
        form={form}
        name="minKm"
        unit="km"
        label={t("trips.filter.min")}
      />
      <NumberField
        form={form}
        name="maxKm"
        unit="km"
        label={t("trips.filter.max")}
      />
      <SheetButtons
        onClear={() => onDone({ minKm: null, maxKm: null })}
        onDone={form.handleSubmit((range) => onDone(orderedRange(range)))}
      />
    </>
  );
}
