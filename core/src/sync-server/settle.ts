import { toInstant, type Change, type SyncRecord } from "../contract";

/** What the server remembers about a record so that it can judge the next change. */
export interface Ledger {
  /** Each phone's latest edit that was judged; one sent again is skipped. */
  judged: Record<string, number>;
  /** The phone that wrote each field, and so has seen it even if the reply was lost. */
  authors: Record<string, string | undefined>;
  /** The stamp of the private state that the rider saw when going public. */
  publishedOver?: number;
}

export interface Settled {
  record: SyncRecord;
  ledger: Ledger;
}

export interface Sender {
  phoneId: string;
  /** How far the phone's clock runs ahead of the server's. */
  aheadMs: number;
  now: number;
}

const PRIVACY_FIELD = "isPublic";
/** How far the clocks of two backends may differ. */
const CLOCK_TOLERANCE_MS = 60_000;

interface Contest {
  field: string;
  /** The value that was sent. */
  value: unknown;
  /** The stamp that the phone last saw on this field. */
  seen: number;
  held: Settled;
}

interface Win {
  stamp: number;
  author?: string;
}

const onServerClock = (time: number, { aheadMs, now }: Sender): number =>
  Math.max(0, Math.min(time - aheadMs, now));

/** An edit wins over what its phone had seen, and otherwise by being newer. */
function judgeEdit(
  { field, value, seen, held }: Contest,
  editedAt: number,
  sender: Sender,
): Win | null {
  const { phoneId, now } = sender;
  if (editedAt <= (held.ledger.judged[phoneId] ?? 0)) return null;
  const current = held.record.stamps[field];
  const sawCurrent = seen >= current || held.ledger.authors[field] === phoneId;
  const time = onServerClock(editedAt, sender);
  const stamp = Math.max(time, current + 1, Math.min(seen + 1, now));
  if (field !== PRIVACY_FIELD)
    return sawCurrent || time > current ? { stamp, author: phoneId } : null;
  if (value) return sawCurrent ? { stamp, author: phoneId } : null;
  return {
    stamp: Math.max(stamp, now),
    author: sawCurrent ? phoneId : undefined,
  };
}

/** A field that was not edited is newer than the server's only after a restore. */
function judgeCopy(
  { field, value, seen, held }: Contest,
  now: number,
): Win | null {
  if (seen > now + CLOCK_TOLERANCE_MS) return null;
  const current = held.record.stamps[field];
  const unpublishes =
    field === PRIVACY_FIELD &&
    !value &&
    held.record[field] &&
    seen > (held.ledger.publishedOver ?? 0);
  return seen > current || unpublishes
    ? { stamp: Math.max(seen, current + 1) }
    : null;
}

function admit(
  editable: readonly string[],
  { record, edits }: Change,
  sender: Sender,
): Settled {
  const admitted: Settled = {
    record: { ...record, stamps: {} },
    ledger: { judged: {}, authors: {} },
  };
  for (const field of editable) {
    const seen = Math.min(record.stamps[field] ?? 0, sender.now);
    const edited = edits[field] !== undefined;
    admitted.record.stamps[field] = edited
      ? Math.max(onServerClock(edits[field], sender), seen + 1)
      : seen;
    if (edited) admitted.ledger.authors[field] = sender.phoneId;
    if (field === PRIVACY_FIELD) admitted.ledger.publishedOver = seen;
  }
  return admitted;
}

function merge(
  editable: readonly string[],
  held: Settled,
  { record: sent, edits }: Change,
  sender: Sender,
): Settled {
  const record = {
    ...held.record,
    stamps: { ...held.record.stamps },
  } as SyncRecord;
  const ledger = { ...held.ledger, authors: { ...held.ledger.authors } };
  for (const field of editable) {
    const contest = {
      field,
      value: sent[field],
      seen: sent.stamps[field] ?? 0,
      held,
    };
    const win =
      edits[field] === undefined
        ? judgeCopy(contest, sender.now)
        : judgeEdit(contest, edits[field], sender);
    if (!win) continue;
    if (field === PRIVACY_FIELD) {
      ledger.publishedOver = Math.max(contest.seen, record.stamps[field]);
    }
    record[field] = contest.value;
    record.stamps[field] = win.stamp;
    ledger.authors[field] = win.author;
  }
  return { record, ledger };
}

/** Decides what the server holds after a phone's change. Repeating a change alters nothing. */
export function settle(
  editable: readonly string[],
  held: Settled | undefined,
  change: Change,
  sender: Sender,
): Settled {
  if (held?.record.deleted) return held;
  const sentAt = toInstant(
    onServerClock(Date.parse(change.record.updatedAt), sender),
  );
  if (change.record.deleted) {
    return {
      record: {
        id: change.record.id,
        deleted: true,
        stamps: {},
        updatedAt: sentAt,
      },
      ledger: { judged: {}, authors: {} },
    };
  }
  const { record, ledger } = held
    ? merge(editable, held, change, sender)
    : admit(editable, change, sender);
  record.updatedAt =
    editable.length > 0
      ? toInstant(Math.max(...Object.values(record.stamps)))
      : (held?.record.updatedAt ?? sentAt);
  const judged = Math.max(
    ledger.judged[sender.phoneId] ?? 0,
    ...Object.values(change.edits),
  );
  if (judged > 0)
    ledger.judged = { ...ledger.judged, [sender.phoneId]: judged };
  return { record, ledger };
}
