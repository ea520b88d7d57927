import type { ApiClient } from "../api";
import {
  KINDS,
  KIND_NAMES,
  PULL_REPLY_SCHEMAS,
  headsReplySchema,
  type History,
  type KindName,
} from "../contract";
import { readRows, writeRows, type Store } from "../store";
import { advanceBookmark, readBookmark } from "./bookmark";
import { afterPull } from "./reconcile";

/** A full page of long rides or routes, compressed. */
const PAGE_BYTES = 500_000;

async function noteHistory(store: Store, history: History): Promise<void> {
  await store.database.transaction((sql) => advanceBookmark(sql, history));
  if (history.rewound) store.announce({ kinds: KIND_NAMES, origin: "sync" });
}

async function pullKind(
  store: Store,
  api: ApiClient,
  kind: KindName,
): Promise<{ rewound: boolean }> {
  for (;;) {
    const { checkpoint, cursors } = await store.database.read(readBookmark);
    const cursor = cursors[kind] ?? 0;
    const page = await api.json(
      {
        method: "GET",
        path: KINDS[kind].path,
        query: { checkpoint, cursor },
        expectedBytes: PAGE_BYTES,
      },
      PULL_REPLY_SCHEMAS[kind],
    );
    if (page.rewound) {
      await noteHistory(store, page);
      return page;
    }
    const stored = await store.writeFromServer([kind], async (sql) => {
      // A repair meanwhile has lost earlier pages, so they must be read again first.
      if (((await readBookmark(sql)).cursors[kind] ?? 0) < cursor) return false;
      const local = await readRows(
        sql,
        kind,
        page.records.map(({ id }) => id),
      );
      await writeRows(
        sql,
        kind,
        page.records.map((remote) =>
          afterPull(kind, local.get(remote.id), remote),
        ),
      );
      await advanceBookmark(sql, page, { [kind]: page.cursor });
      return true;
    });
    if (stored && (!page.more || page.cursor <= cursor)) return page;
  }
}

/** Fills the store with what changed on the server. With nothing new, that is one request. */
export async function pull(
  store: Store,
  api: ApiClient,
): Promise<{ rewound: boolean }> {
  const { checkpoint, cursors } = await store.database.read(readBookmark);
  const heads = await api.json(
    { method: "GET", path: "/sync", query: { checkpoint } },
    headsReplySchema,
  );
  if (heads.rewound) {
    await noteHistory(store, heads);
    return heads;
  }
  for (const kind of KIND_NAMES) {
    if ((heads.cursors[kind] ?? 0) <= (cursors[kind] ?? 0)) continue;
    if ((await pullKind(store, api, kind)).rewound) return { rewound: true };
  }
  return { rewound: false };
}
