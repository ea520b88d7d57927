import type { KindName, SyncRecord } from "../contract";
import type { RideFileType } from "../store";
import type { Merged } from "./merge";
import type { ByteRange, Slice } from "./range";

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

export interface HeldRecord extends Merged {
  files: RideFileType[];
}

export interface Write {
  kind: KindName;
  /** A deleted record loses its files and uploads. */
  rows: (Merged & { seq: number; isNew: boolean })[];
  files: { rideId: string; type: RideFileType; bytes: Uint8Array }[];
  commit: Commit;
}

/** Bytes that arrive in parts. */
export interface Upload {
  digest: string;
  recordId: string;
  received: number;
  partCount: number;
  expiresAt: number;
}

export interface PageRow {
  seq: number;
  /** Of the record as JSON. */
  bytes: number;
  record: SyncRecord;
}

export interface AccountTransaction {
  /** Of the account's records and files. */
  storedBytes(): Promise<number>;
  uploads(): Promise<Upload[]>;
  /** `part` ends at `upload.received`. */
  saveUpload(upload: Upload, part?: Uint8Array): Promise<void>;
  uploadParts(digest: string): Promise<Uint8Array[]>;
  deleteUploads(digests: string[]): Promise<void>;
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
  /** In `seq` order, and ending with the first that takes it past `maxBytes`. */
  page(
    userId: string,
    kind: KindName,
    after: number,
    limit: number,
    maxBytes?: number,
  ): Promise<PageRow[]>;
  /** In the byte order of their ids. It may hold fewer than `limit` before the end. */
  pageById(
    userId: string,
    kind: KindName,
    after: string,
    limit: number,
  ): Promise<{
    rows: { seq: number; record: SyncRecord; files: RideFileType[] }[];
    more: boolean;
  }>;
  record(
    userId: string,
    kind: KindName,
    id: string,
  ): Promise<SyncRecord | null>;
  file(
    userId: string,
    rideId: string,
    type: RideFileType,
    range?: ByteRange,
  ): Promise<Slice | null>;
}
