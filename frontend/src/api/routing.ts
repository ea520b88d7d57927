import type { ApiClient } from "@ride-tracker/core/api";
import {
  geocodeReplySchema,
  plannedRouteSchema,
  type GeocodeQuery,
  type GeocodeReply,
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

export function searchPlaces(
  api: ApiClient,
  query: GeocodeQuery,
): Promise<GeocodeReply> {
  return api.json(
    { method: "GET", path: "/geocode", query },
    geocodeReplySchema,
  );
}
