import {
  PRIVACY_FIELD,
  toInstant,
  versionOfField,
  withFieldVersion,
  type Change,
  type FieldVersion,
  type SyncRecord,
} from "../contract";

/** By field and phone: the time of that phone's latest edit to be merged. One that is sent again is skipped. */
export type MergedEdits = Record<string, Record<string, number>>;

export interface Merged {
  record: SyncRecord;
  mergedEdits: MergedEdits;
}

export interface Sender {
  phoneId: string;
  /** How far the phone's clock runs ahead of the server's. */
  aheadMs: number;
  now: number;
}

/** How far the clocks of two backends may differ. */
const CLOCK_TOLERANCE_MS = 60_000;

const onServerClock = (time: number, { aheadMs, now }: Sender): number =>
  Math.max(0, Math.min(time - aheadMs, now));

/** One phone wrote both, and its own clock orders them, whatever the server made of that. */
function haveOneAuthor(a: FieldVersion, b: FieldVersion): boolean {
  return a.author !== undefined && a.author === b.author;
}

const writtenAfter = (a: FieldVersion, b: FieldVersion): boolean =>
  (a.writtenAt ?? 0) > (b.writtenAt ?? 0);

/**
 * A pending edit wins over what its phone had seen, and otherwise by being newer.
 * `sent` has the new value, with the merge data of the version that it was written over.
 */
function mergeEdit(
  field: string,
  held: FieldVersion,
  sent: FieldVersion,
  writtenAt: number,
  sender: Sender,
): FieldVersion {
  const { phoneId: author, now } = sender;
  const sawHeld =
    sent.changedAt >= held.changedAt ||
    held.author === author ||
    (haveOneAuthor(sent, held) && !writtenAfter(held, sent));
  const time = onServerClock(writtenAt, sender);
  const changedAt = Math.max(
    time,
    held.changedAt + 1,
    Math.min(sent.changedAt + 1, now),
  );
  const edit = { ...held, value: sent.value, changedAt, author, writtenAt };

  if (field !== PRIVACY_FIELD) {
    if (sawHeld) return edit;
    return time > held.changedAt
      ? { ...edit, overwrote: held.changedAt }
      : held;
  }
  if (sent.value) {
    const publishedOver = Math.max(
      held.changedAt,
      Math.min(sent.changedAt, now),
    );
    return sawHeld ? { ...edit, publishedOver } : held;
  }
  // Going private always wins, and dates from its arrival so that no older copy outranks it.
  return {
    ...edit,
    changedAt: Math.max(changedAt, now),
    author: sawHeld ? author : undefined,
  };
}

/** A field that the phone did not edit can only win after a restore has set the server back. */
function mergeCopy(
  field: string,
  held: FieldVersion,
  sent: FieldVersion,
  now: number,
): FieldVersion {
  if (sent.changedAt > now + CLOCK_TOLERANCE_MS) return held;
  if (haveOneAuthor(held, sent) && writtenAfter(held, sent)) return held;
  const isNewer = sent.changedAt > held.changedAt;
  if (field !== PRIVACY_FIELD) return isNewer ? sent : held;
  if (sent.value) {
    const publishedOver = Math.min(sent.publishedOver ?? 0, sent.changedAt);
    const sawPrivate = held.value || publishedOver >= held.changedAt;
    return isNewer && sawPrivate ? { ...sent, publishedOver } : held;
  }
  const lastSeenByHeld = held.value
    ? (held.publishedOver ?? 0)
    : held.changedAt;
  if (sent.changedAt <= lastSeenByHeld) return held;
  return isNewer
    ? sent
    : { ...sent, changedAt: held.changedAt + 1, author: undefined };
}

/** More than have ever edited one field of a real record. */
const MAX_PHONES = 50;

function noteMerged(
  times: Record<string, number>,
  { author, writtenAt = 0 }: Partial<FieldVersion>,
): void {
  if (author && (author in times || Object.keys(times).length < MAX_PHONES))
    times[author] = Math.max(times[author] ?? 0, writtenAt);
}

/** Decides what the server holds after a phone's change. Repeating a change alters nothing. */
export function merge(
  editable: readonly string[],
  held: Merged | undefined,
  { record: sent, edits }: Change,
  sender: Sender,
): Merged {
  if (held?.record.deleted) return held;
  const updatedAt = toInstant(
    onServerClock(Date.parse(sent.updatedAt), sender),
  );
  if (sent.deleted)
    return {
      record: { id: sent.id, deleted: true, stamps: {}, updatedAt },
      mergedEdits: {},
    };

  let record = held?.record ?? { ...sent, stamps: {}, authors: {}, updatedAt };
  const mergedEdits = { ...held?.mergedEdits };
  let newest = 0;
  for (const field of editable) {
    const times = (mergedEdits[field] = { ...mergedEdits[field] });
    const theirs = versionOfField(sent, field);
    const editedAt: number | undefined = edits[field];
    let version = versionOfField(record, field);
    if (editedAt === undefined)
      version = mergeCopy(field, version, theirs, sender.now);
    else if (editedAt > (times[sender.phoneId] ?? 0)) {
      version = mergeEdit(field, version, theirs, editedAt, sender);
      noteMerged(times, { author: sender.phoneId, writtenAt: editedAt });
    }
    // A copy shows what was merged before a restore. Going private may be merged twice: that does no harm.
    if (field !== PRIVACY_FIELD) noteMerged(times, theirs);
    record = withFieldVersion(record, field, version);
    newest = Math.max(newest, version.changedAt);
  }
  return {
    record: newest > 0 ? { ...record, updatedAt: toInstant(newest) } : record,
    mergedEdits,
  };
}
