import type { Store } from "@ride-tracker/core/store";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";

/** Changes the signed-in account's store. Queries on the changed kinds follow by themselves. */
export function useStoreMutation<Input = void, Result = unknown>(
  change: (store: Store, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (input: Input) => change(store, input) });
}
