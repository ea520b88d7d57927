import type { Route } from "../contract";
import type { Sql, SyncState } from "../store";

export type RouteSummary = Pick<
  Route,
  "name" | "mode" | "profile" | "distanceM" | "ascentM"
> & {
  id: string;
  syncState: SyncState;
  /** Only a route from the planner has any. */
  surfaceCount: number;
};

/** Newest first. The index `route_list` holds each of these fields, so no geometry is read. */
export function listRoutes(sql: Sql): Promise<RouteSummary[]> {
  return sql.all<RouteSummary>(
    `SELECT id, sync_state AS syncState, body ->> 'name' AS name,
       body ->> 'mode' AS mode, body ->> 'profile' AS profile,
       body ->> 'distanceM' AS distanceM, body ->> 'ascentM' AS ascentM,
       json_array_length(body, '$.surfaces') AS surfaceCount
     FROM records WHERE kind = 'route' AND NOT deleted
     ORDER BY body ->> 'updatedAt' DESC, id`,
  );
}
