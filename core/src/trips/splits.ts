import type { Split } from "../contract";
import { kmhOver } from "../ride";
import { SECOND_MS } from "../time";
import { SPLIT_M } from "../ride/totals";

export interface RankedSplit extends Split {
  isPartial: boolean;
  kmh: number | null;
  isFastest: boolean;
}

/** Only whole kilometers that were ridden throughout compete for fastest, and only if there are several. */
export function rankSplits(splits: readonly Split[]): RankedSplit[] {
  const whole = splits.filter(
    ({ distanceM, pushedM }) => distanceM >= SPLIT_M && !pushedM,
  );
  const fastest =
    whole.length > 1
      ? whole.reduce((best, split) => (split.sec < best.sec ? split : best))
      : null;
  return splits
    .filter(({ distanceM }) => distanceM > 0)
    .map((split) => ({
      ...split,
      isPartial: split.distanceM < SPLIT_M,
      kmh: split.sec
        ? kmhOver(split.distanceM - (split.pushedM ?? 0), split.sec * SECOND_MS)
        : null,
      isFastest: split === fastest,
    }));
}
