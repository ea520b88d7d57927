import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { findDeletedAccounts } from "../account/deletion";
import type { KnownAccount } from "../account/deviceDatabase";

export function useDeletedAccounts(): UseQueryResult<KnownAccount[]> {
  return useQuery({
    queryKey: ["deletedAccounts"],
    queryFn: findDeletedAccounts,
  });
}
