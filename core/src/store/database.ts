import { oneAtATime } from "../async";

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Runs statements that take no parameters. */
  exec(statements: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqlDriver extends Sql {
  close(): Promise<void>;
}

export class NewerStoreError extends Error {
  constructor() {
    super("This store was written by a newer version of the app.");
  }
}

async function versionOf(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
  return row.user_version;
}

/**
 * Gives the connection to one caller at a time, so that no query joins
 * another's transaction. `work` must not wait for this database again.
 */
export class Database {
  private readonly inTurn = oneAtATime();

  private constructor(private readonly driver: SqlDriver) {}

  /** Sets up durable commits and applies each missing migration in its own transaction. */
  static async open(
    driver: SqlDriver,
    migrations: readonly string[],
  ): Promise<Database> {
    await driver.exec(`
      PRAGMA busy_timeout = 5000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA fullfsync = ON;
      -- After a kill SQLite rereads the whole log, so a short one recovers sooner.
      PRAGMA wal_autocheckpoint = 256;
      PRAGMA foreign_keys = ON;
    `);
    const database = new Database(driver);
    const applied = await versionOf(driver);
    if (applied > migrations.length) throw new NewerStoreError();
    for (let version = applied + 1; version <= migrations.length; version++) {
      await database.transaction(async (sql) => {
        // Another connection may have applied it meanwhile.
        if ((await versionOf(sql)) >= version) return;
        await sql.exec(migrations[version - 1]);
        await sql.exec(`PRAGMA user_version = ${version}`);
      });
    }
    return database;
  }

  read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.inTurn(() => work(this.driver));
  }

  /** All of `work` is on disk when this resolves, and none of it if `work` throws. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.read(async (sql) => {
      try {
        await sql.exec("BEGIN IMMEDIATE");
        const result = await work(sql);
        await sql.exec("COMMIT");
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back already, and this one fails.
        await sql.exec("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.read(() => this.driver.close());
  }
}
