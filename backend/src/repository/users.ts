import type { User } from "@ride-tracker/core/contract";
import { sql, type Generated } from "kysely";
import type { Db } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    users: { id: Generated<string>; email: string; created_at: Date };
  }
}

/** Returns the id of the account with this email, which is created if there is none. */
export async function findOrCreateUser(
  db: Db,
  email: string,
  now: Date,
): Promise<string> {
  const { id } = await db
    .insertInto("users")
    .values({ email, created_at: now })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function readUser(db: Db, id: string): Promise<User> {
  const { email, created_at, hasProfile } = await db
    .selectFrom("users")
    .select(["email", "created_at", sql<boolean>`false`.as("hasProfile")])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { id, email, createdAt: created_at.toISOString(), hasProfile };
}
