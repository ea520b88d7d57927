import { z } from "zod";
import { ApiFailure, type ApiClient } from "../api";
import { systemTimer, type SetTimer } from "../async";
import { DAY_MS, SECOND_MS } from "../time";
import type { Store } from "../store";
import { backoffMs } from "./backoff";
import { Interrupted } from "./link";
import { syncOnce, type Device } from "./pass";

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
  /** How much of the upload under way has left, from 0 to 99. */
  uploadPercent: number | null;
}

/** A `poll` looks for other phones' changes while the app is on screen. */
export type Trigger =
  "change" | "open" | "reconnect" | "retry" | "timer" | "background" | "poll";

export interface QueueOptions {
  store: Store;
  api: ApiClient;
  /** What `onStatus` last reported, as it came back from storage. */
  savedSchedule?: unknown;
  onStatus(status: QueueStatus): void;
  device?: Device;
  setTimer?: SetTimer;
  random?(): number;
}

const LONGEST_RETRY_AFTER_MS = DAY_MS;
/** A pass has so long before it gives way to a new change, or a run of changes would keep restarting it. */
const PASS_TURN_MS = 2 * SECOND_MS;

/** Decides when to sync. What to send is always read from the store. */
export class RetryQueue {
  private schedule: RetrySchedule | null;
  private readonly waitingTriggers = new Set<Trigger>();
  private passes: Promise<void> | null = null;
  private cancelTimer?: () => void;
  private abortPass?: AbortController;
  private stopped = false;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: QueueOptions) {
    this.schedule = toRetrySchedule(options.savedSchedule);
    this.unsubscribe = options.store.subscribe(({ origin }) => {
      if (origin !== "sync") void this.sync("change");
    });
  }

  /** Resolves, and never rejects, once the queue is idle again. */
  sync(trigger: Trigger): Promise<void> {
    const unasked = ["change", "background", "poll"].includes(trigger);
    const mustWait =
      unasked && this.schedule?.serverAskedToWait && this.remainingMs() > 0;
    // The pass under way may end the wait, and then no timer would send this change.
    if (this.stopped || (mustWait && !this.passes)) return Promise.resolve();
    if (trigger === "poll" && this.passes) return this.passes;
    // The request under way may hang on a connection that is gone.
    if (trigger === "reconnect" || trigger === "retry") this.abortPass?.abort();
    this.waitingTriggers.add(trigger);
    return (this.passes ??= this.runPasses());
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe();
    this.cancelTimer?.();
    this.abortPass?.abort();
  }

  private remainingMs(): number {
    const remaining =
      (this.schedule?.nextTryAt ?? 0) - this.options.store.environment.now();
    // No wait is that long, so the clock has stepped back.
    return remaining > LONGEST_RETRY_AFTER_MS ? 0 : remaining;
  }

  private report(syncing: boolean, uploadPercent: number | null = null): void {
    if (!this.stopped)
      this.options.onStatus({
        syncing,
        schedule: this.schedule,
        uploadPercent,
      });
  }

  private async runPasses(): Promise<void> {
    do {
      const triggers = new Set(this.waitingTriggers);
      this.waitingTriggers.clear();
      this.report(true);
      try {
        await this.runPass(triggers);
        this.cancelTimer?.();
        this.schedule = null;
      } catch (error) {
        if (error instanceof Interrupted)
          triggers.forEach((trigger) => this.waitingTriggers.add(trigger));
        else
          this.scheduleRetry(
            error instanceof ApiFailure ? error : undefined,
            triggers,
          );
      }
    } while (this.waitingTriggers.size > 0 && !this.stopped);
    this.passes = null;
    this.report(false);
  }

  private runPass(triggers: Set<Trigger>): Promise<void> {
    const { store, api, device } = this.options;
    const start = store.environment.now();
    let reported: number | null = null;
    return syncOnce(store, api, {
      device,
      includeFailed: triggers.has("retry"),
      skipFailing: triggers.size === 1 && triggers.has("poll"),
      signal: (this.abortPass = new AbortController()).signal,
      shouldYield: () =>
        this.waitingTriggers.size > 0 &&
        Math.abs(store.environment.now() - start) >= PASS_TURN_MS,
      onProgress: (share) => {
        const percent =
          share === null ? null : Math.min(99, Math.floor(share * 100));
        if (percent !== reported) this.report(true, (reported = percent));
      },
    });
  }

  private scheduleRetry(
    failure: ApiFailure | undefined,
    triggers: Set<Trigger>,
  ): void {
    const {
      store,
      random = Math.random,
      setTimer = systemTimer,
    } = this.options;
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
