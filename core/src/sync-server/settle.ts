import {
  authorStampOf,
  toInstant,
  type Change,
  type Stamps,
  type SyncRecord,
} from "../contract";

/**
 * Each phone's latest edit of a record that was judged; one sent again is skipped. After a
 * restore it also has, by phone and field, the edits that other phones show to have been judged.
 */
export type Ledger = Record<string, number>;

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
/**
 * An extra stamp of a public record: that of the privacy state which the rider
 * saw on going public. Phones hold it too, so it outlives a restore.
 */
const PUBLISHED_OVER = "publishedOver";
/** How far the clocks of two backends may differ. */
const CLOCK_TOLERANCE_MS = 60_000;

interface Win {
  stamps: Stamps;
  author?: string;
}

const onServerClock = (time: number, { aheadMs, now }: Sender): number =>
  Math.max(0, Math.min(time - aheadMs, now));

const judgedUpTo = (ledger: Ledger, author: string, field: string): number =>
  Math.max(ledger[author] ?? 0, ledger[`${author} ${field}`] ?? 0);

/** Going private is left out: judging that again can only make a record private. */
function noteJudgedElsewhere(
  ledger: Ledger,
  sent: SyncRecord,
  field: string,
): void {
  const author = sent.authors?.[field];
  const written = sent.stamps[authorStampOf(field)];
  if (
    author &&
    field !== PRIVACY_FIELD &&
    written > judgedUpTo(ledger, author, field)
  )
    ledger[`${author} ${field}`] = written;
}

/**
 * Above 0 if one phone wrote the field of both, and that of `a` later. Its own clock orders its
 * writes, whatever the server made of that. `NaN` if they are not one phone's.
 */
function writtenAfter(a: SyncRecord, b: SyncRecord, field: string): number {
  const author = a.authors?.[field];
  const written = authorStampOf(field);
  return author && author === b.authors?.[field]
    ? a.stamps[written] - b.stamps[written]
    : NaN;
}

/** An edit wins over what its phone had seen, and otherwise by being newer. */
function judgeEdit(
  field: string,
  held: Settled,
  { record: sent, edits }: Change,
  sender: Sender,
): Win | null {
  const { phoneId: author, now } = sender;
  if (edits[field] <= judgedUpTo(held.ledger, author, field)) return null;
  const current = held.record.stamps[field] ?? 0;
  const seen = sent.stamps[field] ?? 0;
  const sawCurrent =
    seen >= current ||
    held.record.authors?.[field] === author ||
    writtenAfter(sent, held.record, field) >= 0;
  const time = onServerClock(edits[field], sender);
  const stamp = Math.max(time, current + 1, Math.min(seen + 1, now));

  if (field !== PRIVACY_FIELD) {
    return sawCurrent || time > current
      ? { stamps: { [field]: stamp }, author }
      : null;
  }
  if (sent[field]) {
    const stamps = {
      [field]: stamp,
      [PUBLISHED_OVER]: Math.max(current, Math.min(seen, now)),
    };
    return sawCurrent ? { stamps, author } : null;
  }
  // Going private always wins, and dates from its arrival so that no older copy outranks it.
  return {
    stamps: { [field]: Math.max(stamp, now) },
    author: sawCurrent ? author : undefined,
  };
}

/** A field that the phone did not edit can only win after a restore has set the server back. */
function judgeCopy(
  field: string,
  held: SyncRecord,
  sent: SyncRecord,
  now: number,
): Win | null {
  const current = held.stamps[field] ?? 0;
  const seen = sent.stamps[field] ?? 0;
  if (seen > now + CLOCK_TOLERANCE_MS) return null;
  const stamps = { [field]: Math.max(seen, current + 1) };
  const author = sent.authors?.[field];
  if (writtenAfter(held, sent, field) > 0) return null;
  if (field !== PRIVACY_FIELD)
    return seen > current ? { stamps, author } : null;
  if (!sent[field]) {
    const outranked = held[field]
      ? (held.stamps[PUBLISHED_OVER] ?? 0)
      : current;
    return seen > outranked
      ? { stamps, author: seen > current ? author : undefined }
      : null;
  }
  const publishedOver = Math.min(sent.stamps[PUBLISHED_OVER] ?? 0, seen);
  return seen > current && (held[field] || publishedOver >= current)
    ? { stamps: { ...stamps, [PUBLISHED_OVER]: publishedOver }, author }
    : null;
}

/** Decides what the server holds after a phone's change. Repeating a change alters nothing. */
export function settle(
  editable: readonly string[],
  held: Settled | undefined,
  change: Change,
  sender: Sender,
): Settled {
  if (held?.record.deleted) return held;
  const { record: sent, edits } = change;
  const updatedAt = toInstant(
    onServerClock(Date.parse(sent.updatedAt), sender),
  );
  if (sent.deleted)
    return {
      record: { id: sent.id, deleted: true, stamps: {}, updatedAt },
      ledger: {},
    };

  const before = held ?? {
    record: { ...sent, stamps: {}, authors: {}, updatedAt },
    ledger: {},
  };
  const authors = { ...before.record.authors };
  const record: SyncRecord = {
    ...before.record,
    stamps: { ...before.record.stamps },
    authors,
  };
  const ledger: Ledger = { ...before.ledger };
  for (const field of editable) {
    record.stamps[field] ??= 0;
    const edited = field in edits;
    const win = edited
      ? judgeEdit(field, before, change, sender)
      : judgeCopy(field, before.record, sent, sender.now);
    noteJudgedElsewhere(ledger, sent, field);
    if (edited)
      ledger[sender.phoneId] = Math.max(
        ledger[sender.phoneId] ?? 0,
        edits[field],
      );
    if (!win) continue;
    record[field] = sent[field];
    Object.assign(record.stamps, win.stamps);
    if (win.author) authors[field] = win.author;
    else delete authors[field];
    const written = authorStampOf(field);
    record.stamps[written] = edited
      ? edits[field]
      : (sent.stamps[written] ?? 0);
  }
  const newest = Math.max(0, ...editable.map((field) => record.stamps[field]));
  if (newest > 0) record.updatedAt = toInstant(newest);
  return { record, ledger };
}
