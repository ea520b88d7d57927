import type { Db } from "../database/tables";

/** A person, as a sign-in provider names them for good. */
export interface Identity {
  issuer: string;
  subject: string;
}

declare module "../database/tables" {
  interface Tables {
    identities: Identity & { user_id: string };
  }
}

export async function findIdentityUser(
  db: Db,
  { issuer, subject }: Identity,
): Promise<string | undefined> {
  const known = await db
    .selectFrom("identities")
    .select("user_id")
    .where("issuer", "=", issuer)
    .where("subject", "=", subject)
    .executeTakeFirst();
  return known?.user_id;
}

export async function linkIdentity(
  db: Db,
  identity: Identity,
  userId: string,
): Promise<void> {
  await db
    .insertInto("identities")
    .values({ ...identity, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
