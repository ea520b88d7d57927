import type { User } from "@ride-tracker/core/contract";
import { deleteStore, openStore } from "@ride-tracker/core/repair";
import type { Store } from "@ride-tracker/core/store";
import { countTrips } from "@ride-tracker/core/trips";
import { disk } from "../device/disk";
import { deviceEnvironment } from "../device/environment";
import { onceSuccessful } from "../utils/onceSuccessful";
import { readDeviceState, type KnownAccount } from "./deviceDatabase";

export interface LocalAccount {
  user: User;
  store: Store;
}

// Stores stay open after sign-out, because a ride may still be recording into one.
const openers = new Map<string, () => Promise<Store>>();

const firstFileOf = ({ id }: User): string => `account-${id}.0.db`;

export async function openLocalAccount({
  user,
}: KnownAccount): Promise<LocalAccount> {
  const open =
    openers.get(user.id) ??
    onceSuccessful(() => openStore(disk, firstFileOf(user), deviceEnvironment));
  openers.set(user.id, open);
  return { user, store: await open() };
}

/** Deletes an account's store, its spare, and any damaged file that is left. */
export async function deleteStores({ user }: KnownAccount): Promise<void> {
  const store = await openers
    .get(user.id)?.()
    .catch(() => null);
  openers.delete(user.id);
  await store?.close();
  await deleteStore(disk, firstFileOf(user));
}

/** The others that this phone has known under the same email. */
export async function namesakesOf(user: User): Promise<KnownAccount[]> {
  const { accounts } = await readDeviceState();
  return Object.values(accounts).filter(
    (known) => known.user.email === user.email && known.user.id !== user.id,
  );
}

/** Accounts that had this email before the server was replaced. */
export async function earlierAccounts(user: User): Promise<LocalAccount[]> {
  return Promise.all(
    (await namesakesOf(user))
      .filter(({ deletion }) => deletion !== "done")
      .map(openLocalAccount),
  );
}

export async function countRidesOf(accounts: KnownAccount[]): Promise<number> {
  let count = 0;
  for (const account of accounts)
    count += await (
      await openLocalAccount(account)
    ).store.query(countTrips, {});
  return count;
}
