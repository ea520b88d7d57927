import { z } from "zod";
import {
  between,
  latitude,
  longitude,
  name,
  NAME_MAX_LENGTH,
  text,
  wholeBetween,
} from "./values";

export const ROUTE_MAX_POINTS = 20_000;
export const ROUTE_MAX_TURNS = 3000;
export const ROUTE_MAX_WAYPOINTS = 20;
/** Of the straight lines between waypoints. */
export const ROUTE_MAX_KM = 300;
export const LOOP_MIN_KM = 2;
export const LOOP_MAX_KM = 200;

export const ROUTE_MODES = ["p2p", "waypoints", "loop"] as const;
export type RouteMode = (typeof ROUTE_MODES)[number];

export const WAYPOINT_COUNTS: Record<RouteMode, { min: number; max: number }> =
  {
    p2p: { min: 2, max: 2 },
    waypoints: { min: 2, max: ROUTE_MAX_WAYPOINTS },
    loop: { min: 1, max: 1 },
  };

export const ROUTE_PROFILES = ["city", "road", "gravel"] as const;
export type RouteProfile = (typeof ROUTE_PROFILES)[number];

export const SURFACES = ["paved", "rough", "gravel", "dirt", "trail"] as const;
export type Surface = (typeof SURFACES)[number];

/** Judged by the class of the road; no traffic is measured. */
export const TRAFFIC_LEVELS = ["none", "low", "medium", "high"] as const;
export type TrafficLevel = (typeof TRAFFIC_LEVELS)[number];

export const ROUTE_WARNINGS = [
  "busy_road",
  "unpaved",
  "rough_trail",
  "steep_climb",
  "steep_descent",
  "steps",
  "ferry",
  "tunnel",
  "repeats",
  "off_target",
] as const;
export type RouteWarning = (typeof ROUTE_WARNINGS)[number];

const TURN_TYPES = [
  "straight",
  "slight_left",
  "left",
  "sharp_left",
  "slight_right",
  "right",
  "sharp_right",
  "keep_left",
  "keep_right",
  "u_turn",
  "roundabout",
  "ferry",
  "arrive",
] as const;
export type TurnType = (typeof TURN_TYPES)[number];

const turnSchema = z.object({
  /** The point of the geometry at which to turn. */
  index: wholeBetween(0, ROUTE_MAX_POINTS),
  type: z.enum(TURN_TYPES),
  /** The street turned into; `null` if it has no name. */
  street: text(NAME_MAX_LENGTH).nullable(),
  /** Which exit to take from a roundabout, from 1. */
  exit: wholeBetween(1, 99).optional(),
});
export type Turn = z.infer<typeof turnSchema>;

const waypointSchema = z.tuple([latitude, longitude]);

const routePointSchema = z.tuple([latitude, longitude, z.number().nullable()]);
export type RoutePoint = z.infer<typeof routePointSchema>;

const pct = between(0, 100);

/** The reply to `POST /route`. A route made from a track has no analysis and no turns. */
export const plannedRouteSchema = z.object({
  mode: z.enum(ROUTE_MODES),
  profile: z.enum(ROUTE_PROFILES),
  waypoints: z.array(waypointSchema).max(ROUTE_MAX_WAYPOINTS),
  geometry: z.array(routePointSchema).min(2).max(ROUTE_MAX_POINTS),
  distanceM: between(0, 1e10),
  ascentM: between(0, 1e10).nullable(),
  surfaces: z
    .array(z.object({ type: z.enum(SURFACES), pct }))
    .max(SURFACES.length),
  traffic: z
    .array(z.object({ level: z.enum(TRAFFIC_LEVELS), pct }))
    .max(TRAFFIC_LEVELS.length),
  warnings: z.array(z.enum(ROUTE_WARNINGS)).max(ROUTE_WARNINGS.length),
  turns: z.array(turnSchema).max(ROUTE_MAX_TURNS),
});
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export const routeSchema = z.object({ name, ...plannedRouteSchema.shape });
export type Route = z.infer<typeof routeSchema>;

/** The body of `POST /route`. Counts and distances are checked apart, each with its own error code. */
export const routeRequestSchema = z.object({
  mode: z.enum(ROUTE_MODES),
  profile: z.enum(ROUTE_PROFILES),
  /** Start and end for `p2p`, two or more for `waypoints`, the start alone for `loop`. */
  waypoints: z.array(waypointSchema),
  targetKm: z.number("notANumber").nullish(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const GEOCODE_MAX_LENGTH = 200;

/** The query of `GET /geocode`. Without a position, nearness is to the region's middle. */
export const geocodeQuerySchema = z.object({
  q: text(GEOCODE_MAX_LENGTH),
  lat: z.coerce.number().pipe(latitude).optional(),
  lon: z.coerce.number().pipe(longitude).optional(),
});
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

const placeSchema = z.object({
  kind: z.enum(["address", "street", "place"]),
  name: z.string(),
  /** The town or village that it is in or nearest to. */
  locality: z.string().nullable(),
  lat: latitude,
  lon: longitude,
});
export type Place = z.infer<typeof placeSchema>;

export const geocodeReplySchema = z.object({
  results: z.array(placeSchema),
  /** The words of the query that the results do not match, such as a town. */
  unmatched: z.array(z.string()).default([]),
});
export type GeocodeReply = z.infer<typeof geocodeReplySchema>;

/** West, south, east, north. */
export const boundsSchema = z.tuple([longitude, latitude, longitude, latitude]);
export type Bounds = z.infer<typeof boundsSchema>;

/** The reply to `GET /map`. */
export const mapInfoSchema = z.object({
  /** The operator's own map style, used instead of `GET /tiles`. */
  styleUrl: z.string().nullable(),
  /** `null` when no region is installed, and so there are no tiles. */
  bounds: boundsSchema.nullable(),
  /** It changes whenever the map does. */
  version: z.string().optional(),
  minZoom: z.number(),
  maxZoom: z.number(),
});
export type MapInfo = z.infer<typeof mapInfoSchema>;
