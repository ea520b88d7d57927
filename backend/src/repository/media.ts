import { sql, type Generated } from "kysely";
import type { Db } from "../database/tables";
import { BINARY_DISCOUNT, noteWork } from "../http/fairShare";

export interface NewMedia {
  user_id: string;
  ride_id: string | null;
  checksum: string;
  shared: boolean;
  bytes: Buffer;
}

declare module "../database/tables" {
  interface Tables {
    media: NewMedia & { id: Generated<string> };
  }
}

/** The same image sent again keeps its id and its one row. */
export async function insertMedia(db: Db, media: NewMedia): Promise<string> {
  const { id } = await db
    .insertInto("media")
    .values(media)
    .onConflict((conflict) =>
      conflict
        .columns(["user_id", "checksum", "shared"])
        .doUpdateSet({ ride_id: media.ride_id }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function isRideDeleted(
  db: Db,
  userId: string,
  rideId: string,
): Promise<boolean> {
  const ride = await db
    .selectFrom("records")
    .select("deleted")
    .where(({ and }) => and({ user_id: userId, kind: "ride", id: rideId }))
    .executeTakeFirst();
  return ride?.deleted ?? false;
}

export function mediaUsage(
  db: Db,
  userId: string,
): Promise<{ files: number; bytes: number }> {
  return db
    .selectFrom("media")
    .select([
      sql<number>`count(*)`.as("files"),
      sql<number>`coalesce(sum(octet_length(bytes)), 0)`.as("bytes"),
    ])
    .where("user_id", "=", userId)
    .executeTakeFirstOrThrow();
}

export async function findMedia(
  db: Db,
  match: { id: string } & ({ user_id: string } | { shared: true }),
): Promise<Buffer | undefined> {
  const media = await db
    .selectFrom("media")
    .select("bytes")
    .where(({ and }) => and(match))
    .executeTakeFirst();
  noteWork((media?.bytes.length ?? 0) / BINARY_DISCOUNT);
  return media?.bytes;
}

export async function deleteMedia(
  db: Db,
  userId: string,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("media")
    .where("id", "=", id)
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
