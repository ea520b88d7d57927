import {
  isDiskFull,
  MigrationError,
  NewerStoreError,
} from "@ride-tracker/core/store";
import { InsecureAddressError, OtherTabError } from "../device/browserErrors";

/** Why a store will not open. Damage is not among them, as the store repairs that itself. */
export type OpeningFault =
  | "otherTab"
  | "needsHttps"
  | "newerApp"
  | "migrationFailed"
  | "diskFull"
  | "unavailable";

export function openingFaultOf(error: unknown): OpeningFault {
  if (error instanceof OtherTabError) return "otherTab";
  if (error instanceof InsecureAddressError) return "needsHttps";
  if (error instanceof NewerStoreError) return "newerApp";
  if (error instanceof MigrationError) return "migrationFailed";
  return isDiskFull(error) ? "diskFull" : "unavailable";
}
