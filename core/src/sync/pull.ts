import { inflateSync } from "fflate";
import { badReply } from "../api";
import {
  digestOf,
  headsReplySchema,
  KINDS,
  KIND_NAMES,
  pullReplySchema,
  type KindName,
  type PullReply,
  type SyncRecord,
} from "../contract";
import { readRows, setTracksGone, type Sql } from "../store";
import { adopt, isReadable, keepUnreadable } from "./adopt";
import { changeBookmark, noteHistory, readBookmark } from "./bookmark";
import { downloadInParts } from "./parts";
import type { PassContext } from "./passContext";
import { afterPull } from "./reconcile";
import { unpackJson } from "./upload";

/** A page shrinks at least so much when it is compressed. */
const COMPRESSION = 3;

async function recordsOf(
  { store, link }: PassContext,
  kind: KindName,
  { records, large }: PullReply,
): Promise<SyncRecord[]> {
  if (!large) return records;
  const packed = await downloadInParts(store, link, large.id, {
    path: "/sync/record",
    query: { kind, id: large.id },
  });
  if (digestOf(packed) !== large.digest) throw badReply();
  return [unpackJson(packed, (bytes) => inflateSync(bytes)) as SyncRecord];
}

async function storePage(
  sql: Sql,
  kind: KindName,
  records: SyncRecord[],
  phoneId: string,
): Promise<void> {
  const readable = new Set(
    records.filter((record) => isReadable(kind, record)),
  );
  const ids = [...readable].map(({ id }) => id);
  const before = await readRows(sql, kind, ids);
  const rows = [...readable].map((remote) =>
    afterPull(kind, before.get(remote.id), remote),
  );
  await adopt(sql, kind, rows, before, phoneId);
  await keepUnreadable(
    sql,
    kind,
    records.filter((record) => !readable.has(record)),
  );
  // A ride is listed again when its track reaches the server.
  if (kind === "ride") await setTracksGone(sql, ids, false);
}

async function pullKind(context: PassContext, kind: KindName): Promise<void> {
  const { store, link, phoneId } = context;
  for (;;) {
    const { checkpoint, cursors, toCompare } = await store.query(readBookmark);
    if (toCompare) return;
    const cursor = cursors[kind] ?? 0;
    const page = await link.carry(() =>
      link.json(
        {
          method: "GET",
          path: KINDS[kind].path,
          query: { checkpoint, cursor, maxBytes: link.maxBytes * COMPRESSION },
        },
        pullReplySchema,
      ),
    );
    const records = page.rewound ? [] : await recordsOf(context, kind, page);
    const stored = await store.writeFromServer([kind, "track"], async (sql) => {
      await noteHistory(sql, page);
      // A repair meanwhile has lost earlier pages, so they must be read again first.
      if (
        page.rewound ||
        ((await readBookmark(sql)).cursors[kind] ?? 0) < cursor
      )
        return false;
      await storePage(sql, kind, records, phoneId);
      await changeBookmark(
        sql,
        (bookmark) => (bookmark.cursors[kind] = page.cursor),
      );
      return true;
    });
    if (stored && (!page.more || page.cursor <= cursor)) return;
  }
}

/** Fills the store with what changed on the server. With nothing new, that is one request. */
export async function pull(context: PassContext): Promise<void> {
  const { store, link, jobs } = context;
  const { checkpoint, cursors } = await store.query(readBookmark);
  const heads = await link.carry(() =>
    link.json(
      { method: "GET", path: "/sync", query: { checkpoint } },
      headsReplySchema,
    ),
  );
  if (heads.rewound)
    return store.database.transaction((sql) => noteHistory(sql, heads));
  let complete = true;
  for (const kind of KIND_NAMES.filter(
    (kind) => (heads.cursors[kind] ?? 0) > (cursors[kind] ?? 0),
  ))
    complete =
      (await jobs.run(`pull ${kind}`, () => pullKind(context, kind))) &&
      complete;
  if (complete && !(await store.query(hasPulled)))
    await store.writeFromServer(["ride"], (sql) =>
      changeBookmark(sql, (bookmark) => (bookmark.hasPulled = true)),
    );
}

export async function hasPulled(sql: Sql): Promise<boolean> {
  return (await readBookmark(sql)).hasPulled ?? false;
}
