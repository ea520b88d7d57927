import { ApiFailure } from "@ride-tracker/core/api";
import { deleteAccount, wasAccountDeleted } from "../api/account";
import {
  changeDeviceState,
  readDeviceState,
  type KnownAccount,
} from "./deviceDatabase";
import { noteAccountDeleted, wipeAccount, type Account } from "./session";

/** The phone is cleared only once the server has said that the account is deleted. */
export async function deleteAccountEverywhere({
  api,
  user,
}: Account): Promise<void> {
  const mark = (deletion: KnownAccount["deletion"]): Promise<void> =>
    changeDeviceState(({ accounts }) => {
      if (accounts[user.id]) accounts[user.id].deletion = deletion;
    });
  // If the reply is lost, whichever request next meets the ended session finishes the job.
  await mark("asked");
  try {
    await deleteAccount(api);
  } catch (error) {
    const isKnown = (await readDeviceState()).accounts[user.id] !== undefined;
    if (isKnown && !(await wasAccountDeleted(user.id).catch(() => false))) {
      if (!(error instanceof ApiFailure && error.kind === "outage"))
        await mark(undefined);
      throw error;
    }
  }
  await wipeAccount(user.id);
}

/** The deleted accounts of which this phone still has a copy. It asks the server about those that are signed out. */
export async function findDeletedAccounts(): Promise<KnownAccount[]> {
  const { accounts, signedInId } = await readDeviceState();
  for (const { user, deletion } of Object.values(accounts)) {
    if (user.id === signedInId || deletion === "done") continue;
    if (await wasAccountDeleted(user.id).catch(() => false))
      await noteAccountDeleted(user.id);
  }
  return Object.values((await readDeviceState()).accounts).filter(
    ({ deletion }) => deletion === "done",
  );
}
