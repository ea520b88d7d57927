import type { KindName } from "@ride-tracker/core/contract";
import type { Store, Stored, Topic } from "@ride-tracker/core/store";
import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useOptionalAccount } from "../context/AccountContext";

interface StoreQuery<T> extends Omit<
  UseQueryOptions<T>,
  "queryKey" | "queryFn" | "meta"
> {
  key: QueryKey;
  /** A commit that changes any of these kinds makes the query read again. */
  kinds: readonly Topic[];
  read(store: Store): Promise<T>;
}

/** Reads the signed-in account's store. With no account it stays pending. */
export function useStoreQuery<T>({
  key,
  kinds,
  read,
  ...options
}: StoreQuery<T>): UseQueryResult<T> {
  const store = useOptionalAccount()?.store;
  return useQuery({
    ...options,
    queryKey: key,
    queryFn: store ? () => read(store) : skipToken,
    meta: { kinds },
  });
}

export function useRecord<K extends KindName>(
  kind: K,
  id: string,
): UseQueryResult<Stored<K> | null> {
  return useStoreQuery({
    key: ["record", kind, id],
    kinds: [kind],
    read: (store) => store.get(kind, id),
  });
}
