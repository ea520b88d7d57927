import type { Generated } from "kysely";
import type { Db } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    sessions: {
      id: Generated<string>;
      user_id: string;
      key_hash: string;
      generation: Generated<number>;
      expires_at: Date;
    };
  }
}

export interface SessionRef {
  id: string;
  keyHash: string;
}

export async function insertSession(
  db: Db,
  userId: string,
  keyHash: string,
  expiresAt: Date,
): Promise<string> {
  const { id } = await db
    .insertInto("sessions")
    .values({ user_id: userId, key_hash: keyHash, expires_at: expiresAt })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function findSessionUser(
  db: Db,
  { id, keyHash }: SessionRef,
): Promise<string | undefined> {
  const session = await db
    .selectFrom("sessions")
    .select("user_id")
    .where("id", "=", id)
    .where("key_hash", "=", keyHash)
    .executeTakeFirst();
  return session?.user_id;
}

/** Notes that `generation` has been used, unless the session is over or a later one has been. */
export async function advanceSession(
  db: Db,
  { id, keyHash }: SessionRef,
  change: { generation: number; now: Date; expiresAt: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("sessions")
    .set({ generation: change.generation, expires_at: change.expiresAt })
    .where("id", "=", id)
    .where("key_hash", "=", keyHash)
    .where("generation", "<=", change.generation)
    .where("expires_at", ">", change.now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteSession(
  db: Db,
  { id, keyHash }: SessionRef,
): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("id", "=", id)
    .where("key_hash", "=", keyHash)
    .execute();
}

export async function deleteOtherSessions(
  db: Db,
  userId: string,
  keptId: string,
): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("id", "<>", keptId)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
