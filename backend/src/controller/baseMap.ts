import { mapInfoSchema } from "@ride-tracker/core/contract";
import { baseMapStyle, MAX_ZOOM, MIN_ZOOM } from "@ride-tracker/core/map";
import { gunzipSync } from "node:zlib";
import { notoGlyphFallback } from "smp-noto-glyphs";
import { z } from "zod";
import type { Context } from "../context";
import type { InstalledRegion } from "../service/installedRegion";
import { findTile } from "../service/tiles";
import type { App } from "./types";

const CACHED_FOR_A_DAY = "public, max-age=86400";
const OPEN = { public: true, rate: { name: "map", max: 1200, windowSec: 60 } };
const GLYPH_RANGES = Array.from(
  { length: 256 },
  (_, index) => `${256 * index}-${256 * index + 255}`,
);
const whole = z.coerce.number().int().min(0);

function addStyle(
  app: App,
  { config }: Context,
  installed: InstalledRegion,
): void {
  app.get(
    "/map",
    {
      config: OPEN,
      schema: {
        summary: "Says what the base map is drawn from.",
        response: { 200: mapInfoSchema },
      },
    },
    async () => {
      const region = await installed.current();
      return {
        styleUrl: config.mapStyleUrl ?? null,
        bounds: region?.bounds ?? null,
        version: region?.id,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
      };
    },
  );
  app.get(
    "/map/style.json",
    {
      config: OPEN,
      schema: {
        summary: "The base map's MapLibre style.",
        querystring: z.object({
          theme: z.enum(["light", "dark"]).default("light"),
        }),
      },
    },
    async ({ protocol, host, query }) =>
      baseMapStyle(config.publicUrl ?? `${protocol}://${host}`, query.theme),
  );
}

function addGlyphs(app: App): void {
  app.get(
    "/map/glyphs/:font/:range",
    {
      config: OPEN,
      schema: {
        summary: "Letters for the map's labels, in Noto Sans.",
        params: z.object({
          font: z.string(),
          range: z.string().refine((range) => GLYPH_RANGES.includes(range)),
        }),
      },
    },
    async ({ params }, reply) => {
      const glyphs = notoGlyphFallback(params.font, params.range);
      // The library gzips only a range that it has no letters for.
      const bytes = glyphs.headers.has("content-encoding")
        ? new ArrayBuffer(0)
        : await glyphs.arrayBuffer();
      return reply
        .type("application/x-protobuf")
        .header("cache-control", CACHED_FOR_A_DAY)
        .send(Buffer.from(bytes));
    },
  );
}

function addTiles(app: App, installed: InstalledRegion): void {
  app.get(
    "/tiles/:z/:x/:y",
    {
      config: OPEN,
      compress: false,
      schema: {
        summary: "A tile of the base map.",
        description:
          "A Mapbox vector tile, or 204 where there is nothing to draw. Its layer `edges` holds ways, each with a `road_class` from 0 (motorway) to 7, and for a `cycleway`, `track` or `path` that `kind`; `lines` holds rivers and railways, `areas` woods and water, and `places` names. Map data © OpenStreetMap contributors.",
        params: z.object({ z: whole, x: whole, y: whole }),
      },
    },
    async ({ params, headers }, reply) => {
      const tile = await findTile(installed, params);
      if (!tile) return reply.code(204).send();
      reply.type("application/vnd.mapbox-vector-tile").headers({
        "cache-control": CACHED_FOR_A_DAY,
        vary: "accept-encoding",
      });
      return headers["accept-encoding"]?.includes("gzip")
        ? reply.header("content-encoding", "gzip").send(tile)
        : reply.send(gunzipSync(tile));
    },
  );
}

export function addBaseMap(
  app: App,
  context: Context,
  installed: InstalledRegion,
): void {
  addStyle(app, context, installed);
  addGlyphs(app);
  addTiles(app, installed);
}
