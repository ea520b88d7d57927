import { REPAIR_REPORT, type RepairReport } from "@ride-tracker/core/repair";
import type { Store } from "@ride-tracker/core/store";

const UNFINISHED_RIDE = {
  whole: "The unfinished ride is whole.",
  mayEndEarly: "The end of the unfinished ride may be missing.",
  partial: "A part of the unfinished ride is missing.",
  lost: "The unfinished ride could not be recovered.",
};

/** Says once, on stderr, what a repair did. */
export async function tellOfRepair(store: Store): Promise<void> {
  const report = await store.setting<RepairReport>(REPAIR_REPORT);
  if (!report) return;
  const { recoveredRides, lostTracks, unfinishedRide, mayLackUnsent } = report;
  const sentences = [
    "The store was damaged, and has been repaired.",
    `Unsent rides recovered: ${recoveredRides}.`,
    lostTracks > 0 && `Unsent rides that lost their track: ${lostTracks}.`,
    unfinishedRide && UNFINISHED_RIDE[unfinishedRide],
    mayLackUnsent && "Other unsent changes may be missing.",
    "A sync brings back what the server has.",
  ];
  console.error(sentences.filter(Boolean).join(" "));
  await store.setSetting(REPAIR_REPORT, undefined);
}
