import type { Store } from "../store";

// A poster waits among its ride's files until the server has it, so it
// outlives a restart and goes when the ride or the account does.

export function keepPoster(
  store: Store,
  rideId: string,
  jpeg: Uint8Array,
): Promise<void> {
  return store.database.transaction((sql) =>
    sql.run(
      "INSERT OR REPLACE INTO ride_files SELECT id, 'poster', ?, NULL FROM ride_index WHERE id = ?",
      [jpeg, rideId],
    ),
  );
}

export async function readKeptPoster(
  store: Store,
  rideId: string,
): Promise<Uint8Array | null> {
  const [row] = await store.database.read((sql) =>
    sql.all<{ bytes: Uint8Array }>(
      "SELECT bytes FROM ride_files WHERE ride_id = ? AND type = 'poster'",
      [rideId],
    ),
  );
  return row?.bytes ?? null;
}

/** Leaves a newer poster alone, which may have been kept during this one's upload. */
export function releasePoster(
  store: Store,
  rideId: string,
  jpeg: Uint8Array,
): Promise<void> {
  return store.database.transaction((sql) =>
    sql.run(
      "DELETE FROM ride_files WHERE ride_id = ? AND type = 'poster' AND bytes = ?",
      [rideId, jpeg],
    ),
  );
}
