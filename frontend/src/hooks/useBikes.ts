import {
  defaultBikeId,
  listBikes,
  loadGarage,
  type GarageBike,
} from "@ride-tracker/core/garage";
import type { Stored } from "@ride-tracker/core/store";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStoreQuery } from "./useStoreQuery";

export function useBikes(): UseQueryResult<Stored<"bike">[]> {
  return useStoreQuery({
    key: ["bikes"],
    kinds: ["bike"],
    read: (store) => store.query(listBikes),
  });
}

/** The bike to offer for a new ride; `undefined` while loading. */
export function useDefaultBikeId(): string | null | undefined {
  const { data, isError } = useStoreQuery({
    key: ["defaultBike"],
    kinds: ["bike", "ride"],
    read: (store) => store.query(defaultBikeId),
  });
  return isError ? null : data;
}

export function useGarage(): UseQueryResult<GarageBike[]> {
  return useStoreQuery({
    key: ["garage"],
    kinds: ["bike", "component", "maintenance", "ride", "profile"],
    read: (store) => store.query(loadGarage),
  });
}
