import { Refusal, type AccountDetails } from "@ride-tracker/core/contract";
import type { Generated } from "kysely";
import type { Db } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      created_at: Date;
      handle: string | null;
      privacy_secret: Generated<string>;
      stored_bytes: Generated<number>;
    };
    deleted_accounts: { id: string };
  }
}

const UNIQUE_VIOLATION = "23505";

const accountGone = (): Refusal =>
  new Refusal(401, "unauthorized", "This account no longer exists.");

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

export async function hasAccount(db: Db, email: string): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .executeTakeFirst(),
  );
}

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom("deleted_accounts")
      .select("id")
      .where("id", "=", id)
      .executeTakeFirst(),
  );
}

export async function storedBytesOf(db: Db, id: string): Promise<number> {
  return (
    await db
      .selectFrom("users")
      .select("stored_bytes")
      .where("id", "=", id)
      .executeTakeFirstOrThrow()
  ).stored_bytes;
}

export async function readAccount(
  db: Db,
  id: string,
): Promise<Omit<AccountDetails, "publicUrl">> {
  const profile = db
    .selectFrom("records")
    .select("id")
    .where("user_id", "=", id)
    .where("kind", "=", "profile");
  const row = await db
    .selectFrom("users")
    .selectAll()
    .select(({ exists }) => exists(profile).$castTo<boolean>().as("hasProfile"))
    .where("id", "=", id)
    .executeTakeFirstOrThrow(accountGone);
  return {
    user: {
      id,
      email: row.email,
      createdAt: row.created_at.toISOString(),
      hasProfile: row.hasProfile,
    },
    handle: row.handle,
    privacySecret: row.privacy_secret,
  };
}

/** False if another account has it. */
export async function claimHandle(
  db: Db,
  id: string,
  handle: string,
): Promise<boolean> {
  try {
    await db
      .updateTable("users")
      .set({ handle })
      .where("id", "=", id)
      .execute();
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === UNIQUE_VIOLATION) return false;
    throw error;
  }
}

/** Every other table of the account's follows by cascade. Only its id is kept, to tell its phones. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db
    .with("gone", (query) =>
      query.deleteFrom("users").where("id", "=", id).returning("email"),
    )
    .with("noted", (query) =>
      query
        .insertInto("deleted_accounts")
        .values({ id })
        .onConflict((conflict) => conflict.doNothing()),
    )
    .deleteFrom("sign_in_codes")
    .where("email", "in", ({ selectFrom }) =>
      selectFrom("gone").select("email"),
    )
    .execute();
}

/** A transaction that waits for the account's others, and for its deletion. */
export function withAccountLocked<T>(
  db: Db,
  id: string,
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx
      .selectFrom("users")
      .select("id")
      .where("id", "=", id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(accountGone);
    return work(tx);
  });
}
