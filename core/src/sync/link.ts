import { ApiFailure, type ApiClient, type Call } from "../api";
import { headsReplySchema, MAX_PART_BYTES } from "../contract";
import { clamp } from "../numbers";
import { SECOND_MS } from "../time";

/** Holds an ordinary ride, and leaves a 2.5 kB/s link before it would seem to have stalled. */
const FIRST_BYTES = 64_000;
const FEWEST_BYTES = 2000;
/** The system takes a body long before it has left, so an upload can be silent while it moves. */
const STALL_MS = 28 * SECOND_MS;
const SLOW_MS = STALL_MS / 2;
const PROBE_MS = 8 * SECOND_MS;
/** With halving at each cut, this settles at two or three parts to a connection. */
const GROWTH = 1.3;

/** Thrown through a pass that is to start again. */
export class Interrupted extends Error {}

export interface LinkOptions {
  /** Ends the request under way. */
  signal?: AbortSignal;
  /** Asked between requests. */
  shouldYield?(): boolean;
  /** The share of the upload under way that has left, and `null` when none is moving. */
  onProgress?(share: number | null): void;
}

/** No reply, or a proxy's word that the request was too large or too slow. */
const mayBeTooLarge = ({ code }: ApiFailure): boolean =>
  ["unreachable", "http_408", "http_413", "http_504"].includes(code);

/** The way to the server during one pass. It learns how much one request can carry. */
export class Link {
  /** The server could not be reached at all, so no record is to blame. */
  isDown = false;
  private bytes = FIRST_BYTES;
  private justWorked = false;

  constructor(
    private readonly api: ApiClient,
    private readonly now: () => number,
    private readonly options: LinkOptions = {},
  ) {}

  get maxBytes(): number {
    return Math.floor(this.bytes);
  }

  readonly json: ApiClient["json"] = (call, schema) =>
    this.api.json(this.patient(call), schema);
  readonly send: ApiClient["send"] = (call) =>
    this.api.send(this.patient(call));

  report(share: number | null): void {
    this.options.onProgress?.(share);
  }

  /**
   * Runs `step`, which should keep to `maxBytes`. While it gets no reply and the server is up, it runs again
   * with fewer. Only a step that `fills` its request shows that the link can carry more than at first.
   */
  async carry<T>(step: () => Promise<T>, fills = false): Promise<T> {
    return (await this.carryWhole(0, step, fills)) as T;
  }

  /** For a request that cannot shrink: `null` once the link does not carry that many `bytes`. */
  async carryWhole<T>(
    bytes: number,
    step: () => Promise<T>,
    fills = false,
  ): Promise<T | null> {
    for (let failures = 0; bytes <= this.maxBytes; failures++) {
      if (this.options.shouldYield?.()) throw new Interrupted();
      const start = this.now();
      try {
        const result = await step();
        if (this.now() - start > SLOW_MS) this.resize(1 / 2);
        else if (fills || this.bytes * GROWTH < FIRST_BYTES)
          this.resize(GROWTH);
        this.justWorked = true;
        return result;
      } catch (error) {
        if (this.options.signal?.aborted) throw new Interrupted();
        if (!(error instanceof ApiFailure && mayBeTooLarge(error))) throw error;
        await this.shrinkAfter(error, failures);
      }
    }
    return null;
  }

  /** Throws `failure` unless the server answers the smallest request. */
  async probe(failure: ApiFailure): Promise<void> {
    const { signal } = this.options;
    const ask = (): Promise<unknown> =>
      this.api.json(
        { method: "GET", path: "/sync", signal, timeoutMs: PROBE_MS },
        headsReplySchema,
      );
    try {
      // The first may get a connection that was about to die.
      await ask().catch((error: ApiFailure) =>
        error.code === "unreachable" ? ask() : Promise.reject(error),
      );
    } catch (error) {
      if (signal?.aborted) throw new Interrupted();
      this.isDown = true;
      throw (error as ApiFailure).retryAfterMs ? error : failure;
    }
  }

  /** A record that nothing could carry says nothing about the next one. */
  startAfresh(): void {
    this.bytes = FIRST_BYTES;
  }

  private async shrinkAfter(
    failure: ApiFailure,
    earlierFailures: number,
  ): Promise<void> {
    const { justWorked } = this;
    this.justWorked = false;
    // A connection that is reused may die in the middle of any request.
    if (justWorked) return this.resize(1 / 2);
    this.report(null);
    await this.probe(failure);
    if (this.bytes === FEWEST_BYTES && earlierFailures > 1) throw failure;
    this.resize(1 / 4);
  }

  private resize(factor: number): void {
    this.bytes = clamp(this.bytes * factor, FEWEST_BYTES, MAX_PART_BYTES);
  }

  private patient(call: Call): Call {
    return { ...call, signal: this.options.signal, timeoutMs: STALL_MS };
  }
}
