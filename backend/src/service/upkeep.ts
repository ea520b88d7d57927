import { MINUTE_MS } from "@ride-tracker/core/time";
import type { Context } from "../context";
import { deleteExpiredRows, vacuumAndCheckpoint } from "../repository/server";

export const UPKEEP_EVERY_MS = 10 * MINUTE_MS;

export async function doUpkeep({ config, db, now }: Context): Promise<void> {
  await deleteExpiredRows(db, new Date(now()));
  // The embedded database has no background processes.
  if (!config.databaseUrl) await vacuumAndCheckpoint(db);
}
