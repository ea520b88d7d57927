import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import { mapInfoSchema, type MapInfo } from "@ride-tracker/core/contract";
import { z } from "zod";
import { publicApi } from "./client";

const TIMEOUT_MS = 5000;

export function fetchMapInfo(): Promise<MapInfo> {
  return publicApi.json(
    { method: "GET", path: "/map", timeoutMs: TIMEOUT_MS },
    mapInfoSchema,
  );
}

const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.looseObject({}),
  layers: z.array(z.unknown()),
});

/** A map given a style's address draws nothing, not even the track, until that address answers. */
export async function fetchMapStyle(url: string): Promise<StyleSpecification> {
  const style = await publicApi.json(
    { method: "GET", path: url, timeoutMs: TIMEOUT_MS },
    styleSchema,
  );
  return style as StyleSpecification;
}
