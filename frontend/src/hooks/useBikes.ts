import {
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

export function useGarage(): UseQueryResult<GarageBike[]> {
  return useStoreQuery({
    key: ["garage"],
    kinds: ["bike", "component", "maintenance", "ride", "profile"],
    read: (store) => store.query(loadGarage),
  });
}
