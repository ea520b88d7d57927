import { format } from "date-fns/format";
import type { Ride } from "../contract";

/** At up to four bytes a letter, this stays under every file system's limit. */
const MAX_LETTERS = 61;

/** Safe on any system, and in a URI. */
export function fileNameOf(name: string, extension: string): string {
  const letters = [...name.normalize("NFC")].slice(0, MAX_LETTERS);
  const words = letters.join("").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [extension];
  return `${words.join("-")}.${extension}`;
}

/** Such as `2026-05-17-Morning-ride.gpx`. */
export function rideFileName(
  ride: Pick<Ride, "name" | "startedAt">,
  extension: string,
): string {
  return fileNameOf(
    `${format(new Date(ride.startedAt), "yyyy-MM-dd")} ${ride.name}`,
    extension,
  );
}
