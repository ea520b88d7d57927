import { ApiClient, type TokenVault } from "@ride-tracker/core/api";
import type { Session } from "@ride-tracker/core/contract";
import { oneAtATime } from "@ride-tracker/core/async";
import { wasAccountDeleted } from "../api/account";
import { transport } from "../api/client";
import { accountWiped } from "../state/actions";
import { reduxStore, whenRehydrated } from "../state/store";
import {
  AWAITED_CODE,
  changeDeviceState,
  readDeviceState,
  scrubDeviceDatabase,
  writeDeviceSetting,
} from "./deviceDatabase";
import { openingFaultOf, type OpeningFault } from "./openingFault";
import {
  deleteStores,
  namesakesOf,
  openLocalAccount,
  type LocalAccount,
} from "./stores";
import { deleteTokens, readTokens, revokeTokens, writeTokens } from "./tokens";

export interface Account extends LocalAccount {
  api: ApiClient;
}

export type SessionState =
  | { status: "opening" }
  | { status: "fault"; fault: OpeningFault }
  | { status: "open"; account: Account | null; expired: boolean };

let state: SessionState = { status: "opening" };
const listeners = new Set<() => void>();

export function sessionState(): SessionState {
  return state;
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function signedInAccount(): Account | null {
  return state.status === "open" ? state.account : null;
}

/** Tells of each sign-in and sign-out, and of the stored session once it is open. */
export function onAccountChange(
  listener: (account: Account | null) => void,
): () => void {
  return onSessionChange(() => {
    if (state.status === "open") listener(state.account);
  });
}

function publish(next: SessionState): void {
  state = next;
  // Later, so that a listener's error cannot undo the change.
  for (const listener of listeners) void Promise.resolve().then(listener);
}

/** One change at a time, so that a late refresh cannot cross a sign-out. */
const inTurn = oneAtATime();

async function endSession(userId: string, expired: boolean): Promise<void> {
  await changeDeviceState((device) => {
    device.signedInId = null;
    device.expired = expired;
  });
  publish({ status: "open", account: null, expired });
  // Nothing reads them again: the next sign-in writes its own first.
  await deleteTokens(userId).catch(console.warn);
}

/** An account for one sign-in: once that has ended, its client gets no token again. */
function connect(local: LocalAccount): Account {
  const userId = local.user.id;
  const whileSignedIn = <T>(work: () => Promise<T>): Promise<T | null> =>
    inTurn(async () => (signedInAccount() === account ? work() : null));
  const vault: TokenVault = {
    read: () =>
      whileSignedIn(async () => {
        const tokens = await readTokens(userId);
        // A phone restored from a backup has the data but not the tokens.
        if (!tokens) await endSession(userId, true);
        return tokens;
      }),
    write: async (tokens) =>
      void (await whileSignedIn(() => writeTokens(userId, tokens))),
    async expire() {
      // Asked first, so that a deleted account is never called expired. With no answer the session lasts, to ask again.
      const isDeleted = await wasAccountDeleted(userId);
      await whileSignedIn(() =>
        isDeleted ? endDeletedAccount(userId) : endSession(userId, true),
      );
    },
  };
  const account: Account = { ...local, api: new ApiClient(transport, vault) };
  return account;
}

async function openStoredSession(): Promise<void> {
  try {
    const { accounts, signedInId, expired } = await readDeviceState();
    const account = signedInId
      ? connect(await openLocalAccount(accounts[signedInId]))
      : null;
    publish({ status: "open", account, expired });
  } catch (error) {
    publish({ status: "fault", fault: openingFaultOf(error) });
    throw error;
  }
}

/** Needs no connection and no token. After a storage fault it rejects, and the next call tries again. */
export function currentAccount(): Promise<Account | null> {
  return inTurn(async () => {
    if (state.status !== "open") await openStoredSession();
    return signedInAccount();
  });
}

export function signIn({ user, ...tokens }: Session): Promise<void> {
  return inTurn(async () => {
    await writeTokens(user.id, tokens);
    await writeDeviceSetting(AWAITED_CODE, undefined);
    await changeDeviceState((device) => {
      device.accounts[user.id] = { user };
      device.signedInId = user.id;
      device.expired = false;
    });
    await openStoredSession();
  });
}

/** The account's rides stay on the phone, and go when it returns. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const account = signedInAccount();
    if (!account) return;
    const tokens = await readTokens(account.user.id).catch(() => null);
    await endSession(account.user.id, false);
    if (tokens) void revokeTokens(tokens);
  });
}

/** Removes every trace of an account, and of the others with its email unless one is signed in. */
async function erase(userId: string): Promise<void> {
  const { accounts, signedInId } = await readDeviceState();
  if (!accounts[userId]) return;
  if (signedInId === userId) await endSession(userId, false);
  const namesakes = (await namesakesOf(accounts[userId].user)).filter(
    ({ user }) => user.id !== signedInId,
  );
  // Each is listed until its files are gone, and this one last, so that after a kill it can be done again.
  for (const account of [...namesakes, accounts[userId]]) {
    const { id } = account.user;
    await deleteStores(account);
    await deleteTokens(id).catch(console.warn);
    await changeDeviceState((device) => {
      delete device.accounts[id];
      if (device.recordingId === id) device.recordingId = null;
    });
    await whenRehydrated();
    reduxStore.dispatch(accountWiped(id));
  }
  await scrubDeviceDatabase();
}

export function wipeAccount(userId: string): Promise<void> {
  return inTurn(() => erase(userId));
}

/** The phone on which the rider deleted it is wiped. Any other keeps its copy, for the rider to decide. */
async function endDeletedAccount(userId: string): Promise<void> {
  const { accounts, signedInId } = await readDeviceState();
  if (accounts[userId]?.deletion === "asked") return erase(userId);
  await changeDeviceState((device) => {
    if (device.accounts[userId]) device.accounts[userId].deletion = "done";
  });
  if (signedInId === userId || (state.status === "open" && state.expired))
    await endSession(userId, false);
}

export function noteAccountDeleted(userId: string): Promise<void> {
  return inTurn(() => endDeletedAccount(userId));
}
