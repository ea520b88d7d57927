import {
  forgetReplacedNotes,
  getRecord,
  keepReplacedNote,
  type Store,
} from "../store";

/** What the rider has typed, and the note that it was typed over. */
export interface NoteDraft {
  text: string;
  over: string;
}

/** If another phone's note has arrived meanwhile, that stays, and the draft is kept for the rider to choose. */
export function saveNote(
  store: Store,
  rideId: string,
  { text, over }: NoteDraft,
): Promise<void> {
  return store.write(async (writer) => {
    const ride = await getRecord(writer.sql, "ride", rideId);
    if (!ride || text === over || text === ride.notes) return;
    if (ride.notes === over)
      await writer.update("ride", rideId, { notes: text });
    else if (text) await keepReplacedNote(writer.sql, { rideId, text });
    writer.changedKinds.add("ride");
  });
}

/** Ends a conflict between two notes. With `notes`, that becomes the ride's note. */
export function settleNote(
  store: Store,
  rideId: string,
  notes?: string,
): Promise<void> {
  return store.write(async (writer) => {
    if (notes !== undefined) await writer.update("ride", rideId, { notes });
    await forgetReplacedNotes(writer.sql, [rideId]);
    writer.changedKinds.add("ride");
  });
}
