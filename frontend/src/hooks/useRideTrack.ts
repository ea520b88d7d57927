import { loadRideTrack } from "@ride-tracker/core/sync";
import type { TrackPoint } from "@ride-tracker/core/track";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";

/** A saved ride's points, downloaded first if another phone recorded it. */
export function useRideTrack(rideId: string): UseQueryResult<TrackPoint[]> {
  const { store, api } = useAccount();
  return useQuery({
    queryKey: ["track", rideId],
    queryFn: () => loadRideTrack(store, api, rideId),
    // A track never changes, and is too large to keep once no screen shows it.
    staleTime: Infinity,
    gcTime: 0,
  });
}
