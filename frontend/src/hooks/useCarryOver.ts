import type { Store } from "@ride-tracker/core/store";
import { carryOver, ridesToCarryOver } from "@ride-tracker/core/sync";
import { earlierAccounts } from "../account";
import { useAccount } from "../context/AccountContext";
import { useDeletedAccounts } from "./useDeletedAccounts";
import { useStoreMutation } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

const DECLINED = "carryOverDeclined";

export interface CarryOver {
  /** Rides that this phone holds for an earlier account with the same email. */
  count: number;
  /** The rider has said "not now", so the offer keeps out of Home. */
  declined: boolean;
  accept(): void;
  decline(): void;
  isPending: boolean;
  error: unknown;
}

export function useCarryOver(): CarryOver {
  const { user } = useAccount();
  const earlierStores = async (): Promise<Store[]> =>
    (await earlierAccounts(user)).map(({ store }) => store);
  const deleted = useDeletedAccounts().data;
  const offer = useStoreQuery({
    key: ["carryOver", deleted?.length],
    // The rides of a deleted account are not offered.
    enabled: deleted !== undefined,
    kinds: ["ride"],
    async read(store) {
      const ids = await Promise.all(
        (await earlierStores()).map((earlier) =>
          ridesToCarryOver(earlier, store),
        ),
      );
      const declined = await store.setting(DECLINED);
      return { count: new Set(ids.flat()).size, declined: declined === true };
    },
  });
  const answer = useStoreMutation(async (store, accepted: boolean) => {
    if (accepted)
      for (const earlier of await earlierStores())
        await carryOver(earlier, store);
    else await store.setSetting(DECLINED, true);
    await offer.refetch();
  });
  return {
    ...(offer.data ?? { count: 0, declined: false }),
    accept: () => answer.mutate(true),
    decline: () => answer.mutate(false),
    isPending: answer.isPending,
    error: answer.error,
  };
}
