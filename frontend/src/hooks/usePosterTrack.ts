import type { Position } from "@ride-tracker/core/geo";
import { visibleLines } from "@ride-tracker/core/privacy";
import { useMemo } from "react";
import { useAccountDetails } from "./useAccountDetails";
import { useRideTrack } from "./useRideTrack";

export interface PosterTrack {
  /** The track without its ends. Without the account's secret there is none at all. */
  lines: Position[][] | undefined;
  error: Error | null;
  retry(): void;
}

export function usePosterTrack(rideId: string): PosterTrack {
  const track = useRideTrack(rideId);
  const account = useAccountDetails();
  const secret = account.data?.privacySecret;
  const lines = useMemo(
    () => (track.data && secret ? visibleLines(track.data, secret) : undefined),
    [track.data, secret],
  );
  return {
    lines,
    error: lines ? null : (track.error ?? account.error),
    retry() {
      void track.refetch();
      void account.refetch();
    },
  };
}
