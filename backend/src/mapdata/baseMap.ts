import { geoJSONToTile } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import type { Bounds } from "@ride-tracker/core/contract";
import {
  cornerOf,
  MAX_ZOOM,
  MIN_ZOOM,
  tilesIn,
  type TileAddress,
} from "@ride-tracker/core/map";
import Sqlite from "better-sqlite3";
import { gzipSync } from "node:zlib";
import type { Region } from "./folder";
import { readMapFeatures, type Shape } from "./mapFeatures";
import type { Drawing } from "./mapLayers";

/** Fine enough for the closest tiles to be enlarged to street scale. */
const EXTENT = 8192;
const BUFFER = 128;
/** An area is drawn once it is this share of a tile across. */
const SMALLEST_AREA = 1 / 128;

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  CREATE TABLE tiles (z, x, y, bytes, PRIMARY KEY (z, x, y));
  CREATE VIRTUAL TABLE temp.boxes USING rtree (id, west, east, south, north, min_zoom, max_zoom);
  CREATE TABLE temp.features (id INTEGER PRIMARY KEY, layer, json);
  BEGIN`;

function boundsOf({ type, coordinates }: Shape): Bounds {
  const points =
    type === "Point"
      ? [coordinates]
      : type === "Polygon"
        ? coordinates[0]
        : coordinates;
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const [lon, lat] of points) {
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  return [west, south, east, north];
}

/** They wait on disk, so that memory holds only one tile's. */
function featureWriter(
  db: Sqlite.Database,
): (drawing: Drawing, shape: Shape) => void {
  const addFeature = db.prepare("INSERT INTO features VALUES (NULL, ?, ?)");
  const addBox = db.prepare("INSERT INTO boxes VALUES (?, ?, ?, ?, ?, ?, ?)");
  return ({ layer, minZoom, properties }, geometry) => {
    const [west, south, east, north] = boundsOf(geometry);
    const seenFrom =
      layer === "areas"
        ? Math.log2(
            (360 * SMALLEST_AREA) / Math.max(east - west, north - south),
          )
        : 0;
    const zoom = Math.min(Math.max(minZoom, Math.ceil(seenFrom)), MAX_ZOOM);
    const json = JSON.stringify({ type: "Feature", properties, geometry });
    const id = addFeature.run(layer, json).lastInsertRowid;
    addBox.run(id, west, east, south, north, zoom, MAX_ZOOM);
  };
}

function tileCutter(
  db: Sqlite.Database,
): (tile: TileAddress) => Uint8Array | null {
  const layersIn = db.prepare<number[], { layer: string; list: string }>(
    `SELECT layer, group_concat(json) AS list FROM boxes JOIN features USING (id)
     WHERE east >= ? AND north >= ? AND west <= ? AND south <= ? AND min_zoom <= ? GROUP BY layer`,
  );
  return ({ z, x, y }) => {
    const margin = BUFFER / EXTENT;
    const from = cornerOf({ z, x: x - margin, y: y + 1 + margin });
    const to = cornerOf({ z, x: x + 1 + margin, y: y - margin });
    const options = {
      clip: true,
      extent: EXTENT,
      buffer: BUFFER,
      maxZoom: MAX_ZOOM,
      tolerance: 8,
    };
    const layers = layersIn
      .all(from.lon, from.lat, to.lon, to.lat, z)
      .map(({ layer, list }) => {
        const features = JSON.parse(`[${list}]`);
        const all = { type: "FeatureCollection", features } as const;
        return [layer, geoJSONToTile(all, z, x, y, options)] as const;
      })
      .filter(([, cut]) => cut?.features.length > 0);
    if (layers.length === 0) return null;
    return fromGeojsonVt(Object.fromEntries(layers), {
      version: 2,
      extent: EXTENT,
    });
  };
}

/** Cuts and compresses every tile ahead, so that serving one costs a read. Returns their number. */
export async function buildBaseMap(
  extract: string,
  { tilesFile, bounds }: Region,
): Promise<number> {
  const db = new Sqlite(tilesFile);
  try {
    db.exec(SCHEMA);
    await readMapFeatures(extract, featureWriter(db));
    const cut = tileCutter(db);
    const addTile = db.prepare("INSERT INTO tiles VALUES (?, ?, ?, ?)");
    let count = 0;
    for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++)
      for (const tile of tilesIn(bounds, zoom)) {
        const bytes = cut(tile);
        if (bytes)
          count += addTile.run(zoom, tile.x, tile.y, gzipSync(bytes)).changes;
      }
    db.exec("COMMIT");
    return count;
  } finally {
    db.close();
  }
}
