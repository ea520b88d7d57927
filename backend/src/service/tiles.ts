import {
  MAX_ZOOM,
  MIN_ZOOM,
  tileAt,
  type TileAddress,
} from "@ride-tracker/core/map";
import Sqlite from "better-sqlite3";
import { existsSync } from "node:fs";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Region } from "../mapdata/folder";
import type { InstalledRegion } from "./installedRegion";

function readTile(file: string, { z, x, y }: TileAddress): Buffer | null {
  const db = new Sqlite(file, { readonly: true });
  try {
    const query = "SELECT bytes FROM tiles WHERE z = ? AND x = ? AND y = ?";
    return db.prepare<number[], Buffer>(query).pluck().get(z, x, y) ?? null;
  } finally {
    db.close();
  }
}

function isIn({ bounds }: Region, { z, x, y }: TileAddress): boolean {
  const [west, south, east, north] = bounds;
  const first = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

/** A gzipped vector tile; `null` where there is nothing to draw. */
export async function findTile(
  installed: InstalledRegion,
  tile: TileAddress,
): Promise<Buffer | null> {
  const region = await installed.current();
  if (!region || tile.z < MIN_ZOOM || tile.z > MAX_ZOOM || !isIn(region, tile))
    return null;
  if (existsSync(region.tilesFile)) return readTile(region.tilesFile, tile);
  // A region built by 0.1.0 has no tiles, so its routing graph is drawn.
  if (!installed.hasEngine) return null;
  const { engine } = await installed.forRouting();
  const bytes = await engine.call<Buffer>("tile", {
    tile,
    generalize: 1,
    tile_options: {
      exclude_layers: ["nodes", "shortcuts", "access_restrictions"],
    },
  });
  return bytes.length > 0 ? promisify(gzip)(bytes) : null;
}
