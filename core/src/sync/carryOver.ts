import { readRideFile, type Store } from "../store";

const CARRIED_KINDS = [
  "bike",
  "component",
  "maintenance",
  "route",
  "sensor",
] as const;

/** The rides of an earlier account whose tracks are on this phone, and that `to` has never had. */
export async function ridesToCarryOver(
  from: Store,
  to: Store,
): Promise<string[]> {
  const held = await from.database.read((sql) =>
    sql.all<{ id: string }>(
      "SELECT ride_id AS id FROM ride_files WHERE type = 'track'",
    ),
  );
  const known = await to.database.read((sql) =>
    sql.all<{ id: string }>("SELECT id FROM records WHERE kind = 'ride'"),
  );
  const knownIds = new Set(known.map(({ id }) => id));
  return held.map(({ id }) => id).filter((id) => !knownIds.has(id));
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
    const ride = await from.get("ride", id);
    const track = await from.database.read((sql) =>
      readRideFile(sql, id, "track"),
    );
    const original = await from.database.read((sql) =>
      readRideFile(sql, id, "original"),
    );
    if (!ride || !track) continue;
    await to.write((writer) =>
      writer.createRide(
        id,
        { ...ride, isPublic: false },
        track,
        original ?? undefined,
      ),
    );
  }
}
