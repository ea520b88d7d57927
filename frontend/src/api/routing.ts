import type { ApiClient } from "@ride-tracker/core/api";
import {
  geocodeReplySchema,
  plannedRouteSchema,
  type GeocodeQuery,
  type Place,
  type PlannedRoute,
  type RouteRequest,
} from "@ride-tracker/core/contract";

const PLANNING_TIMEOUT_MS = 30_000;

export function planRoute(
  api: ApiClient,
  json: RouteRequest,
): Promise<PlannedRoute> {
  return api.json(
    { method: "POST", path: "/route", json, timeoutMs: PLANNING_TIMEOUT_MS },
    plannedRouteSchema,
  );
}

export async function searchPlaces(
  api: ApiClient,
  query: GeocodeQuery,
): Promise<Place[]> {
  const { results } = await api.json(
    { method: "GET", path: "/geocode", query },
    geocodeReplySchema,
  );
  return results;
}
