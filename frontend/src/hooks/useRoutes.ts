import { listRoutes, type RouteSummary } from "@ride-tracker/core/routes";
import type { UseQueryResult } from "@tanstack/react-query";
import { useStoreQuery } from "./useStoreQuery";

export function useRoutes(): UseQueryResult<RouteSummary[]> {
  return useStoreQuery({
    key: ["routes"],
    kinds: ["route"],
    read: (store) => store.query(listRoutes),
  });
}
