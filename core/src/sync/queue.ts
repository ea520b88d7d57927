import { z } from "zod";
import { ApiFailure, type ApiClient } from "../api";
import { DAY_MS } from "../ride";
import type { Store } from "../store";
import { backoffMs } from "./backoff";
import { syncOnce } from "./pass";

const scheduleSchema = z.object({
  tries: z.int().min(1),
  nextTryAt: z.number(),
  /** The code of the failure, or `storage` if the phone's own store failed. */
  lastError: z.string(),
  /** The server named the time with `Retry-After`. */
  serverAskedToWait: z.boolean(),
});

/** When to try again after a failed pass. Losing it loses nothing but the count. */
export type RetrySchedule = z.infer<typeof scheduleSchema>;

/** Anything that is not a schedule, as from corrupt storage, is no schedule. */
export function toRetrySchedule(saved: unknown): RetrySchedule | null {
  return scheduleSchema.safeParse(saved).data ?? null;
}

export interface QueueStatus {
  syncing: boolean;
  schedule: RetrySchedule | null;
}

export type Trigger =
  "change" | "open" | "reconnect" | "retry" | "timer" | "background";

export interface QueueOptions {
  store: Store;
  api: ApiClient;
  /** What `onStatus` last reported, as it came back from storage. */
  savedSchedule?: unknown;
  onStatus(status: QueueStatus): void;
  /** Returns the way to cancel. */
  setTimer(delayMs: number, action: () => void): () => void;
  random(): number;
}

const LONGEST_RETRY_AFTER_MS = DAY_MS;

/** Decides when to sync. What to send is always read from the store. */
export class RetryQueue {
  private schedule: RetrySchedule | null;
  private readonly waitingTriggers = new Set<Trigger>();
  private passes: Promise<void> | null = null;
  private cancelTimer?: () => void;
  private stopped = false;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: QueueOptions) {
    this.schedule = toRetrySchedule(options.savedSchedule);
    this.unsubscribe = options.store.subscribe(({ origin }) => {
      if (origin !== "sync") void this.sync("change");
    });
  }

  /** Resolves, and never rejects, once a pass that began after this call has ended. */
  sync(trigger: Trigger): Promise<void> {
    const unasked = trigger === "change" || trigger === "background";
    const mustWait =
      unasked && this.schedule?.serverAskedToWait && this.remainingMs() > 0;
    // The pass under way may end the wait, and then no timer would send this change.
    if (this.stopped || (mustWait && !this.passes)) return Promise.resolve();
    this.waitingTriggers.add(trigger);
    return (this.passes ??= this.runPasses());
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe();
    this.cancelTimer?.();
  }

  private remainingMs(): number {
    const remaining =
      (this.schedule?.nextTryAt ?? 0) - this.options.store.environment.now();
    // No wait is that long, so the clock has stepped back.
    return remaining > LONGEST_RETRY_AFTER_MS ? 0 : remaining;
  }

  private async runPasses(): Promise<void> {
    const { store, api, onStatus } = this.options;
    do {
      const triggers = new Set(this.waitingTriggers);
      this.waitingTriggers.clear();
      onStatus({ syncing: true, schedule: this.schedule });
      try {
        await syncOnce(store, api, { includeFailed: triggers.has("retry") });
        this.cancelTimer?.();
        this.schedule = null;
      } catch (error) {
        this.scheduleRetry(
          error instanceof ApiFailure ? error : undefined,
          triggers,
        );
      }
    } while (this.waitingTriggers.size > 0 && !this.stopped);
    this.passes = null;
    if (!this.stopped) onStatus({ syncing: false, schedule: this.schedule });
  }

  private scheduleRetry(
    failure: ApiFailure | undefined,
    triggers: Set<Trigger>,
  ): void {
    const { store, random, setTimer } = this.options;
    // A new connection often fails its first request, so its backoff starts afresh.
    const earlierTries = triggers.has("reconnect")
      ? 0
      : (this.schedule?.tries ?? 0);
    // An extra try, such as after a save, does not put off the one that was planned.
    const wasExtra =
      earlierTries > 0 && !triggers.has("timer") && this.remainingMs() > 0;
    const tries = wasExtra ? earlierTries : earlierTries + 1;
    const backoff = backoffMs(tries, random());
    const askedMs = Math.min(
      failure?.retryAfterMs ?? 0,
      LONGEST_RETRY_AFTER_MS,
    );
    const waitMs = Math.max(
      wasExtra ? Math.min(this.remainingMs(), backoff) : backoff,
      askedMs,
    );
    this.schedule = {
      tries,
      nextTryAt: store.environment.now() + waitMs,
      lastError: failure?.code ?? "storage",
      serverAskedToWait: askedMs > 0,
    };
    if (askedMs > 0) this.waitingTriggers.delete("change");
    this.cancelTimer?.();
    if (!this.stopped)
      this.cancelTimer = setTimer(waitMs, () => void this.sync("timer"));
  }
}
