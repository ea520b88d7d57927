import type { GeocodeReply, PlannedRoute } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import { requestFor, type Plan } from "@ride-tracker/core/routes";
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchMapInfo } from "../api/map";
import { planRoute, searchPlaces } from "../api/routing";
import { useAccount } from "../context/AccountContext";
import { isUnreachable } from "../i18n/errorText";
import { useSettled } from "./useSettled";

const PAUSE_MS = 250;
const ASK_AGAIN_MS = 5000;

/** A server can come back without the phone's connection changing. */
const whileUnreachable = ({
  state,
}: {
  state: { error: Error | null };
}): number | false => isUnreachable(state.error) && ASK_AGAIN_MS;

type Readiness = "ready" | "offline" | "noRegion";

/** Whether the server is there and has a region; it keeps asking until both are so. */
export function usePlanningReadiness(): UseQueryResult<Readiness> {
  return useQuery({
    queryKey: ["planningReadiness"],
    async queryFn({ client }): Promise<Readiness> {
      try {
        const info = await fetchMapInfo();
        // A region that was installed a moment ago then also shows on the map.
        client.setQueryData(["map"], info);
        return info.bounds ? "ready" : "noRegion";
      } catch (error) {
        // Any other failure is better told by the call that the rider then makes.
        return isUnreachable(error) ? "offline" : "ready";
      }
    },
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => state.data !== "ready" && ASK_AGAIN_MS,
  });
}

export interface Planning {
  /** While `busy`, the route of the plan before. */
  route: PlannedRoute | undefined;
  busy: boolean;
  error: Error | null;
  retry(): unknown;
}

export function usePlanning(plan: Plan): Planning {
  const { api } = useAccount();
  const wanted = useMemo(() => requestFor(plan), [plan]);
  const request = useSettled(wanted, PAUSE_MS);
  const query = useQuery({
    queryKey: ["plannedRoute", request],
    queryFn: request ? () => planRoute(api, request) : skipToken,
    // Asking again could bring another round trip than the one on screen.
    staleTime: Infinity,
    refetchInterval: whileUnreachable,
    placeholderData: keepPreviousData,
  });
  const busy = wanted !== null && (wanted !== request || query.isFetching);
  return {
    route: wanted && request ? query.data : undefined,
    busy,
    error: wanted && !busy ? query.error : null,
    retry: query.refetch,
  };
}

export function usePlaceSearch(
  typed: string,
  near: Position | undefined,
): UseQueryResult<GeocodeReply> {
  const { api } = useAccount();
  const query = {
    q: useSettled(typed, PAUSE_MS),
    lat: near?.lat,
    lon: near?.lon,
  };
  return useQuery({
    queryKey: ["places", query],
    queryFn: () => searchPlaces(api, query),
    refetchInterval: whileUnreachable,
    placeholderData: keepPreviousData,
  });
}
