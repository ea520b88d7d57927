import type { Bounds } from "@ride-tracker/core/contract";
import { mean } from "@ride-tracker/core/numbers";
import { unzipSync } from "fflate";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { gunzipSync } from "node:zlib";

/** Cells along the side of a tile of 1 and of 3 arc-seconds. Valhalla reads only the first. */
const FINE_SIDE = 3601;
const COARSE_SIDE = 1201;
const VOID = -32768;
/** Roads bend a little beyond the bounds of their ends. */
const MARGIN_DEGREES = 0.05;

function tileNames([west, south, east, north]: Bounds): string[] {
  const part = (degrees: number, signs: string, digits: number): string =>
    signs[Number(degrees < 0)] + `${Math.abs(degrees)}`.padStart(digits, "0");
  const first = (degrees: number): number =>
    Math.floor(degrees - MARGIN_DEGREES);
  const names: string[] = [];
  for (let lat = first(south); lat < north + MARGIN_DEGREES; lat++)
    for (let lon = first(west); lon < east + MARGIN_DEGREES; lon++)
      names.push(part(lat, "NS", 2) + part(lon, "EW", 3));
  return names;
}

async function readHeights(path: string): Promise<Int16Array> {
  let bytes: Uint8Array = await readFile(path);
  if (/\.gz$/i.test(path)) bytes = gunzipSync(bytes);
  if (/\.zip$/i.test(path)) {
    const filter = ({ name }: { name: string }): boolean =>
      /^[^.].*\.hgt$/i.test(basename(name));
    [bytes = new Uint8Array()] = Object.values(unzipSync(bytes, { filter }));
  }
  if (![FINE_SIDE, COARSE_SIDE].includes(Math.sqrt(bytes.length / 2)))
    throw new Error("it is not an SRTM tile of 1 or 3 arc-seconds");
  const { buffer } = new Uint8Array(bytes);
  Buffer.from(buffer).swap16();
  return new Int16Array(buffer);
}

/** Fills each hole from its rim inwards, with the mean of the neighbours that have a height. */
function fillVoids(heights: Int16Array, side: number): void {
  const neighbours = (cell: number): number[] =>
    [
      cell - side,
      cell + side,
      cell % side > 0 ? cell - 1 : -1,
      cell % side < side - 1 ? cell + 1 : -1,
    ].filter((other) => other >= 0 && other < heights.length);
  const isVoid = (cell: number): boolean => heights[cell] === VOID;

  let rim: number[] = [];
  for (let cell = 0; cell < heights.length; cell++)
    if (isVoid(cell) && !neighbours(cell).every(isVoid)) rim.push(cell);
  while (rim.length > 0) {
    const means = rim.map((cell) => {
      const known = neighbours(cell).filter((other) => !isVoid(other));
      return mean(known.map((at) => heights[at]));
    });
    rim.forEach((cell, index) => (heights[cell] = Math.round(means[index])));
    rim = [...new Set(rim.flatMap(neighbours).filter(isVoid))];
  }
}

/** Bilinear, from 3 arc-seconds to 1. */
function refine(coarse: Int16Array): Int16Array {
  const fine = new Int16Array(FINE_SIDE * FINE_SIDE);
  const last = COARSE_SIDE - 2;
  for (let row = 0; row < FINE_SIDE; row++) {
    const top = Math.min(last, Math.floor(row / 3));
    const down = row / 3 - top;
    for (let column = 0; column < FINE_SIDE; column++) {
      const left = Math.min(last, Math.floor(column / 3));
      const right = column / 3 - left;
      const above = top * COARSE_SIDE + left;
      const below = above + COARSE_SIDE;
      fine[row * FINE_SIDE + column] = Math.round(
        (coarse[above] * (1 - right) + coarse[above + 1] * right) * (1 - down) +
          (coarse[below] * (1 - right) + coarse[below + 1] * right) * down,
      );
    }
  }
  return fine;
}

/** Writes the tiles in `source` that cover `bounds` to `target`, as Valhalla wants them. */
export async function prepareElevation(
  source: string,
  bounds: Bounds,
  target: string,
  report: (line: string) => void,
): Promise<void> {
  const files = await readdir(source, { recursive: true });
  const names = tileNames(bounds);
  const fileOf = (name: string): string | undefined =>
    files.find((file) =>
      new RegExp(`^${name}.*\\.(hgt|hgt\\.gz|zip)$`, "i").test(basename(file)),
    );
  if (!names.some(fileOf))
    throw new Error(
      `${source} holds none of this region's elevation tiles (${names.join(", ")}).`,
    );
  for (const name of names) {
    const file = fileOf(name);
    report(file ? name : `${name} is missing; ascent there will be unknown`);
    if (!file) continue;
    const heights = await readHeights(join(source, file)).catch(
      (error: Error) => {
        throw new Error(`${file} could not be read: ${error.message}.`);
      },
    );
    const side = Math.sqrt(heights.length);
    fillVoids(heights, side);
    const fine = side === FINE_SIDE ? heights : refine(heights);
    const folder = join(target, name.slice(0, 3));
    await mkdir(folder, { recursive: true });
    await writeFile(
      join(folder, `${name}.hgt`),
      Buffer.from(fine.buffer).swap16(),
    );
  }
}
