import { ApiFailure } from "../api";
import { SECOND_MS } from "../time";
import type { Store } from "../store";
import type { Link } from "./link";

/** The names of the jobs that failed while the server was up, the longest ago first. */
const FAILING = "failingJobs";
/** Of jobs that have failed before, a pass gives up after so many in a row. The next begins with others. */
const MAX_REPEATED_FAILURES = 3;
const PROBE_HOLDS_MS = 5 * SECOND_MS;

/** By name, in order. */
export type JobList = Map<string, () => Promise<unknown>>;

/** Runs a pass's pieces of work so that one that fails, however often, holds up no other. */
export class Jobs {
  /** Why something is left for a later pass. */
  failure?: ApiFailure;
  private readonly failedNow = new Set<string>();
  private probedAt = -Infinity;

  private constructor(
    private readonly store: Store,
    private readonly link: Link,
    private readonly failing: Set<string>,
    private readonly savedAs: string,
  ) {}

  static async load(store: Store, link: Link): Promise<Jobs> {
    const names = (await store.setting<string[]>(FAILING)) ?? [];
    return new Jobs(store, link, new Set(names), names.join());
  }

  /** `complete`: the pass has met every job, so one that did not fail in it is done or gone. */
  async save(complete: boolean): Promise<void> {
    const names = complete && !this.failure ? [] : [...this.failing];
    if (names.join() !== this.savedAs)
      await this.store.setSetting(FAILING, names);
  }

  hasFailed(name: string): boolean {
    return this.failing.has(name);
  }

  /** Rethrows whatever would stop any other job as well. */
  async blame(error: unknown): Promise<ApiFailure> {
    if (
      !(error instanceof ApiFailure) ||
      error.kind === "signedOut" ||
      error.retryAfterMs ||
      this.link.isDown
    )
      throw error;
    const now = this.store.environment.now();
    if (
      error.kind !== "refused" &&
      Math.abs(now - this.probedAt) > PROBE_HOLDS_MS
    ) {
      await this.link.probe(error);
      this.probedAt = now;
    }
    this.link.startAfresh();
    return error;
  }

  /** Returns whether it worked. */
  async run(name: string, job: () => Promise<unknown>): Promise<boolean> {
    try {
      await job();
      this.failing.delete(name);
      return true;
    } catch (error) {
      const failure = await this.blame(error);
      this.failure ??= failure;
      this.failedNow.add(name);
      this.failing.delete(name);
      this.failing.add(name);
      return false;
    }
  }

  /** Runs those that have not failed before. */
  async runFresh(jobs: JobList): Promise<void> {
    for (const [name, job] of jobs)
      if (!this.hasFailed(name)) await this.run(name, job);
  }

  /** Runs those that failed in an earlier pass. */
  async runAgain(jobs: JobList): Promise<void> {
    let failures = 0;
    for (const name of [...this.failing]) {
      const job = jobs.get(name);
      if (!job || this.failedNow.has(name)) continue;
      failures = (await this.run(name, job)) ? 0 : failures + 1;
      if (failures === MAX_REPEATED_FAILURES) return;
    }
  }
}
