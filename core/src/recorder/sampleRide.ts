import {
  METERS_PER_DEGREE,
  metersBetween,
  RADIANS_PER_DEGREE,
  type Position,
} from "../geo";
import { SECOND_MS } from "../time";
import type { Fix } from "./fix";

const CENTER: Position = { lat: 47.86, lon: 11.42 };
const RADIUS_M = 900;
const CRUISING_MS = 5.5;
/** Every ten minutes, from the fourth on, the rider waits at a junction. */
const STOP_EVERY_SEC = 600;
const STOP_AT_SEC = 240;
const STOP_FOR_SEC = 50;

/** The angle around the loop that the rider has reached. */
function angleAt(second: number): number {
  const stoodSec =
    Math.floor(second / STOP_EVERY_SEC) * STOP_FOR_SEC +
    Math.min(
      Math.max((second % STOP_EVERY_SEC) - STOP_AT_SEC, 0),
      STOP_FOR_SEC,
    );
  const even = ((second - stoodSec) * CRUISING_MS) / RADIUS_M;
  // Slower uphill, faster down.
  return even - 0.07 * Math.sin(4 * even);
}

function positionAt(angle: number): Position {
  const degrees =
    (RADIUS_M / METERS_PER_DEGREE) *
    (1 + 0.22 * Math.sin(3 * angle) + 0.05 * Math.cos(11 * angle));
  return {
    lat: CENTER.lat + degrees * Math.cos(angle),
    lon:
      CENTER.lon +
      (degrees * Math.sin(angle)) / Math.cos(CENTER.lat * RADIANS_PER_DEGREE),
  };
}

/** The fix at any whole second of an endless made-up ride: a hilly loop, with stops and sensors. */
export function sampleFix(startedAt: number, second: number): Fix {
  const angle = angleAt(second);
  const position = positionAt(angle);
  const speedMs = metersBetween(positionAt(angleAt(second - 1)), position);
  const slope = Math.cos(4 * angle);
  const pedaling = speedMs > 0 && slope > -0.9;
  return {
    t: startedAt + second * SECOND_MS,
    ...position,
    altM: 640 + 14 * Math.sin(4 * angle),
    speedMs,
    accuracyM: 5,
    hr: 138 + 22 * Math.cos(4 * angle - 0.6),
    cadence: pedaling ? 84 - 8 * slope : 0,
    powerW: pedaling ? 175 + 85 * slope : 0,
  };
}
