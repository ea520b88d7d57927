import type { KindName, SyncRecord } from "@ride-tracker/core/contract";
import { deriveFigures, type GarageFigures } from "@ride-tracker/core/garage";
import type { Context } from "../context";
import { meterReader, readGarageRecords } from "../repository/garage";

type Derive = (
  context: Context,
  userId: string,
  records: SyncRecord[],
) => Promise<SyncRecord[]>;

function withGarageFigures(group: keyof GarageFigures): Derive {
  return async ({ db }, userId, records) => {
    if (records.length === 0) return records;
    const figures = await deriveFigures(
      await readGarageRecords(db, userId),
      meterReader(db, userId),
    );
    return records.map((record) => ({
      ...record,
      ...figures[group].get(record.id),
    }));
  };
}

/** Adds figures to listed records that are computed from other records and never stored. */
export const DERIVED_FIELDS: Partial<Record<KindName, Derive>> = {
  bike: withGarageFigures("bikes"),
  component: withGarageFigures("components"),
  maintenance: withGarageFigures("events"),
};
