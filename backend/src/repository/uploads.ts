import type { AccountTransaction } from "@ride-tracker/core/sync-server";
import type { Db } from "../database/tables";
import { BINARY_DISCOUNT, noteWork } from "../http/fairShare";

declare module "../database/tables" {
  interface Tables {
    uploads: {
      user_id: string;
      digest: string;
      record_id: string;
      received: number;
      part_count: number;
      expires_at: Date;
    };
    upload_parts: {
      user_id: string;
      digest: string;
      ends_at: number;
      bytes: Uint8Array;
    };
  }
}

export async function deleteUploads(
  db: Db,
  userId: string,
  by: "digest" | "record_id",
  values: string[],
): Promise<void> {
  await db
    .deleteFrom("uploads")
    .where("user_id", "=", userId)
    .where(by, "in", values)
    .execute();
}

export function uploadsOf(
  db: Db,
  userId: string,
): Omit<AccountTransaction, "log" | "find" | "write" | "storedBytes"> {
  return {
    async uploads() {
      const rows = await db
        .selectFrom("uploads")
        .select([
          "digest",
          "record_id as recordId",
          "received",
          "part_count as partCount",
          "expires_at",
        ])
        .where("user_id", "=", userId)
        .execute();
      return rows.map(({ expires_at, ...upload }) => ({
        ...upload,
        expiresAt: expires_at.getTime(),
      }));
    },

    async saveUpload(
      { digest, recordId, received, partCount, expiresAt },
      part,
    ) {
      const key = { user_id: userId, digest };
      const state = {
        record_id: recordId,
        received,
        part_count: partCount,
        expires_at: new Date(expiresAt),
      };
      await db
        .insertInto("uploads")
        .values({ ...key, ...state })
        .onConflict((conflict) =>
          conflict.columns(["user_id", "digest"]).doUpdateSet(state),
        )
        .execute();
      if (part)
        await db
          .insertInto("upload_parts")
          .values({ ...key, ends_at: received, bytes: part })
          .execute();
    },

    async uploadParts(digest) {
      const parts = await db
        .selectFrom("upload_parts")
        .select("bytes")
        .where("user_id", "=", userId)
        .where("digest", "=", digest)
        .orderBy("ends_at")
        .execute();
      for (const { bytes } of parts) noteWork(bytes.length / BINARY_DISCOUNT);
      return parts.map(({ bytes }) => bytes);
    },

    deleteUploads: (digests) => deleteUploads(db, userId, "digest", digests),
  };
}
