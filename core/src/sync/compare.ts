import {
  fingerprintOf,
  INDEX_PAGE_SIZE,
  indexReplySchema,
  type IndexReply,
  type KindName,
} from "../contract";
import { selectRows, writeRows, type RecordRow, type Sql } from "../store";
import { changeBookmark, noteHistory, readBookmark } from "./bookmark";
import type { PassContext } from "./passContext";
import { noteFilesOnServer } from "./receipts";

/** What an entry takes on the wire, compressed. */
const ENTRY_BYTES = 40;
const ROWS_AT_ONCE = 200;

/** Marks as pending the records, of those with ids in the page's range, that the server lacks or has otherwise. */
async function markDiffering(
  sql: Sql,
  kind: KindName,
  after: string,
  page: IndexReply,
): Promise<Set<string>> {
  const entries = new Map(page.entries.map((entry) => [entry.id, entry]));
  const upTo = page.more ? page.entries[page.entries.length - 1].id : "~";
  const held = new Set<string>();
  for (let from = after; ;) {
    const rows = await selectRows(
      sql,
      `WHERE kind = ? AND id > ? AND id <= ? ORDER BY id LIMIT ${ROWS_AT_ONCE}`,
      [kind, from, upTo],
    );
    const changed: RecordRow[] = [];
    for (const row of rows) {
      const { id, deleted } = row.record;
      const entry = entries.get(id);
      const unsent =
        kind === "ride" && !deleted
          ? await noteFilesOnServer(sql, id, entry?.files ?? [])
          : [];
      const differs =
        entry?.fingerprint !== fingerprintOf(row.record) ||
        unsent.includes("track");
      if (differs && row.syncState === "synced")
        changed.push({ ...row, syncState: "pending" });
      else if (unsent.length > 0) changed.push(row);
      held.add(id);
    }
    await writeRows(sql, kind, changed);
    if (rows.length < ROWS_AT_ONCE) return held;
    from = rows[rows.length - 1].record.id;
  }
}

async function notePage(
  sql: Sql,
  kind: KindName,
  after: string,
  page: IndexReply,
): Promise<void> {
  const held = await markDiffering(sql, kind, after, page);
  const beforeLacking = page.entries
    .filter(({ id }) => !held.has(id))
    .map(({ seq }) => seq - 1);
  await changeBookmark(sql, (bookmark) => {
    // The pull then needs only what this phone lacks, and what has changed since.
    bookmark.cursors[kind] = Math.min(
      after ? (bookmark.cursors[kind] ?? 0) : page.head,
      ...beforeLacking,
    );
    const kinds = (bookmark.toCompare?.kinds ?? []).filter(
      (each) => page.more || each !== kind,
    );
    const last = page.more ? page.entries[page.entries.length - 1].id : "";
    bookmark.toCompare = kinds.length > 0 ? { kinds, after: last } : undefined;
  });
}

/** After the server has lost writes, finds what it lacks by comparing fingerprints. */
export async function compare({ store, link }: PassContext): Promise<void> {
  for (;;) {
    const { checkpoint, toCompare } = await store.query(readBookmark);
    if (!toCompare) return;
    const {
      kinds: [kind],
      after,
    } = toCompare;
    const page = await link.carry(() => {
      const limit = Math.min(
        Math.ceil(link.maxBytes / ENTRY_BYTES),
        INDEX_PAGE_SIZE,
      );
      return link.json(
        {
          method: "GET",
          path: "/sync/index",
          query: { checkpoint, kind, after, limit },
        },
        indexReplySchema,
      );
    });
    await store.writeFromServer([kind, "track"], async (sql) => {
      await noteHistory(sql, page);
      if (!page.rewound) await notePage(sql, kind, after, page);
    });
    if (page.rewound) return;
  }
}
