import type { Stored } from "@ride-tracker/core/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice, Section } from "../../../components";
import { BikeChips } from "../../../components/BikeChips";
import { useBikes } from "../../../hooks/useBikes";
import { useEditRide } from "../../../hooks/useTrips";

export function RideBike({ ride }: { ride: Stored<"ride"> }): ReactNode {
  const { t } = useTranslation();
  const edit = useEditRide(ride.id);
  if (!useBikes().data?.length) return null;
  return (
    <Section title={t("trips.detail.bike")}>
      <BikeChips
        includeArchived
        value={ride.bikeId}
        onChange={(bikeId) => edit.mutate({ bikeId })}
      />
      <ErrorNotice error={edit.error} />
    </Section>
  );
}
