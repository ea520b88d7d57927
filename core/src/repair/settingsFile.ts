import {
  Database,
  inTransaction,
  isDamage,
  prepareDatabase,
  readSetting,
  SETTINGS_MIGRATIONS,
  writeSetting,
  type SqlDriver,
} from "../store";
import { openConnection } from "./connection";
import { generationsOf, removeDatabase, successorOf, type Disk } from "./disk";
import { Salvage } from "./salvage";

/** Opens a database that holds only settings. If it is damaged, those that can be read move to a new one. */
export async function openSettingsFile(
  disk: Disk,
  firstFile: string,
): Promise<Database> {
  let [file = firstFile] = generationsOf(await disk.list(), firstFile);
  let driver: SqlDriver | undefined;

  async function rescue(into: SqlDriver, damaged: string): Promise<void> {
    const salvage = await Salvage.open(disk, damaged);
    const settings =
      (await salvage?.settings().finally(() => salvage.close())) ?? [];
    await inTransaction(into, async (sql) => {
      for (const [key, value] of settings)
        if ((await readSetting(sql, key)) === undefined)
          await writeSetting(sql, key, value);
    });
    await removeDatabase(disk, damaged);
  }

  async function connect(): Promise<SqlDriver> {
    const opened = await openConnection(disk, file);
    try {
      await prepareDatabase(opened, SETTINGS_MIGRATIONS);
      for (const other of generationsOf(await disk.list(), firstFile))
        if (other !== file) await rescue(opened, other);
      return (driver = opened);
    } catch (error) {
      await opened.close().catch(() => undefined);
      throw error;
    }
  }

  async function repair(): Promise<SqlDriver> {
    await driver?.close().catch(() => undefined);
    file = successorOf(file);
    return connect();
  }

  const first = await connect().catch((error: unknown) => {
    if (!isDamage(error)) throw error;
    return repair();
  });
  return new Database(first, repair);
}
