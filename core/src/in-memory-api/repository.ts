import { oneAtATime } from "../async";
import type { KindName, SyncRecord } from "../contract";
import type { RideFileType } from "../store";
import type {
  AccountTransaction,
  Commit,
  CommitLog,
  Settled,
  SyncRepository,
  Write,
} from "../sync-server";

interface Row extends Settled {
  kind: KindName;
  seq: number;
  files: Partial<Record<RideFileType, Uint8Array>>;
}

/** Replaced on each write, never changed, so a backup is a copy of the map of these. */
interface Account {
  rows: Row[];
  commits: Commit[];
}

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
            .map((row) => ({
              ...row,
              files: Object.keys(row.files) as RideFileType[],
            })),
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
  ): Promise<{ seq: number; record: SyncRecord }[]> {
    return this.rowsOf(userId, kind)
      .filter(({ seq }) => seq > after)
      .slice(0, limit);
  }

  async file(
    userId: string,
    rideId: string,
    type: RideFileType,
  ): Promise<Uint8Array | null> {
    return (
      this.rowsOf(userId, "ride").find(({ record }) => record.id === rideId)
        ?.files[type] ?? null
    );
  }

  private account(userId: string): Account {
    return this.accounts.get(userId) ?? { rows: [], commits: [] };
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
    for (const { record, ledger, seq } of written) {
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
        { kind, record, ledger, seq, files: kept },
      ];
    }
    this.accounts.set(userId, { rows, commits: [...account.commits, commit] });
  }
}
