import { randomUUID } from "expo-crypto";
import { InsecureAddressError, OtherTabError } from "../account/storageFault";
import { onceSuccessful } from "../utils/onceSuccessful";

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;
const POOL_FOLDER = "expo-sqlite";
const POOL_HEADER_BYTES = 4096;
const SPARE_FILES = 12;

function lockOutOtherTabs(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilTabCloses = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(
        "stores",
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        holdUntilTabCloses,
      )
      .catch(() => reject(new OtherTabError()));
  });
}

/**
 * expo-sqlite keeps every database and journal in a pool of six files, which a
 * fifth account would exhaust. It adopts any empty file found there at start.
 */
async function growFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  let spare = 0;
  for await (const entry of pool.values()) {
    if (entry.kind !== "file") continue;
    if ((await entry.getFile()).size <= POOL_HEADER_BYTES) spare++;
  }
  for (; spare < SPARE_FILES; spare++)
    await pool.getFileHandle(randomUUID(), { create: true });
}

const lock = onceSuccessful(lockOutOtherTabs);

/** Comes before expo-sqlite starts, because it never recovers from finding its files taken. */
export const claimStorage = onceSuccessful(async () => {
  if (!window.isSecureContext) throw new InsecureAddressError();
  await lock();
  // Otherwise a browser that runs short of room may evict unsent rides. Firefox asks the rider.
  navigator.storage.persist().catch(console.warn);
  await growFilePool();
});
