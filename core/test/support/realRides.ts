import { readFileSync } from "node:fs";
import { expect } from "vitest";
import { hasSharedData, sharedPath } from "./sharedData";

const files = hasSharedData
  ? JSON.parse(readFileSync(sharedPath("rides/expected.json"), "utf8")).files
  : {};

export const REAL_RIDES = Object.keys(files).filter(
  (name) => files[name].fromFile.points > 0,
);

const TOLERANCES = {
  distanceM: 0.01,
  movingSec: 0.06,
  maxKmh: 0.05,
  ascentM: 0.2,
  avgHr: 0.02,
  maxHr: 0,
  avgPowerW: 0.06,
};

/** The device's 94 km/h is one reading between two zeros. */
const CORRECTIONS = { "garmin-edge500-stops.fit": { maxKmh: 62 } };

/** Compares with the device's own totals; a GPX has only the plain sum of its steps. */
export function expectDeviceFigures(name, ride) {
  const { device, computed } = files[name];
  const expected = device
    ? { ...device, movingSec: device.timerSec, ...CORRECTIONS[name] }
    : { distanceM: computed.haversineM };
  for (const [field, tolerance] of Object.entries(TOLERANCES)) {
    if (expected[field] == null) continue;
    const error = Math.abs(ride[field] / expected[field] - 1);
    expect(error, field).toBeLessThanOrEqual(tolerance);
  }
}

export const deviceAscentOf = (name) => files[name].device?.ascentM;

export const HARD_RIDES = hasSharedData
  ? JSON.parse(readFileSync(sharedPath("hard-rides/expected.json"), "utf8"))
  : {};
