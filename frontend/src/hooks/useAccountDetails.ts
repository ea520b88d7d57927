import type { AccountDetails } from "@ride-tracker/core/contract";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getAccountDetails } from "../api/account";
import { useOptionalAccount } from "../context/AccountContext";
import { useStoreQuery } from "./useStoreQuery";

const SETTING = "accountDetails";

/** `GET /account`. The last answer is kept, so that links and posters can be made offline. */
export function useAccountDetails(): Pick<
  UseQueryResult<AccountDetails>,
  "data" | "error" | "refetch"
> {
  const account = useOptionalAccount();
  const kept = useStoreQuery({
    key: ["keptAccountDetails"],
    kinds: [],
    read: async (store) =>
      (await store.setting<AccountDetails>(SETTING)) ?? null,
  });
  const { data, error, refetch } = useQuery({
    queryKey: ["accountDetails"],
    queryFn: account
      ? async () => {
          const details = await getAccountDetails(account.api);
          await account.store.setSetting(SETTING, details).catch(console.warn);
          return details;
        }
      : skipToken,
  });
  return { data: data ?? kept.data ?? undefined, error, refetch };
}
