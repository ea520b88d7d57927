import {
  geocodeQuerySchema,
  geocodeReplySchema,
  LOOP_MAX_KM,
  LOOP_MIN_KM,
  plannedRouteSchema,
  Refusal,
  ROUTE_MAX_WAYPOINTS,
  routeRequestSchema,
} from "@ride-tracker/core/contract";
import type { Context } from "../context";
import { suggestPlaces } from "../service/geocoding/search";
import { InstalledRegion } from "../service/installedRegion";
import { planRoute } from "../service/routing/planner";
import { addBaseMap } from "./baseMap";
import type { App } from "./types";

const MAX_PLANS_AT_ONCE = 8;

function addPlanning(
  app: App,
  { fairShare }: Context,
  installed: InstalledRegion,
): void {
  let plansRunning = 0;
  app.post(
    "/route",
    {
      config: { rate: { name: "route", max: 120, windowSec: 60 } },
      bodyLimit: 64 * 1024,
      schema: {
        summary: "Plans a route on the installed region and analyses it.",
        description: `\`p2p\` takes two waypoints, \`waypoints\` up to ${ROUTE_MAX_WAYPOINTS}, and \`loop\` its start and a \`targetKm\` from ${LOOP_MIN_KM} to ${LOOP_MAX_KM}. regions.md lists the refusals.`,
        body: routeRequestSchema,
        response: { 200: plannedRouteSchema },
      },
    },
    async ({ body, userId }) => {
      const { engine, region } = await installed.forRouting();
      if (plansRunning >= MAX_PLANS_AT_ONCE)
        throw new Refusal(429, "planner_busy", "The planner is busy.", 2);
      plansRunning++;
      return fairShare
        .serve(userId, "route", () => planRoute(engine, region.bounds, body))
        .finally(() => plansRunning--);
    },
  );
}

function addSearch(
  app: App,
  { db, fairShare }: Context,
  installed: InstalledRegion,
): void {
  app.get(
    "/geocode",
    {
      config: { rate: { name: "geocode", max: 240, windowSec: 60 } },
      schema: {
        summary: "Suggests addresses, streets and places, nearest first.",
        querystring: geocodeQuerySchema,
        response: { 200: geocodeReplySchema },
      },
    },
    async ({ query, userId }) => {
      const [west, south, east, north] = (await installed.forSearch()).bounds;
      const { q, lat = (south + north) / 2, lon = (west + east) / 2 } = query;
      return fairShare.serve(userId, "search", () =>
        suggestPlaces(db, q, { lat, lon }),
      );
    },
  );
}

/** Everything that comes from the installed region. */
export async function regionController(
  app: App,
  context: Context,
): Promise<void> {
  const logError = (error: unknown): void => app.log.error(error);
  const { config, db } = context;
  const installed = new InstalledRegion(config.dataDir, db, logError);
  app.addHook("onClose", () => installed.close());
  addPlanning(app, context, installed);
  addSearch(app, context, installed);
  addBaseMap(app, context, installed);
  // Starts loading the address index, so that the first search need not wait for it.
  await installed.current().catch(logError);
}
