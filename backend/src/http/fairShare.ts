import { oneAtATime, type InTurn } from "@ride-tracker/core/async";
import { Refusal } from "@ride-tracker/core/contract";
import { AsyncLocalStorage } from "node:async_hooks";
import { setTimeout as sleep } from "node:timers/promises";

// One process does one thing at a time, so a caller's large requests would make everyone else wait.

/** Work is counted in bytes of JSON, or what costs as much. An ordinary request does less than this. */
const FREE_BYTES = 150_000;
/** A rest is about twenty times as long as the work took. */
const BYTES_PER_RESTING_MS = 400;
const LONGEST_REST_MS = 5000;
/** Others count as present for so long after their last request. */
const PRESENT_MS = 1000;
const MAX_WAITING = 32;
/** Bytes that are only moved cost this much less. */
export const BINARY_DISCOUNT = 3;

interface Caller {
  inTurn: InTurn;
  waiting: number;
  restsUntil: number;
}

const meter = new AsyncLocalStorage<{ bytes: number }>();

/** Counts work towards the request that is being served. */
export function noteWork(bytes: number): void {
  const work = meter.getStore();
  if (work) work.bytes += bytes;
}

/** Serves each caller's requests one at a time. After a large one the caller rests, but only while others are there. */
export class FairShare {
  private readonly callers = new Map<string, Caller>();
  /** The last two callers to be seen, the newest first. */
  private seen: { name: string; at: number }[] = [];

  /** A caller's `lane`s wait for nothing but themselves, so that slow planning holds up no sync. */
  async serve<T>(
    name: string,
    lane: string,
    job: () => Promise<T>,
  ): Promise<T> {
    const key = `${lane} ${name}`;
    const caller = this.callers.get(key) ?? {
      inTurn: oneAtATime(),
      waiting: 0,
      restsUntil: 0,
    };
    if (caller.waiting >= MAX_WAITING)
      throw new Refusal(
        429,
        "rate_limited",
        "Too many requests are waiting.",
        5,
      );
    this.callers.set(key, caller);
    this.seen = [
      { name, at: performance.now() },
      ...this.seen.filter((other) => other.name !== name),
    ].slice(0, 2);
    caller.waiting++;
    try {
      return await caller.inTurn(() => this.afterRest(name, caller, job));
    } finally {
      caller.waiting--;
      const forget = (): unknown =>
        caller.waiting === 0 &&
        caller.restsUntil <= performance.now() &&
        this.callers.get(key) === caller &&
        this.callers.delete(key);
      if (!forget()) setTimeout(forget, LONGEST_REST_MS + PRESENT_MS).unref();
    }
  }

  private hasCompany(name: string): boolean {
    return this.seen.some(
      (other) =>
        other.name !== name && performance.now() - other.at < PRESENT_MS,
    );
  }

  private async afterRest<T>(
    name: string,
    caller: Caller,
    job: () => Promise<T>,
  ): Promise<T> {
    // The first wait lets in those whose requests arrived during the work.
    while (performance.now() < caller.restsUntil) {
      await sleep(10);
      if (!this.hasCompany(name)) break;
    }
    const work = { bytes: 0 };
    try {
      return await meter.run(work, job);
    } finally {
      const restMs = Math.min(
        (work.bytes - FREE_BYTES) / BYTES_PER_RESTING_MS,
        LONGEST_REST_MS,
      );
      caller.restsUntil = performance.now() + restMs;
    }
  }
}
