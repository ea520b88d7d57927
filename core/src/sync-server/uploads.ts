import {
  digestOf,
  lengthNamedBy,
  MAX_UPLOAD_BYTES,
  Refusal,
} from "../contract";
import { DAY_MS, HOUR_MS } from "../time";
import { concatBytes } from "../track";
import type { AccountTransaction, Upload } from "./repository";

export const UPLOAD_LIFE_MS = 7 * DAY_MS;
/** A used upload stays a while, since the reply to its push may be lost. */
const USED_UPLOAD_LIFE_MS = HOUR_MS;
export const MAX_UPLOADS = 20;
const MAX_BYTES_OF_UPLOADS = 2 * MAX_UPLOAD_BYTES;
/** The largest upload, in the smallest parts that a phone sends, has fewer. */
const MAX_PARTS = 20_000;

/** One account's uploads, inside its transaction. They are in the database, so any backend can take the next part. */
export class Uploads {
  constructor(
    private readonly transaction: AccountTransaction,
    private readonly now: number,
  ) {}

  async received(digest: string): Promise<number> {
    return (await this.find(digest))?.received ?? 0;
  }

  /** Keeps what `part` adds without leaving a gap, and returns how much has arrived. */
  async add(
    digest: string,
    recordId: string,
    offset: number,
    part: Uint8Array,
  ): Promise<number> {
    if (offset + part.length > lengthNamedBy(digest))
      throw new Refusal(
        400,
        "invalid_upload",
        "The part ends after its upload does.",
      );
    const { received = 0, partCount = 0 } = (await this.find(digest)) ?? {};
    if (offset > received || offset + part.length <= received) return received;
    if (partCount >= MAX_PARTS)
      throw new Refusal(413, "too_large", "The upload has too many parts.");
    if (received === 0) await this.makeRoomFor(digest);
    const upload = {
      digest,
      recordId,
      received: offset + part.length,
      partCount: partCount + 1,
      expiresAt: this.now + UPLOAD_LIFE_MS,
    };
    await this.transaction.saveUpload(upload, part.subarray(received - offset));
    return upload.received;
  }

  /** `null` unless it has arrived whole. One that was garbled on the way starts afresh. */
  async take(digest: string): Promise<Uint8Array | null> {
    const upload = await this.find(digest);
    if (upload?.received !== lengthNamedBy(digest)) return null;
    const bytes = concatBytes(await this.transaction.uploadParts(digest));
    if (digestOf(bytes) !== digest) {
      await this.transaction.deleteUploads([digest]);
      return null;
    }
    await this.transaction.saveUpload({
      ...upload,
      expiresAt: this.now + USED_UPLOAD_LIFE_MS,
    });
    return bytes;
  }

  private async find(digest: string): Promise<Upload | undefined> {
    return (await this.transaction.uploads()).find(
      (upload) => upload.digest === digest,
    );
  }

  /** Those nearest to expiry give way, so that abandoned uploads never keep a new one out. */
  private async makeRoomFor(digest: string): Promise<void> {
    const freshestFirst = (await this.transaction.uploads()).sort(
      (a, b) => b.expiresAt - a.expiresAt,
    );
    let bytes = lengthNamedBy(digest);
    const surplus = freshestFirst
      .map((upload) => upload.digest)
      .filter(
        (other, index) =>
          (bytes += lengthNamedBy(other)) > MAX_BYTES_OF_UPLOADS ||
          index + 1 >= MAX_UPLOADS,
      );
    if (surplus.length > 0) await this.transaction.deleteUploads(surplus);
  }
}
