import { z } from "zod";
import { between, latitude, longitude, name, text } from "./values";

export const ROUTE_MAX_POINTS = 20_000;

export const routeSchema = z.object({
  name,
  mode: z.enum(["p2p", "waypoints", "loop"]),
  profile: z.enum(["city", "road", "gravel"]),
  waypoints: z.array(z.tuple([latitude, longitude])).max(50),
  geometry: z
    .array(z.tuple([latitude, longitude, z.number().nullable()]))
    .min(2)
    .max(ROUTE_MAX_POINTS),
  distanceM: between(0, 1e10),
  ascentM: between(0, 1e10).nullable(),
  surfaces: z.array(z.object({ type: text(40), pct: between(0, 100) })).max(20),
  warnings: z.array(text(40)).max(20),
});
export type Route = z.infer<typeof routeSchema>;
