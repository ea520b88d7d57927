import type { Ride } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";
import {
  countTrips,
  listTrips,
  type TripCursor,
  type TripFilter,
} from "@ride-tracker/core/trips";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";
import { useStoreMutation } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useTrips(
  filter: TripFilter,
): UseInfiniteQueryResult<Stored<"ride">[]> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ["trips", filter],
    queryFn: ({ pageParam }) => store.query(listTrips, filter, pageParam),
    initialPageParam: undefined as TripCursor | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.rides),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { kinds: ["ride"] },
  });
}

export function useTripCount(filter: TripFilter): number | undefined {
  return useStoreQuery({
    key: ["tripCount", filter],
    kinds: ["ride"],
    read: (store) => store.query(countTrips, filter),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

export function useEditRide(
  rideId: string,
): UseMutationResult<boolean, Error, Partial<Ride>> {
  return useStoreMutation((store, patch: Partial<Ride>) =>
    store.write((writer) => writer.update("ride", rideId, patch)),
  );
}
