import type { TripFilter } from "@ride-tracker/core/trips";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, Chip, ChipRow } from "../../../components";
import { BikeChips } from "../../../components/BikeChips";
import { useBikes } from "../../../hooks/useBikes";
import { useFormat } from "../../../i18n";
import { DayRangePicker } from "./DayRangePicker";
import { DistanceRangeForm } from "./DistanceRangeForm";

type Sheet = "dates" | "bike" | "distance";

/** What each chip says while its filter is on. */
function useSummaries(filter: TripFilter): Record<Sheet, string | undefined> {
  const { t } = useTranslation();
  const format = useFormat();
  const bikes = useBikes().data;
  const { firstDay, lastDay, minKm, maxKm } = filter;
  const day = (text: string): string => format.date(parseISO(text));
  const km = (value: number): string => format.kilometersInTenths(value).text;

  function dates(): string | undefined {
    if (!firstDay || !lastDay) return undefined;
    if (firstDay === lastDay) return day(firstDay);
    return t("trips.filter.range", { from: day(firstDay), to: day(lastDay) });
  }

  function distance(): string | undefined {
    if (minKm != null && maxKm != null)
      return t("trips.filter.range", { from: km(minKm), to: km(maxKm) });
    if (minKm != null)
      return t("trips.filter.atLeast", { distance: km(minKm) });
    if (maxKm != null) return t("trips.filter.atMost", { distance: km(maxKm) });
    return undefined;
  }

  return {
    dates: dates(),
    distance: distance(),
    bike: bikes?.find(({ id }) => id === filter.bikeId)?.name,
  };
}

export function TripFilters({
  filter,
  onChange,
}: {
  filter: TripFilter;
  onChange(part: TripFilter): void;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Sheet | null>(null);
  const summaries = useSummaries(filter);
  const hasBikes = Boolean(useBikes().data?.length);
  const apply = (part: TripFilter): void => {
    onChange(part);
    setOpen(null);
  };
  const contents: Record<Sheet, ReactNode> = {
    dates: <DayRangePicker initial={filter} onDone={apply} />,
    bike: hasBikes && (
      <BikeChips
        includeArchived
        noneLabel={t("trips.filter.allBikes")}
        value={filter.bikeId ?? null}
        onChange={(bikeId) => apply({ bikeId: bikeId ?? undefined })}
      />
    ),
    distance: <DistanceRangeForm initial={filter} onDone={apply} />,
  };
  const sheets = (Object.keys(contents) as Sheet[]).filter(
    (sheet) => contents[sheet],
  );

  return (
    <>
      <ChipRow scroll>
        <Chip
          label={t("trips.filter.favorites")}
          selected={filter.favoritesOnly}
          onPress={() => onChange({ favoritesOnly: !filter.favoritesOnly })}
        />
        {sheets.map((sheet) => (
          <Chip
            key={sheet}
            role="button"
            label={summaries[sheet] ?? t(`trips.filter.${sheet}`)}
            selected={summaries[sheet] !== undefined}
            onPress={() => setOpen(sheet)}
          />
        ))}
      </ChipRow>
      {sheets.map((sheet) => (
        <BottomSheet
          key={sheet}
          visible={open === sheet}
          title={t(`trips.filter.${sheet}`)}
          onClose={() => setOpen(null)}
        >
          {contents[sheet]}
        </BottomSheet>
      ))}
    </>
  );
}
