import {
  keepProgressRecorded,
  loadBadges,
  loadProgress,
  type Badge,
  type Progress,
} from "@ride-tracker/core/progress";
import { MINUTE_MS } from "@ride-tracker/core/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOptionalAccount } from "../context/AccountContext";
import { useStoreQuery } from "./useStoreQuery";

export function useProgress(): UseQueryResult<Progress> {
  return useStoreQuery({
    key: ["progress"],
    kinds: ["ride", "profile"],
    read: (store) => store.query(loadProgress, store.environment.now()),
    // Midnight can start a new week while the screen is open.
    refetchInterval: MINUTE_MS,
  });
}

export function useBadges(totalKm: number): UseQueryResult<Badge[]> {
  return useStoreQuery({
    key: ["badges", totalKm],
    kinds: ["ride"],
    read: (store) => store.query(loadBadges, totalKm),
  });
}

export function useProgressRecords(): void {
  const store = useOptionalAccount()?.store;
  useEffect(() => store && keepProgressRecorded(store, console.warn), [store]);
}
