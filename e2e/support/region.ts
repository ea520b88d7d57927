import { test } from "@playwright/test";
import { installGridRegion } from "@ride-tracker/backend/testing/gridRegion";

/** Installs the street grid. False on a platform that Valhalla has no binaries for, where CI and `npm run accept` fail. */
export function tryRegion(backend) {
  try {
    installGridRegion(backend.dataDir);
    return true;
  } catch (error) {
    if (
      process.env.CI ||
      process.env.SKIPPING_FAILS ||
      !/Valhalla is not installed/.test(error.message)
    )
      throw error;
    return false;
  }
}

/** Installs the street grid, or skips the test. */
export function needRegion(backend) {
  test.skip(!tryRegion(backend), "Valhalla is not installed.");
}
