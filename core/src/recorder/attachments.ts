import { type LiveReadings } from "../ride";
import { SECOND_MS } from "../time";
import type { Store } from "../store";
import type { TrackPoint } from "../track";
import type { SensorReading } from "./fix";
import type { Reminder } from "./reminders";

const LONGEST_PREPARATION_MS = 2 * SECOND_MS;

interface SensorSource {
  /** `t` is a fix's time on the phone's clock. Leaves out what is unknown or stale. */
  readingAt(t: number): SensorReading;
  /** Told when a ride is under way, also after a relaunch, and when it has ended. */
  setRiding?(riding: boolean): void;
}

export interface Observation extends LiveReadings {
  /** The point comes from a backlog, and the rider is long past it. */
  late: boolean;
}

export interface PointObserver<State = unknown> {
  /** Runs before each delivery of fixes, which waits for it only briefly. */
  prepare?(store: Store, routeId: string | null): Promise<void>;
  /**
   * Runs once for each accepted point. The result, small plain JSON, is committed
   * with the points. `state` is `undefined` at first and after a change of route.
   */
  observe(
    state: State | undefined,
    point: TrackPoint,
    live: Observation,
  ): State | undefined;
}

export interface Attachments {
  sensors?: SensorSource;
  observer?: PointObserver;
  onReminder?(reminder: Reminder, store: Store): void;
  /** Hears of each fault that the recorder rides out. */
  onFault?(error: unknown): void;
}

/** Wraps the attachments, so that none can fail or stall a ride. */
export class GuardedAttachments {
  private preparing = false;

  constructor(private readonly attachments: Attachments) {}

  readingAt(t: number): SensorReading {
    return this.attempt(
      () => ({ ...this.attachments.sensors?.readingAt(t) }),
      {},
    );
  }

  async prepare(store: Store, routeId: string | null): Promise<void> {
    const { observer } = this.attachments;
    if (!observer?.prepare || this.preparing) return;
    this.preparing = true;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, LONGEST_PREPARATION_MS);
      void Promise.resolve()
        .then(() => observer.prepare?.(store, routeId))
        .catch((error) => this.report(error))
        .finally(() => {
          this.preparing = false;
          clearTimeout(timer);
          resolve();
        });
    });
  }

  observe(state: unknown, point: TrackPoint, live: () => Observation): unknown {
    const { observer } = this.attachments;
    if (!observer) return state;
    return this.attempt(() => {
      const next = observer.observe(state, { ...point }, live());
      // A result that JSON cannot hold would otherwise fail every commit.
      JSON.stringify(next);
      return next;
    }, state);
  }

  remind(reminder: Reminder, store: Store): void {
    this.attempt(
      () => this.attachments.onReminder?.(reminder, store),
      undefined,
    );
  }

  attempt<T>(work: () => T, otherwise: T): T {
    try {
      return work();
    } catch (error) {
      this.report(error);
      return otherwise;
    }
  }

  report(error: unknown): void {
    this.attachments.onFault?.(error);
  }
}
