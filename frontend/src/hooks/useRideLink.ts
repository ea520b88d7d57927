import { ridePath } from "@ride-tracker/core/contract";
import type { Store } from "@ride-tracker/core/store";
import type { UseMutationResult } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useAccountDetails } from "./useAccountDetails";
import { useStoreMutation } from "./useStoreMutation";

export interface RideLink {
  url: string | undefined;
  /** Makes the ride public. Its result says whether the link reached the clipboard. */
  publish: UseMutationResult<boolean, Error, void>;
  withdraw: UseMutationResult<unknown, Error, void>;
}

export function useRideLink(rideId: string): RideLink {
  const account = useAccountDetails();
  const urlAt = (origin: string): string => origin + ridePath(rideId);
  const setPublic = (store: Store, isPublic: boolean): Promise<boolean> =>
    store.write((writer) => writer.update("ride", rideId, { isPublic }));
  return {
    url: account.data && urlAt(account.data.publicUrl),
    publish: useStoreMutation(async (store) => {
      // The address comes first: without a link to give, the ride stays private.
      const { data, error } = account.data ? account : await account.refetch();
      if (!data) throw error;
      await setPublic(store, true);
      return setStringAsync(urlAt(data.publicUrl)).catch(() => false);
    }),
    withdraw: useStoreMutation((store) => setPublic(store, false)),
  };
}
