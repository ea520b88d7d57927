import { oneAtATime } from "../async";
import {
  isDamage,
  isEnvironmental,
  MigrationError,
  NewerStoreError,
} from "./faults";

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Runs statements that take no parameters. */
  exec(statements: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  /** Only the first row may hold a blob: in a browser, expo-sqlite overwrites those of later ones. */
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqlDriver extends Sql {
  close(): Promise<void>;
}

export async function versionOf(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
  return row.user_version;
}

/** All of `work` is on disk when this resolves, and none of it if `work` throws. */
export async function inTransaction<T>(
  sql: Sql,
  work: (sql: Sql) => Promise<T>,
): Promise<T> {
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
}

/** Sets up durable commits, and applies the missing migrations: all of them, or none. */
export async function prepareDatabase(
  sql: Sql,
  migrations: readonly string[],
): Promise<void> {
  await sql.exec(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    -- After a kill SQLite rereads the whole log, so a short one recovers sooner.
    PRAGMA wal_autocheckpoint = 256;
    PRAGMA foreign_keys = ON;
    -- What is deleted is overwritten, where that costs no further write.
    PRAGMA secure_delete = FAST;
  `);
  const applied = await versionOf(sql);
  if (applied > migrations.length) throw new NewerStoreError();
  if (applied === migrations.length) return;
  await inTransaction(sql, async () => {
    // Another connection may have applied some meanwhile.
    for (const migration of migrations.slice(await versionOf(sql))) {
      await sql.exec(migration).catch((error: unknown) => {
        throw isEnvironmental(error) ? error : new MigrationError(error);
      });
    }
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

/**
 * Gives the connection to one caller at a time, so that no query joins
 * another's transaction. `work` must not wait for this database again.
 */
export class Database {
  private readonly inTurn = oneAtATime();
  /** The last repair failed, and left no connection. */
  private awaitsRepair = false;
  /** An error that came back after a repair is our own bug, and starts no other. */
  private incurable: string | null = null;

  /**
   * Takes a prepared connection. With `repair`, which closes it and gives one to a sound
   * file, `work` that meets damage is run a second time.
   */
  constructor(
    private driver: SqlDriver,
    private readonly repair?: () => Promise<SqlDriver>,
  ) {}

  static async open(
    driver: SqlDriver,
    migrations: readonly string[],
  ): Promise<Database> {
    await prepareDatabase(driver, migrations);
    return new Database(driver);
  }

  read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const { repair } = this;
      if (!repair) return work(this.driver);
      try {
        if (!this.awaitsRepair) return await work(this.driver);
      } catch (error) {
        if (!isDamage(error) || String(error) === this.incurable) throw error;
      }
      this.awaitsRepair = true;
      this.driver = await repair();
      this.awaitsRepair = false;
      return work(this.driver).catch((error: unknown) => {
        if (isDamage(error)) this.incurable = String(error);
        throw error;
      });
    });
  }

  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.read((sql) => inTransaction(sql, work));
  }

  close(): Promise<void> {
    return this.inTurn(async () =>
      this.awaitsRepair ? undefined : this.driver.close(),
    );
  }
}
