import { NewerStoreError } from "@ride-tracker/core/store";

export class OtherTabError extends Error {
  constructor() {
    super("Another tab has the stores open.");
  }
}

export class InsecureAddressError extends Error {
  constructor() {
    super("A browser gives storage and positions only to a page on HTTPS.");
  }
}

/** Only `damaged` is for good; after any other fault the same file is tried again. */
export type StorageFault =
  | "damaged"
  | "otherTab"
  | "needsHttps"
  | "newerApp"
  | "diskFull"
  | "unavailable";

// expo-sqlite passes on SQLite's messages, but no codes.
const CORRUPT = /malformed|not a database|unsupported file format/i;
const MIGRATION_MISFIT =
  /no such (table|column|index)|already exists|duplicate column|has no column|values were supplied|constraint failed|datatype mismatch|syntax error/i;
const FULL = /disk is full|no space left|quota/i;

export function storageFaultOf(error: unknown): StorageFault {
  if (error instanceof OtherTabError) return "otherTab";
  if (error instanceof InsecureAddressError) return "needsHttps";
  if (error instanceof NewerStoreError) return "newerApp";
  const message = String(error);
  if (CORRUPT.test(message) || MIGRATION_MISFIT.test(message)) return "damaged";
  return FULL.test(message) ? "diskFull" : "unavailable";
}
