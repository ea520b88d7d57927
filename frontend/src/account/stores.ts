import type { User } from "@ride-tracker/core/contract";
import { Store } from "@ride-tracker/core/store";
import { deviceEnvironment } from "../device/environment";
import { deleteSqlite } from "../device/sqlite";
import { onceSuccessful } from "../utils/onceSuccessful";
import {
  changeDeviceState,
  readDeviceState,
  type KnownAccount,
} from "./deviceDatabase";
import { fileOf, openSound } from "./openSound";

export interface LocalAccount {
  user: User;
  store: Store;
}

// Stores stay open after sign-out, because a ride may still be recording into one.
const openers = new Map<string, () => Promise<Store>>();

const storeName = (userId: string): string => `account-${userId}`;

async function openStore({ user, generation }: KnownAccount): Promise<Store> {
  const sound = await openSound(storeName(user.id), generation, (driver) =>
    Store.open(driver, deviceEnvironment),
  );
  if (sound.generation === generation) return sound.opened;
  try {
    await changeDeviceState(({ accounts }) => {
      accounts[user.id].generation = sound.generation;
      accounts[user.id].setAsideUntold = true;
    });
  } catch (error) {
    await sound.opened.close();
    throw error;
  }
  return sound.opened;
}

export async function openLocalAccount(
  known: KnownAccount,
): Promise<LocalAccount> {
  const { user } = known;
  const open = openers.get(user.id) ?? onceSuccessful(() => openStore(known));
  openers.set(user.id, open);
  return { user, store: await open() };
}

/** Deletes an account's store, and those set aside before it. */
export async function deleteStores(known: KnownAccount): Promise<void> {
  const { user, store } = await openLocalAccount(known);
  openers.delete(user.id);
  await store.close();
  for (let generation = 0; generation <= known.generation; generation++)
    await deleteSqlite(fileOf(storeName(user.id), generation));
}

/** Accounts that had this email before the server was replaced. */
export async function earlierAccounts(user: User): Promise<LocalAccount[]> {
  const { accounts } = await readDeviceState();
  const earlier = Object.values(accounts).filter(
    (known) => known.user.email === user.email && known.user.id !== user.id,
  );
  return Promise.all(earlier.map(openLocalAccount));
}

export async function isSetAsideUntold(userId: string): Promise<boolean> {
  return (await readDeviceState()).accounts[userId].setAsideUntold;
}

export function noteSetAsideTold(userId: string): Promise<void> {
  return changeDeviceState(({ accounts }) => {
    accounts[userId].setAsideUntold = false;
  });
}
