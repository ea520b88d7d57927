import type { AccountDetails } from "@ride-tracker/core/contract";
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { putHandle } from "../api/account";
import { useAccount } from "../context/AccountContext";

const queryKey = ["accountDetails"];

/** Needs a connection, because only the server knows which handles are free. */
export function useChooseHandle(): UseMutationResult<
  AccountDetails,
  Error,
  string
> {
  const { api } = useAccount();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (handle: string) => putHandle(api, handle),
    onSuccess(details) {
      client.setQueryData(queryKey, details);
      // Reading again also renews the copy that is kept for offline use.
      void client.invalidateQueries({ queryKey });
    },
  });
}
