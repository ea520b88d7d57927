import { KIND_NAMES } from "../contract";
import {
  Database,
  DamageError,
  inTransaction,
  isDamage,
  MIGRATIONS,
  prepareDatabase,
  readSetting,
  Store,
  writeSetting,
  type Environment,
  type Safeguard,
  type Sql,
  type SqlDriver,
} from "../store";
import { openConnection } from "./connection";
import {
  generationsOf,
  logOf,
  removeDatabase,
  spareOf,
  successorOf,
  type Disk,
} from "./disk";
import { Merge, mergeFile } from "./merge";
import { checkNothingHidden, checkQueueEntries } from "./queueChecks";
import { Salvage } from "./salvage";
import { readNotes, Spare, type SpareNotes } from "./spare";
import {
  checkLayout,
  checkNothingUndone,
  layoutOf,
  updateSpare,
  type Layout,
} from "./spareUpkeep";

/** The damaged files whose records this store has taken over. */
const MERGED_FILES = "mergedFiles";
const FILES_PER_TRANSACTION = 20;

/**
 * One store's files: the database in use, its spare, and damaged ones until they are emptied.
 * Every step of a repair can be repeated, so after a kill or a full disk it simply runs again.
 */
class StoreFiles implements Safeguard {
  private readonly spare: Spare;
  private current: { file: string; driver: SqlDriver; layout: Layout } | null =
    null;
  /** The file that was last found damaged, which must not be opened again. */
  private knownDamaged?: string;
  /** Those that have yet to be emptied. */
  private damaged: string[] = [];
  private emptying: Promise<void> = Promise.resolve();
  private store?: Store;

  constructor(
    private readonly disk: Disk,
    private readonly firstFile: string,
    private readonly environment: Environment,
  ) {
    this.spare = new Spare(disk, spareOf(firstFile));
  }

  async open(): Promise<Store> {
    try {
      const database = new Database(await this.connect(), () => this.repair());
      const store = (this.store = new Store(database, this.environment, this));
      await store.updateSpare();
      this.emptyDamagedFiles(store);
      return store;
    } catch (error) {
      await this.current?.driver.close();
      await this.spare.close();
      throw error;
    }
  }

  async update(sql: Sql): Promise<boolean> {
    return (
      this.current !== null &&
      updateSpare(sql, this.spare, this.current.file, this.current.layout)
    );
  }

  async check(sql: Sql): Promise<void> {
    await checkQueueEntries(sql);
    if (
      !(await this.update(sql)) ||
      (await checkNothingHidden(sql, this.spare))
    )
      return;
    await this.spare.reset();
    await this.update(sql);
  }

  async close(closeDatabase: () => Promise<void>): Promise<void> {
    await this.emptying;
    await closeDatabase();
    await this.spare.close();
  }

  private async repair(): Promise<SqlDriver> {
    const damaged = this.current;
    this.current = null;
    await damaged?.driver.close().catch(() => undefined);
    this.knownDamaged = damaged?.file ?? this.knownDamaged;
    const driver = await this.connect();
    if (this.store) {
      this.store.repairs++;
      this.store.announce({ kinds: KIND_NAMES, origin: "repair" });
      this.emptyDamagedFiles(this.store);
    }
    return driver;
  }

  /** Opens the newest file, or a successor to it if it is damaged, and merges in what that lacks. */
  private async connect(): Promise<SqlDriver> {
    // Before the store is read, or another process's next write would look like a loss.
    const notes = await this.spare.read(readNotes).catch(() => undefined);
    const sizes = await this.disk.list();
    const [newest = this.firstFile, ...older] = generationsOf(
      sizes,
      this.firstFile,
    );
    // SQLite would take an emptied file for a new one, and delete its log.
    const emptied =
      sizes.get(newest) === 0 && Boolean(sizes.get(logOf(newest)));
    try {
      if (newest === this.knownDamaged || emptied)
        throw new DamageError("it must be replaced");
      return await this.use(newest, older, notes);
    } catch (error) {
      if (!isDamage(error)) throw error;
      this.knownDamaged = newest;
      return this.use(successorOf(newest), [newest, ...older], notes);
    }
  }

  private async use(
    file: string,
    damaged: string[],
    notes: SpareNotes | undefined,
  ): Promise<SqlDriver> {
    const driver = await openConnection(this.disk, file);
    try {
      const noted = notes?.file === file ? notes : undefined;
      await driver.exec("PRAGMA busy_timeout = 5000");
      if (noted) checkLayout(await layoutOf(driver), noted);
      await prepareDatabase(driver, MIGRATIONS);
      if (noted) await checkNothingUndone(driver, noted);
      if (damaged.length > 0 || (notes && !noted))
        await inTransaction(driver, (sql) => this.merge(sql, file, damaged));
      this.current = { file, driver, layout: await layoutOf(driver) };
      this.damaged = damaged;
      return driver;
    } catch (error) {
      await driver.close().catch(() => undefined);
      throw error;
    }
  }

  private async merge(
    sql: Sql,
    into: string,
    damaged: string[],
  ): Promise<void> {
    // A store opens without its spare, but is not repaired without it.
    const found = await this.spare.read(readNotes);
    const notes = found?.file === into ? undefined : found;
    const merged = (await readSetting<string[]>(sql, MERGED_FILES)) ?? [];
    // The spare's own file counts even if it is gone.
    const files = [...new Set([...damaged, ...(notes ? [notes.file] : [])])];
    const unmerged = files.filter((file) => !merged.includes(file));
    if (unmerged.length === 0) return;
    const merge = new Merge(sql, this.environment);
    if (notes) await merge.addSpare(this.spare, notes);
    for (const file of unmerged) {
      const salvage = await Salvage.open(this.disk, file);
      await merge.addDamaged(salvage, notes).finally(() => salvage?.close());
    }
    await merge.finish();
    await writeSetting(sql, MERGED_FILES, files);
  }

  /** The tracks that the server has too are the bulk of a store, so they follow while it is in use. */
  private emptyDamagedFiles({ database }: Store): void {
    const files = this.damaged.splice(0);
    const empty = async (file: string): Promise<void> => {
      const salvage = await Salvage.open(this.disk, file);
      try {
        for (const left = salvage?.files() ?? []; left.length > 0;) {
          const some = left.splice(0, FILES_PER_TRANSACTION);
          await database.transaction(async (sql) => {
            for (const rideFile of some) await mergeFile(sql, rideFile);
          });
        }
      } finally {
        salvage?.close();
      }
      await database.read(async (sql) => {
        // Until then, all that was rescued would lie in the log alone.
        await sql.exec("PRAGMA wal_checkpoint(TRUNCATE)");
        if (await this.update(sql)) await removeDatabase(this.disk, file);
      });
    };
    // After a failure the file stays, and the next launch tries again.
    for (const file of files)
      this.emptying = this.emptying
        .then(() => empty(file))
        .catch(() => undefined);
  }
}

/** Opens a store that keeps a spare copy of what is unsent, and repairs itself whenever it meets damage. */
export function openStore(
  disk: Disk,
  firstFile: string,
  environment: Environment,
): Promise<Store> {
  return new StoreFiles(disk, firstFile, environment).open();
}

/** Removes all files of a closed store, whatever state they are in. */
export async function deleteStore(
  disk: Disk,
  firstFile: string,
): Promise<void> {
  // The spare goes first, since a store without one is still whole.
  for (const file of [
    spareOf(firstFile),
    ...generationsOf(await disk.list(), firstFile).reverse(),
  ])
    await removeDatabase(disk, file);
}
