import { ridePath } from "@ride-tracker/core/contract";
import type { Store, Stored } from "@ride-tracker/core/store";
import type { UseMutationResult } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { getSharedRide } from "../api/publicPages";
import { useAccountDetails } from "./useAccountDetails";
import { useLinkCheck, type LinkState } from "./useLinkCheck";
import { useStoreMutation } from "./useStoreMutation";

export interface RideLink {
  url: string | undefined;
  state: LinkState;
  /** Makes the ride public. Its result says whether the link reached the clipboard. */
  publish: UseMutationResult<boolean, Error, void>;
  withdraw: UseMutationResult<unknown, Error, void>;
}

export function useRideLink(ride: Stored<"ride">): RideLink {
  const account = useAccountDetails();
  const urlAt = (origin: string): string => origin + ridePath(ride.id);
  const url = account.data && urlAt(account.data.publicUrl);
  const { state, checkAgain } = useLinkCheck(ride, url, () =>
    getSharedRide(ride.id),
  );
  const setPublic = (store: Store, isPublic: boolean): Promise<boolean> =>
    store.write((writer) => writer.update("ride", ride.id, { isPublic }));
  const publish = useStoreMutation(async (store) => {
    // The address comes first: without a link to give, the ride stays private.
    const { data, error } = account.data ? account : await account.refetch();
    if (!data) throw error;
    if (!ride.isPublic) await setPublic(store, true);
    // Before the check, since a browser allows it only just after the tap.
    const copied = await setStringAsync(urlAt(data.publicUrl)).catch(
      () => false,
    );
    await checkAgain();
    return copied;
  });
  const withdraw = useStoreMutation((store) => {
    publish.reset();
    return setPublic(store, false);
  });
  return { url, state, publish, withdraw };
}
