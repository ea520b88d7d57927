import type { Bounds } from "@ride-tracker/core/contract";
import { RADIANS_PER_DEGREE } from "@ride-tracker/core/geo";
import { MAX_ZOOM, MIN_ZOOM } from "../valhalla";
import type { InstalledRegion } from "./installedRegion";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

function touches(
  { z, x, y }: TileAddress,
  [west, south, east, north]: Bounds,
): boolean {
  const column = (lon: number): number =>
    Math.floor((lon / 360 + 0.5) * 2 ** z);
  const row = (lat: number): number =>
    Math.floor(
      (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) *
        2 ** z,
    );
  return (
    x >= column(west) && x <= column(east) && y >= row(north) && y <= row(south)
  );
}

/** A vector tile of roads and paths; `null` where there are none. */
export async function drawTile(
  installed: InstalledRegion,
  tile: TileAddress,
): Promise<Buffer | null> {
  const region = await installed.current();
  if (!region || !installed.hasEngine) return null;
  // Valhalla keeps each tile on disk, so it is asked only for the region's own.
  if (tile.z < MIN_ZOOM || tile.z > MAX_ZOOM || !touches(tile, region.bounds))
    return null;
  const { engine } = await installed.forRouting();
  const bytes = await engine.call<Buffer>("tile", {
    tile,
    generalize: 1,
    tile_options: {
      exclude_layers: ["nodes", "shortcuts", "access_restrictions"],
    },
  });
  return bytes.length > 0 ? bytes : null;
}
