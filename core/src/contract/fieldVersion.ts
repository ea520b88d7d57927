import type { SyncRecord } from "./sync";

/** One editable field's value, with all that a merge needs to know of it. */
export interface FieldVersion {
  value: unknown;
  /** On the server's clock; 0 until a server has merged it. */
  changedAt: number;
  /** The phone that wrote it, and so has seen it even if the reply was lost. */
  author?: string;
  /** On the author's own clock, which orders that phone's writes. */
  writtenAt?: number;
  /** Of `isPublic`: the `changedAt` that the rider saw on going public. */
  publishedOver?: number;
  /** The `changedAt` of the last value that was replaced by a phone which had not seen it. */
  overwrote?: number;
}

export const PRIVACY_FIELD = "isPublic";

/** On the wire and in storage, these times lie flat in a record's `stamps`. */
function stampKeysOf(field: string): [keyof FieldVersion, string][] {
  return [
    ["changedAt", field],
    ["writtenAt", `${field}@author`],
    field === PRIVACY_FIELD
      ? ["publishedOver", "publishedOver"]
      : ["overwrote", `${field}@overwrote`],
  ];
}

export function versionOfField(
  record: SyncRecord,
  field: string,
): FieldVersion {
  const times = stampKeysOf(field).map(([name, key]) => [
    name,
    record.stamps[key],
  ]);
  return {
    ...Object.fromEntries(times),
    value: record[field],
    changedAt: record.stamps[field] ?? 0,
    author: record.authors?.[field],
  };
}

function put(
  target: Record<string, unknown>,
  key: string,
  value: unknown,
): void {
  if (value === undefined) delete target[key];
  else target[key] = value;
}

export function withFieldVersion(
  record: SyncRecord,
  field: string,
  version: FieldVersion,
): SyncRecord {
  const next = {
    ...record,
    stamps: { ...record.stamps },
    authors: { ...record.authors },
  };
  put(next, field, version.value);
  put(next.authors, field, version.author);
  for (const [name, key] of stampKeysOf(field))
    put(next.stamps, key, version[name]);
  return next;
}
