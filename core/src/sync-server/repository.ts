import type { KindName, SyncRecord } from "../contract";
import type { RideFileType } from "../store";
import type { Settled } from "./settle";

/**
 * One committed write. `seq` counts an account's changes; `token` is random,
 * so it tells this write from one that took the same `seq` after a restore.
 */
export interface Commit {
  seq: number;
  token: string;
}

export interface CommitLog {
  latest: Commit | null;
  /** Whether the commit that was asked about is in the log. */
  known: boolean;
}

export interface HeldRecord extends Settled {
  files: RideFileType[];
}

export interface Write {
  kind: KindName;
  /** A deleted ride loses its files. */
  rows: (Settled & { seq: number })[];
  files: { rideId: string; type: RideFileType; bytes: Uint8Array }[];
  commit: Commit;
}

export interface AccountTransaction {
  log(asked: Commit | null): Promise<CommitLog>;
  find(kind: KindName, ids: string[]): Promise<HeldRecord[]>;
  write(write: Write): Promise<void>;
}

export interface SyncRepository {
  /**
   * Runs an account's transactions one at a time and resolves after the commit.
   * So `seq` order is commit order, and a cursor cannot skip a write.
   */
  transaction<T>(
    userId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T>;
  log(userId: string, asked: Commit | null): Promise<CommitLog>;
  /** The highest `seq` of each kind that has records. */
  heads(userId: string): Promise<Record<string, number>>;
  page(
    userId: string,
    kind: KindName,
    after: number,
    limit: number,
  ): Promise<{ seq: number; record: SyncRecord }[]>;
  file(
    userId: string,
    rideId: string,
    type: RideFileType,
  ): Promise<Uint8Array | null>;
}
