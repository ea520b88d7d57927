import type { KindName } from "../contract";
import { Database, type Sql, type SqlDriver } from "./database";
import { MIGRATIONS } from "./migrations";
import { readRow, selectRows, toStored, type Stored } from "./rows";
import { readSetting, writeSetting } from "./settings";
import { Writer } from "./writer";

/** What `core` cannot make for itself. */
export interface Environment {
  now(): number;
  /** A random UUID. */
  newId(): string;
}

/** What a change is about: records of a kind, or which tracks the phone holds. */
export type Topic = KindName | "track";

export interface StoreChange {
  kinds: readonly Topic[];
  /** `rider` changes are owed to the server; `sync` ones came from it; after a `repair` anything may differ. */
  origin: "rider" | "sync" | "repair";
}

/** Keeps a second copy of what only this phone has. Each call rejects if it finds the store damaged. */
export interface Safeguard {
  /** Brings the copy up to date, as far as it can. */
  update(sql: Sql): Promise<unknown>;
  /** Also makes sure that the store still lists all of it. */
  check(sql: Sql): Promise<void>;
  close(closeDatabase: () => Promise<void>): Promise<void>;
}

export async function getRecord<K extends KindName>(
  sql: Sql,
  kind: K,
  id: string,
): Promise<Stored<K> | null> {
  const row = await readRow(sql, kind, id);
  return row && !row.record.deleted ? toStored<K>(row) : null;
}

export async function listRecords<K extends KindName>(
  sql: Sql,
  kind: K,
): Promise<Stored<K>[]> {
  const rows = await selectRows(sql, "WHERE kind = ? AND NOT deleted", [kind]);
  return rows.map((row) => toStored<K>(row));
}

/** One account's data on this phone, and the truth about what the server is owed. */
export class Store {
  /** How often it has been repaired since it was opened. */
  repairs = 0;
  private heldKinds?: Set<Topic>;
  private readonly listeners = new Set<(change: StoreChange) => void>();

  constructor(
    readonly database: Database,
    readonly environment: Environment,
    private readonly safeguard?: Safeguard,
  ) {}

  /** A store on one connection, with no spare and no repair. */
  static async open(
    driver: SqlDriver,
    environment: Environment,
  ): Promise<Store> {
    return new Store(await Database.open(driver, MIGRATIONS), environment);
  }

  get<K extends KindName>(kind: K, id: string): Promise<Stored<K> | null> {
    return this.database.read((sql) => getRecord(sql, kind, id));
  }

  list<K extends KindName>(kind: K): Promise<Stored<K>[]> {
    return this.database.read((sql) => listRecords(sql, kind));
  }

  /** Runs one of `core`'s queries, such as `listTrips`. */
  query<Args extends unknown[], T>(
    query: (sql: Sql, ...args: Args) => Promise<T>,
    ...args: Args
  ): Promise<T> {
    return this.database.read((sql) => query(sql, ...args));
  }

  /** A small durable value that stays on this phone. */
  setting<T>(key: string): Promise<T | undefined> {
    return this.database.read((sql) => readSetting<T>(sql, key));
  }

  /** `undefined` removes the setting. */
  async setSetting(key: string, value: unknown): Promise<void> {
    await this.database.transaction((sql) => writeSetting(sql, key, value));
    if (typeof value === "boolean") await this.updateSpare();
  }

  /** One durable transaction. Inside it, read through `writer.sql`, not through the store. */
  async write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    let changedKinds = new Set<KindName>();
    const result = await this.database.transaction((sql) => {
      const writer = new Writer(sql, () => this.environment.now());
      changedKinds = writer.changedKinds;
      return work(writer);
    });
    await this.updateSpare();
    this.announce({ kinds: [...changedKinds], origin: "rider" });
    return result;
  }

  /** One durable transaction with what the server has said about these kinds. */
  async writeFromServer<T>(
    kinds: readonly Topic[],
    work: (sql: Sql) => Promise<T>,
  ): Promise<T> {
    const result = await this.database.transaction(work);
    await this.updateSpare();
    this.announce({ kinds, origin: "sync" });
    return result;
  }

  /** Never rejects, since the write that it follows has been committed. */
  async updateSpare(): Promise<void> {
    const { safeguard } = this;
    if (safeguard)
      await this.database
        .read((sql) => safeguard.update(sql))
        .catch(() => undefined);
  }

  /** Repairs the store if it has lost track of something that the server is owed. */
  async checkUnsent(): Promise<void> {
    const { safeguard } = this;
    if (safeguard) await this.database.read((sql) => safeguard.check(sql));
  }

  /** Calls `listener` after each commit that changed records. Returns the way to stop. */
  subscribe(listener: (change: StoreChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Announces the rider's changes once, after `work`, since listeners would read again after each of a thousand. */
  async inBulk<T>(work: () => Promise<T>): Promise<T> {
    const kinds = (this.heldKinds = new Set<Topic>());
    try {
      return await work();
    } finally {
      this.heldKinds = undefined;
      this.announce({ kinds: [...kinds], origin: "rider" });
    }
  }

  announce(change: StoreChange): void {
    if (change.kinds.length === 0) return;
    if (this.heldKinds && change.origin === "rider")
      return change.kinds.forEach((kind) => this.heldKinds?.add(kind));
    // Later, so that a listener's error cannot make a committed write look failed.
    for (const listener of this.listeners)
      void Promise.resolve(change).then(listener);
  }

  close(): Promise<void> {
    const close = (): Promise<void> => this.database.close();
    return this.safeguard ? this.safeguard.close(close) : close();
  }
}
