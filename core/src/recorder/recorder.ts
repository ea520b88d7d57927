import { oneAtATime } from "../async";
import { PROFILE_ID } from "../contract";
import type { Store } from "../store";
import { Shield, type Attachments } from "./attachments";
import { toPoint, type Fix } from "./fix";
import { clearJournal, readRideState } from "./journal";
import { OpenRide, type Delivery } from "./openRide";
import type { OutlinePoint } from "./outline";
import {
  changeChoice,
  changeStatus,
  startRide,
  toLiveRide,
  type LiveRide,
  type RideChoice,
} from "./rideState";

export class EmptyRideError extends Error {
  constructor() {
    super("There is no recorded track to save.");
  }
}

export interface StartOptions extends RideChoice {
  id?: string;
  simulated?: boolean;
  at?: number;
}

export interface SaveOptions extends Pick<RideChoice, "bikeId"> {
  name: string;
}

/** `committed`: all that the ride holds is now on disk. */
export type RecorderEvent = "changed" | "committed";

/**
 * Records one ride at a time into a store; keep one recorder for each store. Calls may overlap,
 * and take effect in order. Only `save` and `discard` reject when a write fails: after any
 * other, the ride is kept in memory and `storageFailing` is true until a write succeeds.
 * `at` is always the moment on the phone's clock, by default the present.
 */
export class Recorder {
  private current: OpenRide | null = null;
  private failing = false;
  private lastSavedId: string | null = null;
  /** Deliveries that wait their turn together are sorted together. */
  private waiting: { delivery: Delivery; taken: Promise<void> } | null = null;
  private readonly listeners = new Set<(event: RecorderEvent) => void>();
  private readonly queue = oneAtATime();

  private constructor(
    readonly store: Store,
    private readonly shield: Shield,
  ) {}

  /** Picks up the store's unfinished ride, if it has one, by reading a single row. */
  static async open(
    store: Store,
    attachments: Attachments = {},
  ): Promise<Recorder> {
    const recorder = new Recorder(store, new Shield(attachments));
    const state = await store.database.read(readRideState);
    if (state) recorder.current = new OpenRide(store, recorder.shield, state);
    return recorder;
  }

  get storageFailing(): boolean {
    return this.failing;
  }

  ride(at = this.now()): LiveRide | null {
    return this.current && toLiveRide(this.current.state, at);
  }

  /** Of bounded size. A recovered ride has it once `loadOutline` has run. */
  outline(): OutlinePoint[] {
    return this.current?.line() ?? [];
  }

  loadOutline(): Promise<void> {
    return this.inTurn(async () => this.current?.loadOutline());
  }

  subscribe(listener: (event: RecorderEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Does nothing while there is an unfinished ride. */
  start({ id, at = this.now(), ...choice }: StartOptions = {}): Promise<void> {
    return this.inTurn(async () => {
      if (this.current) return;
      const profile = await this.store.get("profile", PROFILE_ID);
      const state = startRide({
        ...choice,
        id: id ?? this.store.environment.newId(),
        startedAt: at,
        weightKg: profile?.weightKg,
      });
      this.current = new OpenRide(this.store, this.shield, state);
      this.lastSavedId = null;
      await this.write(this.current);
    });
  }

  /** Takes fixes in any order, late or repeated. Resolves after the commit, if one was due. */
  receive(fixes: readonly Fix[], at = this.now()): Promise<void> {
    const { delivery, taken } = this.waiting ?? this.awaitTurn();
    for (const fix of fixes) {
      const point = toPoint(fix, this.shield.readingAt(fix.t));
      if (point) delivery.arrivals.push({ point, arrivedAt: at });
      delivery.times.push(fix.t);
    }
    return taken;
  }

  /** Writes now whatever is not on disk yet. */
  commit(): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.dirty) await this.write(this.current);
    });
  }

  pause(at = this.now()): Promise<void> {
    return this.change(({ state }) => {
      if (state.status === "recording") changeStatus(state, "paused", at);
    });
  }

  resume(at = this.now()): Promise<void> {
    return this.change(({ state }) => changeStatus(state, "recording", at));
  }

  stop(at = this.now()): Promise<void> {
    return this.change((ride) => {
      changeStatus(ride.state, "finished", at);
      ride.takeHeld();
    });
  }

  choose(choice: RideChoice): Promise<void> {
    return this.change(({ state }) => changeChoice(state, choice));
  }

  /** Resolves with the ride's id, also when repeated. After a rejection the ride is still here. */
  save({ name, bikeId }: SaveOptions): Promise<string> {
    return this.inTurn(async () => {
      const ride = this.current;
      if (!ride && this.lastSavedId) return this.lastSavedId;
      ride?.takeHeld();
      if (!ride?.state.pointCount) throw new EmptyRideError();
      changeChoice(ride.state, { bikeId });
      await ride.save(name);
      this.close();
      return (this.lastSavedId = ride.state.id);
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.current) return;
      await this.store.database.transaction(clearJournal);
      this.close();
    });
  }

  private now(): number {
    return this.store.environment.now();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    this.waiting = null;
    return this.queue(() => work().finally(() => this.announce("changed")));
  }

  private awaitTurn(): { delivery: Delivery; taken: Promise<void> } {
    const delivery: Delivery = { arrivals: [], times: [] };
    const taken = this.inTurn(async () => {
      const ride = this.current;
      if (ride) await this.shield.prepare(this.store, ride.state.routeId);
      if (this.waiting?.delivery === delivery) this.waiting = null;
      if (ride?.take(delivery)) await this.write(ride);
    });
    return (this.waiting = { delivery, taken });
  }

  private change(apply: (ride: OpenRide) => void): Promise<void> {
    return this.inTurn(async () => {
      if (!this.current) return;
      apply(this.current);
      await this.write(this.current);
    });
  }

  private async write(ride: OpenRide): Promise<void> {
    ride.dirty = true;
    try {
      await ride.commit();
      this.failing = false;
      this.announce("committed");
    } catch (error) {
      this.failing = true;
      this.shield.report(error);
    }
  }

  private close(): void {
    this.current = null;
    this.failing = false;
  }

  private announce(event: RecorderEvent): void {
    for (const listener of this.listeners)
      this.shield.attempt(() => listener(event), undefined);
  }
}
