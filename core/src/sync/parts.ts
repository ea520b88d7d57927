import { ApiFailure, badReply, type Call } from "../api";
import { digestOf, MAX_UPLOAD_BYTES, uploadReplySchema } from "../contract";
import { replaceRows, type Store } from "../store";
import { concatBytes } from "../track";
import type { Link } from "./link";

/** Sends what the server lacks of `bytes`, and returns the digest by which a later request names them. */
export async function uploadInParts(
  link: Link,
  recordId: string,
  bytes: Uint8Array,
): Promise<string> {
  const digest = digestOf(bytes);
  const path = "/sync/upload";
  let received = 0;
  // An earlier pass may have sent some, and a part that was cut off may have arrived in part.
  let mustAsk = bytes.length > link.maxBytes;
  const step = async (): Promise<void> => {
    const before = received;
    if (mustAsk)
      ({ received } = await link.json(
        { method: "GET", path, query: { digest } },
        uploadReplySchema,
      ));
    mustAsk = false;
    if (received > before) return;
    const offset = received;
    mustAsk = true;
    ({ received } = await link.json(
      {
        method: "PUT",
        path,
        query: { digest, recordId, offset },
        bytes: bytes.subarray(offset, offset + link.maxBytes),
        onSent: (sent) => link.report((offset + sent) / bytes.length),
      },
      uploadReplySchema,
    ));
    mustAsk = false;
    // The server has lost the earlier parts.
    if (received <= before) throw badReply();
  };
  while (received < bytes.length) {
    await link.carry(step, !mustAsk && bytes.length - received > link.maxBytes);
    link.report(received / bytes.length);
  }
  return digest;
}

/** What has arrived when the link gives out is kept for the next try. The caller checks the whole. */
export async function downloadInParts(
  { database }: Store,
  link: Link,
  recordId: string,
  call: Pick<Call, "path" | "query">,
): Promise<Uint8Array> {
  const key = [recordId, call.path];
  const where = "FROM partial_downloads WHERE record_id = ? AND path = ?";
  const [kept] = await database.read((sql) =>
    sql.all<{ bytes: Uint8Array }>(`SELECT bytes ${where}`, key),
  );
  const forget = (): Promise<void> =>
    database.transaction((sql) => sql.run(`DELETE ${where}`, key));
  const parts = kept ? [kept.bytes] : [];
  const keptLength = kept?.bytes.length ?? 0;
  let offset = keptLength;
  try {
    for (let total = Infinity; offset < total;) {
      const { body, contentRange = "" } = await link.carry(
        () =>
          link.send({
            ...call,
            method: "GET",
            range: { offset, length: link.maxBytes },
          }),
        offset > 0,
      );
      const [first, last, all] = (contentRange.match(/\d+/g) ?? []).map(Number);
      // A proxy may ignore the range and pass on the whole.
      if (!contentRange) return body;
      if (
        first !== offset ||
        last + 1 !== offset + body.length ||
        !(all <= MAX_UPLOAD_BYTES)
      )
        throw badReply();
      parts.push(body);
      [offset, total] = [last + 1, all];
    }
  } catch (error) {
    if (error instanceof ApiFailure && error.kind === "refused") await forget();
    else if (offset > keptLength)
      await database.transaction((sql) =>
        replaceRows(sql, "partial_downloads", [[...key, concatBytes(parts)]]),
      );
    throw error;
  }
  if (kept) await forget();
  return concatBytes(parts);
}
