import { KIND_NAMES, type History, type KindName } from "../contract";
import { readSetting, writeSetting, type Sql } from "../store";

/** How far this phone has read the server's history. */
export interface Bookmark {
  checkpoint?: string;
  cursors: Partial<Record<KindName, number>>;
  /** A pull has once run to its end, so an empty store means an empty account. */
  hasPulled?: boolean;
  /** After the server has lost writes: the kinds still to compare, and the last id compared of the first. */
  toCompare?: { kinds: KindName[]; after: string };
}

export async function readBookmark(sql: Sql): Promise<Bookmark> {
  return (await readSetting<Bookmark>(sql, "syncBookmark")) ?? { cursors: {} };
}

export async function changeBookmark(
  sql: Sql,
  change: (bookmark: Bookmark) => void,
): Promise<void> {
  const bookmark = await readBookmark(sql);
  change(bookmark);
  await writeSetting(sql, "syncBookmark", bookmark);
}

/** Notes a reply. If the server has lost writes, every record must be compared. */
export function noteHistory(
  sql: Sql,
  { checkpoint, rewound }: History,
): Promise<void> {
  return changeBookmark(sql, (bookmark) => {
    bookmark.checkpoint = checkpoint ?? undefined;
    if (!rewound) return;
    bookmark.cursors = {};
    bookmark.toCompare = { kinds: KIND_NAMES, after: "" };
  });
}

/** The next pull reads everything again. */
export function forgetCursors(sql: Sql): Promise<void> {
  return changeBookmark(sql, (bookmark) => (bookmark.cursors = {}));
}
