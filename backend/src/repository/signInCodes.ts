import type { Generated } from "kysely";
import type { Db } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    sign_in_codes: {
      email: string;
      code_hash: string;
      tries: Generated<number>;
      expires_at: Date;
    };
  }
}

export async function insertCode(
  db: Db,
  email: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await db
    .insertInto("sign_in_codes")
    .values({ email, code_hash: codeHash, expires_at: expiresAt })
    .execute();
}

/** Counts a try against each code of `email` that has one left, and returns their hashes. */
export async function spendTry(
  db: Db,
  email: string,
  maxTries: number,
  now: Date,
): Promise<string[]> {
  const codes = await db
    .updateTable("sign_in_codes")
    .set((column) => ({ tries: column("tries", "+", 1) }))
    .where("email", "=", email)
    .where("tries", "<", maxTries)
    .where("expires_at", ">", now)
    .returning("code_hash")
    .execute();
  return codes.map((code) => code.code_hash);
}

/** Returns the hashes that this call, and no other, removed. */
export async function deleteCodes(db: Db, email: string): Promise<string[]> {
  const codes = await db
    .deleteFrom("sign_in_codes")
    .where("email", "=", email)
    .returning("code_hash")
    .execute();
  return codes.map((code) => code.code_hash);
}
