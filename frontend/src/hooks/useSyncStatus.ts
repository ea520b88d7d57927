import { KIND_NAMES } from "@ride-tracker/core/contract";
import {
  countOwed,
  toRetrySchedule,
  type OwedCounts,
  type QueueStatus,
} from "@ride-tracker/core/sync";
import { useAccount } from "../context/AccountContext";
import { useAppSelector } from "../state/store";
import { useStoreQuery } from "./useStoreQuery";

export function useSyncStatus(): QueueStatus & {
  owed: OwedCounts | undefined;
} {
  const userId = useAccount().user.id;
  const syncing = useAppSelector((state) => state.syncing);
  const saved = useAppSelector((state) => state.retrySchedules?.[userId]);
  const owed = useStoreQuery({
    key: ["owed"],
    kinds: KIND_NAMES,
    read: countOwed,
  }).data;
  return { syncing, schedule: toRetrySchedule(saved), owed };
}
