import { RetryQueue, type Trigger } from "@ride-tracker/core/sync";
import { currentAccount, type Account } from "../account";
import { isMetered } from "../device/connectivity";
import { deviceId } from "./deviceId";
import { reduxStore, whenRehydrated } from "../state/store";
import { queueReported } from "../state/syncSlices";

/** AsyncStorage only remembers the backoff, so one that hangs must not hold up a ride. */
const REHYDRATION_PATIENCE_MS = 2000;

let running: { account: Account; queue: RetryQueue } | undefined;

function startQueue({ user, store, api }: Account): RetryQueue {
  return new RetryQueue({
    store,
    api,
    savedSchedule: reduxStore.getState().retrySchedules?.[user.id],
    onStatus: (status) =>
      reduxStore.dispatch(queueReported({ ...status, userId: user.id })),
    device: { id: deviceId, isMetered },
  });
}

/** Runs the signed-in account's queue, and stops any other's. Needs no UI. */
export async function syncNow(trigger: Trigger): Promise<void> {
  await Promise.race([
    whenRehydrated(),
    new Promise((resolve) => setTimeout(resolve, REHYDRATION_PATIENCE_MS)),
  ]);
  const account = await currentAccount();
  if (running?.account !== account) {
    running?.queue.stop();
    running = account ? { account, queue: startQueue(account) } : undefined;
  }
  await running?.queue.sync(trigger);
}

/** For event handlers. It fails only on a storage fault, which the app already shows. */
export function requestSync(trigger: Trigger): void {
  syncNow(trigger).catch(console.warn);
}
