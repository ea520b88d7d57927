import { KIND_NAMES } from "@ride-tracker/core/contract";
import {
  countUnsent,
  hasPulled,
  toRetrySchedule,
  type UnsentCounts,
  type QueueStatus,
} from "@ride-tracker/core/sync";
import { useAccount } from "../context/AccountContext";
import { useAppSelector } from "../state/store";
import { useStoreQuery } from "./useStoreQuery";

export function useSyncStatus(): QueueStatus & {
  unsent: UnsentCounts | undefined;
} {
  const userId = useAccount().user.id;
  const activity = useAppSelector((state) => state.syncing);
  const saved = useAppSelector((state) => state.retrySchedules?.[userId]);
  const unsent = useStoreQuery({
    key: ["unsent"],
    kinds: KIND_NAMES,
    read: (store) => store.query(countUnsent),
  }).data;
  return { ...activity, schedule: toRetrySchedule(saved), unsent };
}

/** Why an empty store may not mean an empty account. `null` once a pull has shown that it does. */
export function useFirstPull(): "underWay" | "failed" | null {
  const { schedule } = useSyncStatus();
  const pulled = useStoreQuery({
    key: ["hasPulled"],
    kinds: ["ride"],
    read: (store) => store.query(hasPulled),
  }).data;
  if (pulled) return null;
  return schedule ? "failed" : "underWay";
}
