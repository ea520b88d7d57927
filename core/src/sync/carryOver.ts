import { readRideFile, type Store } from "../store";

const CARRIED_KINDS = [
  "bike",
  "component",
  "maintenance",
  "route",
  "sensor",
] as const;

async function idsIn(store: Store, source: string): Promise<Set<string>> {
  const rows = await store.query((sql) => sql.all<{ id: string }>(source));
  return new Set(rows.map(({ id }) => id));
}

/** The rides of an earlier account that `to` has never had, or has without the track that `from` holds. */
export async function ridesToCarryOver(
  from: Store,
  to: Store,
): Promise<string[]> {
  const known = await idsIn(to, "SELECT id FROM records WHERE kind = 'ride'");
  const lacksTrack = await idsIn(
    to,
    "SELECT ride_id AS id FROM absent_tracks WHERE gone",
  );
  const withoutTrack = await idsIn(
    from,
    "SELECT ride_id AS id FROM absent_tracks",
  );
  return [...(await idsIn(from, "SELECT id FROM ride_index"))].filter(
    (id) => !known.has(id) || (lacksTrack.has(id) && !withoutTrack.has(id)),
  );
}

/** Copies those rides, privately, with the garage and routes that they refer to. Safe to repeat. */
export async function carryOver(from: Store, to: Store): Promise<void> {
  for (const kind of CARRIED_KINDS) {
    const records = await from.list(kind);
    await to.write(async (writer) => {
      for (const record of records)
        await writer.create(kind, record.id, record);
    });
  }
  for (const id of await ridesToCarryOver(from, to)) {
    const found = await from.get("ride", id);
    if (!found) continue;
    const ride = { ...found, isPublic: false };
    const track = await from.query(readRideFile, id, "track");
    const original = await from.query(readRideFile, id, "original");
    await to.write(async (writer) => {
      await writer.create("ride", id, ride);
      if (track) await writer.addRideFiles(id, track, original ?? undefined);
    });
  }
}
