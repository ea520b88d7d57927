import type { SqlDriver } from "@ride-tracker/core/store";
import { openSqlite } from "../device/sqlite";
import { storageFaultOf } from "./storageFault";

/** A fresh file that fails too means the fault is not in the files. */
const MAX_DAMAGED_IN_A_ROW = 3;

export function fileOf(name: string, generation: number): string {
  return `${name}.${generation}.db`;
}

/**
 * Opens the first undamaged generation of a database. A damaged file is set
 * aside by leaving it where it is and moving on to the next name.
 */
export async function openSound<T>(
  name: string,
  firstGeneration: number,
  open: (driver: SqlDriver) => Promise<T>,
): Promise<{ opened: T; generation: number }> {
  for (let skipped = 0; ; skipped++) {
    const generation = firstGeneration + skipped;
    const driver = await openSqlite(fileOf(name, generation));
    try {
      return { opened: await open(driver), generation };
    } catch (error) {
      await driver.close();
      if (storageFaultOf(error) !== "damaged") throw error;
      if (skipped === MAX_DAMAGED_IN_A_ROW) throw error;
    }
  }
}
