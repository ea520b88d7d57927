// SQLite answers `listRoutes` from these expressions, without opening a route's body.
export const routeList = `
CREATE INDEX route_list ON records (
  kind, body ->> 'updatedAt' DESC, id, sync_state,
  body ->> 'name', body ->> 'mode', body ->> 'profile',
  body ->> 'distanceM', body ->> 'ascentM'
) WHERE kind = 'route' AND NOT deleted;
`;
