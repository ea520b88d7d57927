import type { RideFileErrorCode } from "../files";

export type SkipReason = RideFileErrorCode | "duplicate" | "otherSport";

/** What became of one file. */
export type Outcome = { file: string } & (
  | {
      result: "imported";
      id: string;
      warnings: ("cutOff" | "inFuture" | "noTrack")[];
    }
  | { result: "skipped"; reason: SkipReason }
);
