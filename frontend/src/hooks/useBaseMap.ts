import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import type { Bounds, MapInfo } from "@ride-tracker/core/contract";
import { baseMapStyle, type MapTheme } from "@ride-tracker/core/map";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { fetchMapInfo, fetchMapStyle } from "../api/map";
import { API_URL } from "../constants/config";

const FRESH_MS = 10 * 60_000;
const RETRY_MS = 30_000;

const keptAndRetried = {
  staleTime: FRESH_MS,
  gcTime: Infinity,
  refetchInterval: ({ state }: { state: { data: unknown } }) =>
    state.data ? false : RETRY_MS,
} as const;

function useMapInfo(): UseQueryResult<MapInfo> {
  return useQuery({
    queryKey: ["map"],
    queryFn: fetchMapInfo,
    ...keptAndRetried,
  });
}

// Made here and not fetched, so that kept tiles show after a restart with no connection.
const STYLES = {
  light: baseMapStyle(API_URL, "light") as StyleSpecification,
  dark: baseMapStyle(API_URL, "dark") as StyleSpecification,
};

export interface BaseMap {
  kind: "region" | "operator";
  /** False on a server that is known to have no map. */
  hasData: boolean;
  style: StyleSpecification;
  region: Bounds | null;
  /** False while a better base map may still be on its way. */
  settled: boolean;
}

/** The best base map within reach. There is always one, so nothing waits for the network. */
export function useBaseMap(theme: MapTheme): BaseMap {
  const { data: info, isFetched } = useMapInfo();
  const styleUrl = info?.styleUrl;
  const operator = useQuery({
    queryKey: ["map", styleUrl],
    queryFn: styleUrl ? () => fetchMapStyle(styleUrl) : skipToken,
    ...keptAndRetried,
  });
  const region = info?.bounds ?? null;
  const settled = isFetched && (!styleUrl || operator.isFetched);
  return operator.data
    ? { kind: "operator", style: operator.data, hasData: true, region, settled }
    : {
        kind: "region",
        style: STYLES[theme],
        hasData: info?.bounds !== null,
        region,
        settled,
      };
}
