import { ApiClient, fixedToken } from "@ride-tracker/core/api";
import { Store, type SqlDriver } from "@ride-tracker/core/store";
import { RetryQueue, type RetrySchedule } from "@ride-tracker/core/sync";
import Sqlite from "better-sqlite3";
import { driverOn } from "../sqlite";
import type { VirtualClock } from "./clock";
import type { Link, Network } from "./network";

export interface Surroundings {
  clock: VirtualClock;
  network: Network;
  userId: string;
  newId(): string;
}

/** A real store and queue in an app that can be killed between any two SQL statements. */
export class Phone {
  readonly link: Link = {
    online: true,
    fates: [],
    cutAfterBytes: Infinity,
    bytesOnConnection: 0,
  };
  store!: Store;
  api!: ApiClient;
  queue!: RetryQueue;
  /** The app is killed when this many more statements have run. */
  statementsToLive = Infinity;
  /** What AsyncStorage holds. */
  savedSchedule: RetrySchedule | null = null;
  private process = { alive: false };
  private readonly connection: Sqlite.Database;
  private readonly disk: SqlDriver;
  private readonly deviceId: string;

  constructor(
    private readonly surroundings: Surroundings,
    public skewMs: number,
    backup?: Buffer,
  ) {
    this.connection = new Sqlite(backup ?? ":memory:");
    this.disk = driverOn(this.connection);
    this.deviceId = surroundings.newId();
  }

  /** A new phone, restored from a backup of this one. */
  copy(): Phone {
    return new Phone(
      this.surroundings,
      this.skewMs,
      this.connection.serialize(),
    );
  }

  get isRunning(): boolean {
    return this.process.alive;
  }

  async launch(): Promise<void> {
    const { clock, network, userId, newId } = this.surroundings;
    const process = (this.process = { alive: true });
    this.statementsToLive = Infinity;
    // What the killed process had not committed is gone.
    await this.disk.exec("ROLLBACK").catch(() => undefined);
    this.store = await Store.open(this.driverFor(process), {
      now: () => clock.now + this.skewMs,
      newId,
    });
    this.api = new ApiClient(
      network.transportOver(this.link),
      fixedToken(userId),
    );
    this.queue = new RetryQueue({
      store: this.store,
      api: this.api,
      savedSchedule: this.savedSchedule,
      onStatus: ({ schedule }) => {
        if (process.alive) this.savedSchedule = schedule;
      },
      setTimer: (delayMs, action) =>
        clock.setTimer(delayMs, () => process.alive && action()),
      random: () => 0.5,
      device: { id: async () => this.deviceId, isMetered: async () => false },
    });
    void this.queue.sync("open");
  }

  close(): Promise<void> {
    this.process.alive = false;
    return this.disk.close();
  }

  private driverFor(process: { alive: boolean }): SqlDriver {
    const whileAlive = <T>(statement: () => Promise<T>): Promise<T> => {
      if (process.alive && this.statementsToLive-- <= 0) process.alive = false;
      return process.alive ? statement() : new Promise(() => undefined);
    };
    return {
      exec: (statements) => whileAlive(() => this.disk.exec(statements)),
      run: (statement, params) =>
        whileAlive(() => this.disk.run(statement, params)),
      all: (query, params) => whileAlive(() => this.disk.all(query, params)),
      close: () => this.close(),
    };
  }
}
