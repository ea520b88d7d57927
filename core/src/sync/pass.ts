import { ApiFailure, badReply, type ApiClient } from "../api";
import type { Store } from "../store";
import { pull } from "./pull";
import { Push } from "./push";

/** One to notice a restored server or a repaired store, one to refill it, and one to spare. */
const MAX_ROUNDS = 3;

/** Pushes, then pulls. Throws if something is left for a later try. */
export async function syncOnce(
  store: Store,
  api: ApiClient,
  { includeFailed = false } = {},
): Promise<void> {
  await store.checkOwed();
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const { repairs } = store;
    const push = new Push(store, api);
    let stuck: ApiFailure | undefined;
    try {
      await push.run(includeFailed && round === 0);
    } catch (error) {
      // An upload that never gets through must not keep other phones' changes away.
      if (
        !(error instanceof ApiFailure) ||
        error.kind === "signedOut" ||
        error.retryAfterMs
      )
        throw error;
      stuck = error;
    }
    const pulled = await pull(store, api);
    if (stuck) throw stuck;
    if (!push.rewound && !pulled.rewound && store.repairs === repairs) return;
  }
  throw badReply();
}
