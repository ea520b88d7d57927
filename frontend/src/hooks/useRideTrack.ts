import { trackStateOf, type TrackState } from "@ride-tracker/core/store";
import { loadRideTrack } from "@ride-tracker/core/sync";
import type { TrackPoint } from "@ride-tracker/core/track";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../context/AccountContext";
import { useStoreQuery } from "./useStoreQuery";

export function useTrackState(rideId: string): TrackState | undefined {
  return useStoreQuery({
    key: ["trackState", rideId],
    kinds: ["track"],
    read: (store) => store.query(trackStateOf, rideId),
  }).data;
}

/** A saved ride's points, downloaded first if another phone recorded it. */
export function useRideTrack(rideId: string): UseQueryResult<TrackPoint[]> {
  const { store, api } = useAccount();
  const query = useQuery({
    queryKey: ["track", rideId],
    queryFn: () => loadRideTrack(store, api, rideId),
    // A track never changes, and is too large to keep once no screen shows it.
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data, refetch } = query;
  const hasArrived = useTrackState(rideId) === "held" && !data;
  // The queue may fetch it after this query has failed.
  useEffect(() => {
    if (hasArrived) void refetch({ cancelRefetch: false });
  }, [hasArrived, refetch]);
  return query;
}
