import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRepairReport } from "../hooks/useRepairReport";
import { Notice } from "./Notice";

/** Says what a repair of the store brought back and what it could not, until the rider closes it. */
export function RepairNotice(): ReactNode {
  const { t } = useTranslation();
  const { report, dismiss } = useRepairReport();
  if (!report) return null;
  const { recoveredRides, lostTracks, unfinishedRide, mayLackUnsent } = report;
  const sentences = [
    recoveredRides > 0 && t("repair.recovered", { count: recoveredRides }),
    lostTracks > 0 && t("repair.lostTracks", { count: lostTracks }),
    unfinishedRide && t(`repair.unfinished.${unfinishedRide}`),
    mayLackUnsent && t("repair.mayLackUnsent"),
    t("repair.synced"),
  ];
  return (
    <Notice
      icon="database-check-outline"
      title={t("repair.title")}
      message={sentences.filter(Boolean).join(" ")}
      actions={[{ label: t("common.close"), onPress: dismiss }]}
    />
  );
}
