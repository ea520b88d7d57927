import { REPAIR_REPORT, type RepairReport } from "@ride-tracker/core/repair";
import { useStoreMutation } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useRepairReport(): {
  report?: RepairReport | null;
  dismiss(): void;
} {
  const { data, refetch } = useStoreQuery({
    key: ["repairReport"],
    // A repair announces every kind, and this one seldom changes otherwise.
    kinds: ["profile"],
    read: async (store) =>
      (await store.setting<RepairReport>(REPAIR_REPORT)) ?? null,
  });
  const dismissal = useStoreMutation(async (store) => {
    await store.setSetting(REPAIR_REPORT, undefined);
    await refetch();
  });
  return { report: data, dismiss: () => dismissal.mutate() };
}
