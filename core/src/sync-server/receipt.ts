import type { Receipt, SyncRecord, TrackSummary } from "../contract";
import type { HeldRecord } from "./repository";

const LONG_TEXT = 200;

export const trackNamedBy = ({
  pointCount,
  trackChecksum,
}: SyncRecord): TrackSummary => ({ pointCount, trackChecksum }) as TrackSummary;

export function receiptFor(
  sent: SyncRecord,
  { record, files }: HeldRecord,
): Receipt {
  return {
    id: sent.id,
    version: sent.updatedAt,
    record,
    track: files.includes("track") ? trackNamedBy(record) : null,
    hasOriginal: files.includes("original"),
  };
}

/** Leaves out the long fields that the phone has, so that a link which carried the parts can carry the reply. */
export function shortened(receipt: Receipt, sent: SyncRecord): Receipt {
  const record = { ...receipt.record };
  const asSent = Object.keys(record).filter((field) => {
    const value = sent[field];
    // A record's lists never change.
    return (
      Array.isArray(value) ||
      (typeof value === "string" &&
        value.length > LONG_TEXT &&
        value === record[field])
    );
  });
  for (const field of asSent) delete record[field];
  return { ...receipt, record, asSent };
}
