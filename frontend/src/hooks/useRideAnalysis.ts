import {
  averageCadence,
  maxHeartRate,
  timeInZones,
  type TimeInZone,
} from "@ride-tracker/core/ride";
import type { Stored } from "@ride-tracker/core/store";
import type { TrackPoint } from "@ride-tracker/core/track";
import { sketchRide, type RideSketch } from "@ride-tracker/core/trips";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { useOptionalProfile } from "./useProfile";

/** Each pass over a long track gets a turn of its own, so that touches are served in between. */
function useInOwnTurn<T>(key: QueryKey, work?: () => T): T | undefined {
  return useQuery({
    queryKey: key,
    queryFn: work
      ? () => new Promise((resolve) => setTimeout(resolve)).then(work)
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** Parts are undefined until ready; `zones` stays so for a ride without heart rate. */
export function useRideAnalysis(
  ride: Stored<"ride">,
  track: TrackPoint[] | undefined,
): { sketch?: RideSketch; zones?: TimeInZone[] } {
  const profile = useOptionalProfile();
  const maxHr = profile && maxHeartRate(profile, new Date());
  const sketch = useInOwnTurn(
    ["sketch", ride.id],
    track && (() => sketchRide(track, ride.distanceM)),
  );
  const zones = useInOwnTurn(
    ["zones", ride.id, maxHr],
    track && sketch && maxHr && ride.avgHr !== null
      ? () => timeInZones(track, maxHr)
      : undefined,
  );
  return { sketch, zones };
}

export function useAverageCadence(
  rideId: string,
  track: TrackPoint[] | undefined,
): number | null | undefined {
  return useInOwnTurn(
    ["cadence", rideId],
    track && (() => averageCadence(track)),
  );
}
