import { hmac } from "@noble/hashes/hmac";
import { sha256 } from "@noble/hashes/sha2";
import type { Position } from "../geo";
import { viewOf } from "../track";

/** From 0 to 1: always the same for `secret` and `label`, and unguessable without the secret. */
export function secretNumber(secret: string, label: string): number {
  return viewOf(hmac(sha256, secret, label)).getUint32(0) / 2 ** 32;
}

/** About 5 km. */
const CELLS_PER_DEGREE = 20;
const COLUMNS = 360 * CELLS_PER_DEGREE;

const blend = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/**
 * A secret number that changes slowly from place to place. Every start at one door gets the same,
 * so averaging many rides learns nothing; and a start that everyone knows says nothing about home.
 */
export function secretNumberAt(
  secret: string,
  label: string,
  { lat, lon }: Position,
): number {
  const [y, x] = [lat * CELLS_PER_DEGREE, (lon + 180) * CELLS_PER_DEGREE];
  const [row, column] = [Math.floor(y), Math.floor(x)];
  const corner = (north: number, east: number): number =>
    secretNumber(
      secret,
      `${label} ${row + north} ${(column + east) % COLUMNS}`,
    );
  const along = (north: number): number =>
    blend(corner(north, 0), corner(north, 1), x - column);
  return blend(along(0), along(1), y - row);
}
