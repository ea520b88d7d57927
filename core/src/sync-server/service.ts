import type { Environment } from "../store";
import type { BoundedInflate } from "../track";
import { SyncReads } from "./reads";
import type { SyncRepository } from "./repository";
import { SyncWrites } from "./writes";

export interface ServerEnvironment extends Environment {
  inflate: BoundedInflate;
}

export interface SyncAccount {
  reads: SyncReads;
  writes: SyncWrites;
}

/** The server's half of sync, for every kind of record. */
export class SyncService {
  constructor(
    private readonly repository: SyncRepository,
    private readonly environment: ServerEnvironment,
  ) {}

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
