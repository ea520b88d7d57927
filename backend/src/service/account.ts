import { Refusal, type AccountDetails } from "@ride-tracker/core/contract";
import type { Context } from "../context";
import { claimHandle, readAccount } from "../repository/users";

export async function accountDetails(
  { db, publicUrl }: Context,
  userId: string,
): Promise<AccountDetails> {
  return { ...(await readAccount(db, userId)), publicUrl: publicUrl() };
}

export async function chooseHandle(
  context: Context,
  userId: string,
  handle: string,
): Promise<AccountDetails> {
  if (!(await claimHandle(context.db, userId, handle)))
    throw new Refusal(409, "handle_taken", "Another rider has this handle.");
  return accountDetails(context, userId);
}
