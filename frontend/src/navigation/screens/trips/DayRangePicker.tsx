import { pickDay, type DayRange } from "@ride-tracker/core/trips";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components";
import { DayCalendar } from "../../../components/DayCalendar";
import { SheetButtons } from "./SheetButtons";

export function DayRangePicker({
  initial: { firstDay, lastDay },
  onDone,
}: {
  initial: DayRange;
  onDone(range: DayRange): void;
}): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<DayRange>({ firstDay, lastDay });
  return (
    <>
      <Text variant="caption">{t("trips.filter.datesHint")}</Text>
      <DayCalendar
        chosen={range}
        onPick={(day) => setRange((current) => pickDay(current, day))}
      />
      <SheetButtons
        onClear={() => onDone({ firstDay: undefined, lastDay: undefined })}
        onDone={() => onDone(range)}
      />
    </>
  );
}
