import type { PublicProfile, SharedRide } from "@ride-tracker/core/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getPublicProfile, getSharedRide } from "../api/publicPages";

export function usePublicProfile(
  name: string,
  page: number,
): UseQueryResult<PublicProfile | null> {
  return useQuery({
    queryKey: ["publicProfile", name, page],
    queryFn: () => getPublicProfile(name, page),
  });
}

export function useSharedRide(id: string): UseQueryResult<SharedRide | null> {
  return useQuery({
    queryKey: ["sharedRide", id],
    queryFn: () => getSharedRide(id),
  });
}
