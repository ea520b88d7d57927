import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import type { Bounds, MapInfo } from "@ride-tracker/core/contract";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchMapInfo, fetchMapStyle, TILE_URL } from "../api/map";
import { plainStyle, type BaseMapColors } from "../components/map/plainStyle";

const FRESH_MS = 10 * 60_000;
const RETRY_MS = 30_000;

const keptAndRetried = {
  staleTime: FRESH_MS,
  gcTime: Infinity,
  refetchInterval: ({ state }: { state: { data: unknown } }) =>
    state.data ? false : RETRY_MS,
} as const;

export function useMapInfo(): UseQueryResult<MapInfo> {
  return useQuery({
    queryKey: ["map"],
    queryFn: fetchMapInfo,
    ...keptAndRetried,
  });
}

export interface BaseMap {
  kind: "land" | "roads" | "operator";
  style: StyleSpecification;
  region: Bounds | null;
  /** False while a better base map may still be on its way. */
  settled: boolean;
}

/** The best base map within reach. There is always one, so nothing waits for the network. */
export function useBaseMap(colors: BaseMapColors): BaseMap {
  const { data: info, isFetched } = useMapInfo();
  const styleUrl = info?.styleUrl;
  const operator = useQuery({
    queryKey: ["map", styleUrl],
    queryFn: styleUrl ? () => fetchMapStyle(styleUrl) : skipToken,
    ...keptAndRetried,
  });
  const plain = useMemo(
    () =>
      plainStyle(
        colors,
        info?.bounds
          ? {
              type: "vector",
              tiles: [TILE_URL],
              bounds: info.bounds,
              minzoom: info.minZoom,
              maxzoom: info.maxZoom,
            }
          : null,
      ),
    [colors, info],
  );
  const region = info?.bounds ?? null;
  const settled = isFetched && (!styleUrl || operator.isFetched);
  return operator.data
    ? { kind: "operator", style: operator.data, region, settled }
    : { kind: region ? "roads" : "land", style: plain, region, settled };
}
