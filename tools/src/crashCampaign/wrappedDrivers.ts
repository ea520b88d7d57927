import type { SqlDriver } from "@ride-tracker/core/store";

/** Calls `before` ahead of each statement that writes to any of the files, with its number from 0. */
export function beforeEachWrite(
  before: (write: number, file: string) => void,
): (driver: SqlDriver, file: string) => SqlDriver {
  let writes = 0;
  return (driver, file) => ({
    ...driver,
    async exec(statements) {
      if (!/PRAGMA|ROLLBACK/.test(statements)) before(writes++, file);
      return driver.exec(statements);
    },
    async run(statement, params) {
      before(writes++, file);
      return driver.run(statement, params);
    },
  });
}

/** For a process that is not going to be killed, waiting for the disk only costs time. */
export function withoutWaiting(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    exec: (statements) =>
      driver.exec(
        statements.replace("synchronous = FULL", "synchronous = OFF"),
      ),
  };
}
