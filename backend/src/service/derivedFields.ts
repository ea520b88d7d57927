import type { KindName, SyncRecord } from "@ride-tracker/core/contract";
import type { Context } from "../context";

type Derive = (
  context: Context,
  userId: string,
  records: SyncRecord[],
) => Promise<SyncRecord[]>;

/** Adds figures to listed records that are computed from other records and never stored. */
export const DERIVED_FIELDS: Partial<Record<KindName, Derive>> = {};
