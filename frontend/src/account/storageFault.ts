import {
  isDiskFull,
  MigrationError,
  NewerStoreError,
} from "@ride-tracker/core/store";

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

/** Why a store will not open. Damage is not among them, as the store repairs that itself. */
export type StorageFault =
  | "otherTab"
  | "needsHttps"
  | "newerApp"
  | "migrationFailed"
  | "diskFull"
  | "unavailable";

export function storageFaultOf(error: unknown): StorageFault {
  if (error instanceof OtherTabError) return "otherTab";
  if (error instanceof InsecureAddressError) return "needsHttps";
  if (error instanceof NewerStoreError) return "newerApp";
  if (error instanceof MigrationError) return "migrationFailed";
  return isDiskFull(error) ? "diskFull" : "unavailable";
}
