import type { Environment } from "../store";
import type { BoundedInflate } from "../track";
import { SyncReads } from "./reads";
import type { SyncRepository } from "./repository";
import { SyncWrites } from "./writes";

export interface ServerEnvironment extends Environment {
  inflate: BoundedInflate;
  /** Whether the importer would take this as a FIT file. */
  isFitRide(bytes: Uint8Array): Promise<boolean>;
  /** Of one account. */
  quotaBytes: number;
}

export interface SyncAccount {
  reads: SyncReads;
  writes: SyncWrites;
}

/** For the in-memory API. */
const NO_LIMITS = { isFitRide: async () => true, quotaBytes: Infinity };

/** The server's half of sync, for every kind of record. */
export class SyncService {
  private readonly environment: ServerEnvironment;

  constructor(
    private readonly repository: SyncRepository,
    environment: Omit<ServerEnvironment, keyof typeof NO_LIMITS> &
      Partial<ServerEnvironment>,
  ) {
    this.environment = { ...NO_LIMITS, ...environment };
  }

  /** For one request, which names its `protocol`. */
  accountOf(userId: string, protocol: number): SyncAccount {
    return {
      reads: new SyncReads(this.repository, userId),
      writes: new SyncWrites(
        this.repository,
        this.environment,
        userId,
        protocol,
      ),
    };
  }
}
