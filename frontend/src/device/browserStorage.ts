import { randomUUID } from "expo-crypto";
import { onceSuccessful } from "../utils/onceSuccessful";
import { InsecureAddressError, OtherTabError } from "./browserErrors";

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;
const POOL_FOLDER = "expo-sqlite";
const POOL_HEADER_BYTES = 4096;
const POOL_PATH_BYTES = 512;
/** An account takes two, and each open transaction one more. */
const FREE_FILES = 24;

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

async function poolFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(POOL_FOLDER, { create: true });
}

/** Each file of the pool begins with a header that holds its path, or none while it is free. */
async function poolEntries(): Promise<[name: string, contents: Blob][]> {
  const entries: [string, Blob][] = [];
  for await (const entry of (await poolFolder()).values()) {
    if (entry.kind !== "file") continue;
    const file = await entry.getFile();
    const [path] = (await file.slice(0, POOL_PATH_BYTES).text()).split("\0");
    entries.push([path.slice(1), file.slice(POOL_HEADER_BYTES)]);
  }
  return entries;
}

/** The contents of each of expo-sqlite's files, by name. */
export async function readFilePool(): Promise<Map<string, Blob>> {
  return new Map((await poolEntries()).filter(([name]) => name));
}

/** expo-sqlite's pool has six files and never grows, but adopts any empty one found there at start. */
async function growFilePool(): Promise<void> {
  const pool = await poolFolder();
  let free = (await poolEntries()).filter(([name]) => !name).length;
  for (; free < FREE_FILES; free++)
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
