import { versionOfField, withFieldVersion } from "@ride-tracker/core/contract";
import type { ServerStorage } from "./world";

export const LATER_FIELD = "color";

/** Gives a bike a field that this release does not know, and unless it is to stay `readable`, a type too. */
export function writeAsLaterRelease(
  { repository, userId }: ServerStorage,
  bikeId: string,
  { readable, now, token }: { readable: boolean; now: number; token: string },
): Promise<boolean> {
  return repository.transaction(userId, async (transaction) => {
    const [held] = await transaction.find("bike", [bikeId]);
    if (!held || held.record.deleted) return false;
    let { record } = held;
    for (const [field, value] of Object.entries({
      [LATER_FIELD]: "red",
      ...(!readable && { type: "cargo" }),
    })) {
      const changedAt = Math.max(
        now,
        versionOfField(record, field).changedAt + 1,
      );
      record = withFieldVersion(record, field, { value, changedAt });
    }
    const seq = ((await transaction.log(null)).latest?.seq ?? 0) + 1;
    await transaction.write({
      kind: "bike",
      rows: [{ ...held, record, seq, isNew: false }],
      files: [],
      commit: { seq, token },
    });
    return true;
  });
}
