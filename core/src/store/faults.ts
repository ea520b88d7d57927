export class NewerStoreError extends Error {
  constructor() {
    super("This store was written by a newer version of the app.");
  }
}

/** Our own bug. The store is as it was, for a fixed release to open. */
export class MigrationError extends Error {
  constructor(cause: unknown) {
    super(
      `This version of the app cannot update the store, and has left it as it was (${String(cause)}).`,
      { cause },
    );
  }
}

/** Damage that SQLite does not notice: a wrong checksum, or a row that is missing. */
export class DamageError extends Error {
  constructor(what: string) {
    super(`The store is damaged: ${what}.`);
  }
}

// expo-sqlite passes on SQLite's messages, but no codes.
const CORRUPT =
  /image is malformed|malformed database schema|not a database|unsupported file format/i;
/** What a flipped bit in a value or in the file's header leads to. */
const GARBLED = /malformed JSON|too big|out of memory|readonly database/i;
const FULL = /disk is full|no space left|quota/i;
const PASSING = /locked|busy|unable to open|readonly database/i;

/** A verdict on the file, which no statement of ours can cause. */
function isCorruption(error: unknown): boolean {
  return error instanceof DamageError || CORRUPT.test(String(error));
}

export function isDamage(error: unknown): boolean {
  if (error instanceof MigrationError) return false;
  return isCorruption(error) || GARBLED.test(String(error));
}

export function isIoError(error: unknown): boolean {
  return String(error).includes("I/O error");
}

export function isDiskFull(error: unknown): boolean {
  return FULL.test(String(error));
}

/** Whether a statement failed for its surroundings, and not for what it says. */
export function isEnvironmental(error: unknown): boolean {
  return (
    isCorruption(error) ||
    isIoError(error) ||
    isDiskFull(error) ||
    PASSING.test(String(error))
  );
}
