import { oneAtATime } from "../async";
import type { KindName, SyncRecord } from "../contract";
import type { RideFileType } from "../store";
import {
  sliceOf,
  type AccountTransaction,
  type ByteRange,
  type Commit,
  type CommitLog,
  type Merged,
  type PageRow,
  type Slice,
  type SyncRepository,
  type Upload,
  type Write,
} from "../sync-server";

interface Row extends Merged {
  kind: KindName;
  seq: number;
  files: Partial<Record<RideFileType, Uint8Array>>;
}

/** Replaced on each write, never changed, so a backup is a copy of the map of these. */
interface Account {
  rows: Row[];
  commits: Commit[];
  uploads: (Upload & { parts: Uint8Array[] })[];
}

const withFileTypes = (
  row: Row,
): Omit<Row, "files"> & { files: RideFileType[] } => ({
  ...row,
  files: Object.keys(row.files) as RideFileType[],
});

export class InMemoryRepository implements SyncRepository {
  private accounts = new Map<string, Account>();
  private readonly inTurn = oneAtATime();

  /** Returns the way to restore this moment. */
  backUp(): () => void {
    const backup = new Map(this.accounts);
    return () => {
      this.accounts = new Map(backup);
    };
  }

  transaction<T>(
    userId: string,
    work: (transaction: AccountTransaction) => Promise<T>,
  ): Promise<T> {
    return this.inTurn(() =>
      work({
        log: (asked) => this.log(userId, asked),
        find: async (kind, ids) =>
          this.rowsOf(userId, kind)
            .filter(({ record }) => ids.includes(record.id))
            .map(withFileTypes),
        storedBytes: async () => 0,
        uploads: async () => [...this.account(userId).uploads],
        uploadParts: async (digest) => this.partsOf(userId, digest),
        saveUpload: async (upload, part) => {
          const parts = [
            ...this.partsOf(userId, upload.digest),
            ...(part ? [part] : []),
          ];
          this.keepUploads(userId, ({ digest }) => digest !== upload.digest);
          this.account(userId).uploads.push({ ...upload, parts });
        },
        deleteUploads: async (digests) =>
          this.keepUploads(userId, ({ digest }) => !digests.includes(digest)),
        write: async (write) => this.write(userId, write),
      }),
    );
  }

  async log(userId: string, asked: Commit | null): Promise<CommitLog> {
    const { commits } = this.account(userId);
    return {
      latest: commits.at(-1) ?? null,
      known: commits.some(
        ({ seq, token }) => seq === asked?.seq && token === asked.token,
      ),
    };
  }

  async heads(userId: string): Promise<Record<string, number>> {
    return Object.fromEntries(
      this.account(userId).rows.map(({ kind, seq }) => [kind, seq]),
    );
  }

  async page(
    userId: string,
    kind: KindName,
    after: number,
    limit: number,
    maxBytes = Infinity,
  ): Promise<PageRow[]> {
    const page: PageRow[] = [];
    let total = 0;
    for (const { seq, record } of this.rowsOf(userId, kind).filter(
      (row) => row.seq > after,
    )) {
      if (page.length === limit || total > maxBytes) break;
      const bytes = JSON.stringify(record).length;
      page.push({ seq, bytes, record });
      total += bytes;
    }
    return page;
  }

  async pageById(
    userId: string,
    kind: KindName,
    after: string,
    limit: number,
  ): ReturnType<SyncRepository["pageById"]> {
    const rows = this.rowsOf(userId, kind)
      .filter(({ record }) => record.id > after)
      .sort((a, b) => (a.record.id < b.record.id ? -1 : 1));
    return {
      rows: rows.slice(0, limit).map(withFileTypes),
      more: rows.length > limit,
    };
  }

  async record(
    userId: string,
    kind: KindName,
    id: string,
  ): Promise<SyncRecord | null> {
    return this.rowOf(userId, kind, id)?.record ?? null;
  }

  async file(
    userId: string,
    rideId: string,
    type: RideFileType,
    range?: ByteRange,
  ): Promise<Slice | null> {
    const bytes = this.rowOf(userId, "ride", rideId)?.files[type];
    return bytes ? sliceOf(bytes, range) : null;
  }

  private rowOf(userId: string, kind: KindName, id: string): Row | undefined {
    return this.rowsOf(userId, kind).find(({ record }) => record.id === id);
  }

  private partsOf(userId: string, digest: string): Uint8Array[] {
    return (
      this.account(userId).uploads.find((upload) => upload.digest === digest)
        ?.parts ?? []
    );
  }

  private keepUploads(userId: string, keep: (upload: Upload) => boolean): void {
    const account = this.account(userId);
    this.accounts.set(userId, {
      ...account,
      uploads: account.uploads.filter(keep),
    });
  }

  private account(userId: string): Account {
    return this.accounts.get(userId) ?? { rows: [], commits: [], uploads: [] };
  }

  private rowsOf(userId: string, kind: KindName): Row[] {
    return this.account(userId).rows.filter((row) => row.kind === kind);
  }

  private write(
    userId: string,
    { kind, rows: written, files, commit }: Write,
  ): void {
    const account = this.account(userId);
    let { rows } = account;
    for (const { record, mergedEdits, seq } of written) {
      const old = rows.find(
        (row) => row.kind === kind && row.record.id === record.id,
      );
      const added = files
        .filter(({ rideId }) => rideId === record.id)
        .map(({ type, bytes }) => [type, bytes]);
      const kept = record.deleted
        ? {}
        : { ...old?.files, ...Object.fromEntries(added) };
      rows = [
        ...rows.filter((row) => row !== old),
        { kind, record, mergedEdits, seq, files: kept },
      ];
    }
    this.accounts.set(userId, {
      ...account,
      rows,
      commits: [...account.commits, commit],
    });
    this.keepUploads(
      userId,
      ({ recordId }) =>
        !written.some(({ record }) => record.deleted && record.id === recordId),
    );
  }
}
