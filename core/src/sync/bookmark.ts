import type { History, KindName } from "../contract";
import { readSetting, writeSetting, type Sql } from "../store";

/** How far this phone has read the server's history. */
export interface Bookmark {
  checkpoint?: string;
  cursors: Partial<Record<KindName, number>>;
}

export async function readBookmark(sql: Sql): Promise<Bookmark> {
  return (await readSetting<Bookmark>(sql, "syncBookmark")) ?? { cursors: {} };
}

/** Notes a reply. If the server has lost writes, everything is owed and unread again. */
export async function advanceBookmark(
  sql: Sql,
  history: History,
  cursors: Bookmark["cursors"] = {},
): Promise<void> {
  if (history.rewound)
    await sql.run(
      "UPDATE records SET sync_state = 'pending' WHERE sync_state = 'synced'",
    );
  await writeSetting(sql, "syncBookmark", {
    checkpoint: history.checkpoint ?? undefined,
    cursors: history.rewound
      ? {}
      : { ...(await readBookmark(sql)).cursors, ...cursors },
  } satisfies Bookmark);
}

/** The next pull reads everything again. */
export async function forgetCursors(sql: Sql): Promise<void> {
  await writeSetting(sql, "syncBookmark", {
    ...(await readBookmark(sql)),
    cursors: {},
  });
}
