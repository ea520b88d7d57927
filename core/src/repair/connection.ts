import {
  DamageError,
  isIoError,
  type SqlDriver,
  type SqlValue,
} from "../store";
import type { Disk } from "./disk";
import { isCutShort } from "./sqlitePages";

/** SQLite reports a read past the end of a file as it does a failing disk. This connection tells them apart. */
export async function openConnection(
  disk: Disk,
  name: string,
): Promise<SqlDriver> {
  const driver = await disk.openDatabase(name);
  const explain = async (error: unknown): Promise<never> => {
    throw isIoError(error) && (await isCutShort(disk, name).catch(() => false))
      ? new DamageError("its file is cut short")
      : error;
  };
  return {
    exec: (statements) => driver.exec(statements).catch(explain),
    run: (statement, params) => driver.run(statement, params).catch(explain),
    all: <Row>(query: string, params?: SqlValue[]) =>
      driver.all<Row>(query, params).catch(explain),
    close: () => driver.close(),
  };
}
