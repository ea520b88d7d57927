import { gzipSync, strToU8, zipSync } from "fflate";
import type { FileSource } from "../../src/archive";
import { writeGpx } from "../../src/files";
import { fitFile } from "./fitFiles";
import { rollingTrack } from "./trips";

const FIRST_DAY = Date.UTC(2019, 0, 1, 8);

/** The ride of the `day`th day, so that no two overlap. */
export const dailyTrack = (
  day: number,
  seconds = 300,
): ReturnType<typeof rollingTrack> =>
  rollingTrack(seconds, FIRST_DAY + day * 86_400_000);

/** A zip as Strava exports it: gzipped files that are named by a number, GPX and FIT in turns. */
export function madeUpHistory(rides: number, seconds?: number): Uint8Array {
  const files: Record<string, Uint8Array> = {};
  for (let day = 0; day < rides; day++) {
    const track = dailyTrack(day, seconds);
    const [extension, bytes] =
      day % 2
        ? ["fit", fitFile(track)]
        : ["gpx", strToU8(writeGpx(`Ride ${day}`, track))];
    files[`activities/${1_000_000 + day}.${extension}.gz`] = gzipSync(bytes, {
      level: 1,
    });
  }
  return zipSync(files, { level: 0 });
}

export const sourceOf = (name: string, bytes: Uint8Array): FileSource => ({
  name,
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});
