import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBikes } from "../hooks/useBikes";
import { ChipChoice } from "./Choices";

interface BikeChipsProps {
  value: string | null;
  onChange: (bikeId: string | null) => void;
  /** The chip that stands for `null`. */
  noneLabel?: string;
  includeArchived?: boolean;
}

/** Draws nothing for a rider without bikes. */
export function BikeChips({
  value,
  onChange,
  noneLabel,
  includeArchived,
}: BikeChipsProps): ReactNode {
  const { t } = useTranslation();
  const bikes = (useBikes().data ?? []).filter(
    (bike) => includeArchived || !bike.archived || bike.id === value,
  );
  if (bikes.length === 0) return null;
  return (
    <ChipChoice<string | null>
      label={t("garage.bike")}
      value={value}
      onChange={onChange}
      options={[
        { value: null, label: noneLabel ?? t("garage.noBike") },
        ...bikes.map((bike) => ({ value: bike.id, label: bike.name })),
      ]}
    />
  );
}
