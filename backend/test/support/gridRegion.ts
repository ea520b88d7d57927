import { spawnSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { encodeOsmPbf } from "./osmPbf";

// An invented region for the real engine: 21 streets each way, 400 m apart, rising to the north.

export const BLOCK_M = 400;
const LAST = 20;
const BLOCK_DEGREES = BLOCK_M / 111_195;
const [SOUTH, WEST] = [48.2, 11.2];

/** `[lat, lon]`, counted in blocks from the south-west corner. */
export function gridPoint(east: number, north: number): [number, number] {
  const eastScale = Math.cos((SOUTH * Math.PI) / 180);
  return [
    SOUTH + north * BLOCK_DEGREES,
    WEST + (east * BLOCK_DEGREES) / eastScale,
  ];
}

export const GRID_CENTER = gridPoint(10, 10);
/** On a street that joins no other. */
export const GRID_ISLAND = gridPoint(30.5, 10);

const EAST_WEST_STREETS = {
  0: { highway: "primary", name: "Südring" },
  3: { highway: "track", surface: "gravel", name: "Feldweg" },
  10: { highway: "residential", name: "Mühlenstraße" },
  15: { highway: "track", surface: "gravel" },
};

export function gridExtract() {
  const nodes = [];
  const ways = [];
  const node = (east, north, tags?) => {
    const [lat, lon] = gridPoint(east, north);
    return nodes.push({ id: nodes.length + 1, lat, lon, tags });
  };
  const way = (refs, tags) => ways.push({ id: ways.length + 1, refs, tags });
  const street = (name) => ({ highway: "residential", name });
  const lines = Array.from({ length: LAST + 1 }, (_, index) => index);

  const rows = lines.map((north) => lines.map((east) => node(east, north)));
  for (const line of lines) {
    way(rows[line], EAST_WEST_STREETS[line] ?? street(`Querstraße ${line}`));
    const name = line % LAST === 0 ? "Kirchweg" : `Längsstraße ${line}`;
    way(
      rows.map((row) => row[line]),
      street(name),
    );
  }
  way([node(30, 10), node(31, 10)], street("Inselweg"));

  // Two short cuts for motors.
  way([rows[17][1], rows[19][3]], { highway: "trunk", tunnel: "yes" });
  way([rows[17][5], rows[19][7]], { highway: "primary", motorroad: "yes" });
  way([node(9.1, 9.2), node(9.9, 9.2)], { highway: "cycleway" });
  way([node(9.1, 9.4), node(9.9, 9.4)], { waterway: "river", name: "Őrség" });
  way([node(9.1, 9.6), node(9.9, 9.6)], { railway: "rail" });
  const square = (east, north, side) => {
    const first = node(east, north);
    return [
      first,
      node(east + side, north),
      node(east + side, north + side),
      node(east, north + side),
      first,
    ];
  };
  way(square(11.2, 10.2, 0.6), { natural: "water" });
  const edge = square(10.1, 10.3, 0.6);
  const member = (role, refs) => ({ role, ref: way(refs, {}) });
  const wood = {
    id: 1,
    tags: { type: "multipolygon", landuse: "forest" },
    members: [
      member("outer", edge.slice(0, 3)),
      member("outer", edge.slice(2).reverse()),
      member("inner", square(10.3, 10.5, 0.2)),
      { role: "outer", ref: 9999 },
    ],
  };

  node(10, 10, { place: "village", name: "Gitterdorf" });
  node(10.2, 10.2, { tourism: "attraction", name: "Schloss Höhenried" });
  for (const east of [4, 13])
    node(east, 6, { amenity: "cafe", name: "Bäckerei" });
  node(19, 19, { place: "village", name: "Höhenried" });
  const address = (number) => ({
    "addr:street": "Mühlenstraße",
    "addr:housenumber": number,
  });
  node(9.5, 10.05, address("17"));
  const corner = node(11.5, 10.05);
  way([corner, node(11.53, 10.05), node(11.53, 10.08), corner], {
    building: "yes",
    ...address("21a"),
  });
  return encodeOsmPbf({ nodes, ways, relations: [wood] });
}

/** An SRTM tile with `side` cells a side, of a slope that rises 1 m in 100 to the north. */
export function slopeTile(side = 1201) {
  const bytes = Buffer.alloc(side * side * 2);
  const cell = Buffer.alloc(2);
  for (let row = 0; row < side; row++) {
    cell.writeInt16BE(Math.round(300 + 1112 * (1 - row / (side - 1))));
    bytes.fill(cell, row * side * 2, (row + 1) * side * 2);
  }
  return bytes;
}

/** Runs `npm run region -- ...args` on `dataDir`. */
export function runRegionCommand(dataDir: string, ...args: string[]) {
  const launcher = new URL("../../../scripts/run.js", import.meta.url);
  return spawnSync(
    process.execPath,
    [fileURLToPath(launcher), "region", ...args],
    { env: { ...process.env, DATA_DIR: dataDir }, encoding: "utf8" },
  );
}

export function installRegion(dataDir: string, ...args: string[]) {
  const { status, stderr } = runRegionCommand(dataDir, ...args);
  if (status !== 0) throw new Error(stderr);
}

/** Writes the grid's extract, and `tiles` by file name, and returns the command's arguments. */
export function writeGridSources(
  dir: string,
  tiles: Record<string, Uint8Array> = { "N48E011.hgt": slopeTile() },
) {
  const [extract, elevation] = [join(dir, "grid.osm.pbf"), join(dir, "srtm")];
  mkdirSync(elevation, { recursive: true });
  writeFileSync(extract, gridExtract());
  for (const [name, bytes] of Object.entries(tiles))
    writeFileSync(join(elevation, name), bytes);
  return [extract, "--elevation", elevation];
}

/** Works while a backend is running on `dataDir`. */
export function installGridRegion(dataDir: string) {
  installRegion(dataDir, ...writeGridSources(dataDir));
}
