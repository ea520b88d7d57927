import {
  markJournalRepaired,
  nothingUnwritten,
  readUnfinishedId,
  writeProgress,
  type Batch,
} from "../recorder/journal";
import { stateForPoints } from "../recorder/upgrade";
import { MINUTE_MS } from "../time";
import { readRow, type Environment, type Sql } from "../store";
import { encodeTrack } from "../track";
import { rebuildRide } from "./rebuildRide";
import type { Salvage } from "./salvage";
import type { SpareNotes } from "./spare";

/** A fix can be dated this much before Start, where the clocks differ. */
const START_SLACK_MS = 5 * MINUTE_MS;

/** How much of an unfinished ride came through. */
export type JournalOutcome = "whole" | "mayEndEarly" | "partial" | "lost";

const timeOf = ({ points }: Batch): number => points[0].t;

/** Each once, since a freed page may hold another copy. */
function inOrder(batches: Batch[]): Batch[] {
  const byTime = new Map(batches.map((batch) => [timeOf(batch), batch]));
  return [...byTime.values()].sort((a, b) => timeOf(a) - timeOf(b));
}

/** Moves the unfinished ride, if there is one. `notes` are those of this damaged file's spare. */
export async function mergeJournal(
  sql: Sql,
  salvage: Salvage | null,
  notes: SpareNotes | undefined,
  environment: Environment,
): Promise<JournalOutcome | null> {
  const found = (await salvage?.journal()) ?? {
    state: null,
    batches: [],
    waiting: [],
  };
  const isOpen = async (ride: { id: string }): Promise<boolean> =>
    !notes?.ended.includes(ride.id) && !(await readRow(sql, "ride", ride.id));
  const noted =
    notes?.unfinished && (await isOpen(notes.unfinished))
      ? notes.unfinished
      : null;
  // Without its log, a store shows a ride that has long been saved or discarded.
  if (found.state && !(await isOpen(found.state))) return noted && "lost";
  const known = found.state ?? noted;
  if (!known && !salvage?.onlyCurrentRows) return null;

  const firstT = salvage?.onlyCurrentRows
    ? 0
    : (known?.startedAt ?? 0) - START_SLACK_MS;
  const batches = inOrder(
    found.batches.filter((batch) => timeOf(batch) >= firstT),
  );
  if (!found.state && batches.length === 0) return noted && "lost";
  const points = batches.flatMap((batch) => batch.points);
  const id = known?.id ?? environment.newId();
  const state =
    found.state ?? stateForPoints(id, points, batches.at(-1)!.seq + 1);
  if (await readUnfinishedId(sql)) {
    // A store holds one unfinished ride, and the rider has begun another since.
    if (points.length > 0)
      await rebuildRide(sql, id, encodeTrack(points), environment.now());
  } else {
    const batchCount = Math.max(state.batchCount, batches.length);
    await writeProgress(
      sql,
      { ...state, batchCount },
      {
        ...nothingUnwritten(),
        // No checksum covers a batch's number, and a wrong one would take another batch's place.
        batches: batches.map((batch, seq) => ({ ...batch, seq })),
        waiting: found.waiting,
      },
    );
    await markJournalRepaired(sql);
  }
  if (batches.length < state.batchCount) return "partial";
  // Only the latest state tells where the ride ended, and a store that lost its log has an older one.
  const knowsEnd = found.state && salvage?.reachesRowid(notes?.rowid ?? 0);
  return knowsEnd ? "whole" : "mayEndEarly";
}
