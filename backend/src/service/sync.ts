import { isFitRide } from "@ride-tracker/core/files";
import { SyncService } from "@ride-tracker/core/sync-server";
import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { inflateRawSync } from "node:zlib";
import type { Context } from "../context";
import { noteWork } from "../http/fairShare";

export function inflateAtMost(
  packed: Uint8Array,
  maxOutputLength: number,
): Uint8Array {
  let work = maxOutputLength;
  try {
    const bytes = inflateRawSync(packed, { maxOutputLength });
    work = bytes.length;
    return bytes;
  } finally {
    noteWork(work);
  }
}

export function createSyncService({
  syncRepository,
  now,
  config,
}: Context): SyncService {
  return new SyncService(syncRepository, {
    now,
    newId: randomUUID,
    inflate: inflateAtMost,
    isFitRide: (bytes) => isFitRide(bytes, () => setImmediate()),
    quotaBytes: config.quotaBytes,
  });
}
