import {
  SyncService,
  type SyncRepository,
} from "@ride-tracker/core/sync-server";
import { randomUUID } from "node:crypto";
import { inflateRawSync } from "node:zlib";

export function inflateAtMost(
  packed: Uint8Array,
  maxOutputLength: number,
): Uint8Array {
  return inflateRawSync(packed, { maxOutputLength });
}

export function createSyncService(
  repository: SyncRepository,
  now: () => number,
): SyncService {
  return new SyncService(repository, {
    now,
    newId: randomUUID,
    inflate: inflateAtMost,
  });
}
