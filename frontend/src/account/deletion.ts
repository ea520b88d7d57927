import { ApiFailure } from "@ride-tracker/core/api";
import { deleteAccount } from "../api/account";
import { wipeAccount, type Account } from "./session";

const failedAs = (kind: ApiFailure["kind"], error: unknown): boolean =>
  error instanceof ApiFailure && error.kind === kind;

/** The phone is cleared only once the server has let the account go. */
export async function deleteAccountEverywhere({
  api,
  user,
}: Account): Promise<void> {
  try {
    await deleteAccount(api);
  } catch (error) {
    if (!failedAs("outage", error)) throw error;
    // Perhaps only the reply was lost. Then the session is gone, and a second try shows it.
    await deleteAccount(api).catch((again) => {
      if (!failedAs("signedOut", again)) throw again;
    });
  }
  await wipeAccount(user.id);
}
