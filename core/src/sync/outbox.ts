import type { KindName } from "../contract";
import type { Store } from "../store";

export interface OwedRecord {
  kind: KindName;
  id: string;
  /** A ride that no server has confirmed, so its track goes with it. */
  isNewRide: boolean;
}

/** Refused without the API's error shape, as a Wi-Fi login page or a proxy does. That can pass. */
const TURNED_AWAY = `refusal ->> 'code' IN ('http_403', 'http_404', 'http_405', 'http_407')`;

/** Smallest upload first, so that one too big for the connection holds up no other. */
export async function listOwed(
  store: Store,
  includeFailed: boolean,
): Promise<OwedRecord[]> {
  const rows = await store.database.read((sql) =>
    sql.all<{
      kind: KindName;
      id: string;
      unconfirmed: number;
      bytes: number | null;
    }>(
      `SELECT kind, id, json_extract(body, '$.stamps') = '{}' AS unconfirmed,
         (SELECT sum(length(bytes)) FROM ride_files WHERE kind = 'ride' AND ride_id = id) AS bytes
       FROM records WHERE sync_state <> 'synced' AND (sync_state = 'pending' OR ? OR ${TURNED_AWAY})
       ORDER BY bytes`,
      [Number(includeFailed)],
    ),
  );
  return rows.map(({ kind, id, unconfirmed, bytes }) => ({
    kind,
    id,
    isNewRide: Boolean(unconfirmed && bytes),
  }));
}

export interface OwedCounts {
  pendingRides: number;
  /** Deleted rides and every other kind of record. */
  pendingChanges: number;
  failedRides: number;
  failedChanges: number;
}

export async function countOwed(store: Store): Promise<OwedCounts> {
  const [counts] = await store.database.read((sql) =>
    sql.all<OwedCounts>(
      `SELECT count(*) FILTER (WHERE pending AND ride) AS pendingRides,
         count(*) FILTER (WHERE pending AND NOT ride) AS pendingChanges,
         count(*) FILTER (WHERE NOT pending AND ride) AS failedRides,
         count(*) FILTER (WHERE NOT pending AND NOT ride) AS failedChanges
       FROM (SELECT sync_state = 'pending' AS pending, kind = 'ride' AND NOT deleted AS ride
             FROM records WHERE sync_state <> 'synced')`,
    ),
  );
  return counts;
}
