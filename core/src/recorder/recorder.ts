import { oneAtATime } from "../async";
import { PROFILE_ID } from "../contract";
import { isDiskFull, type Store } from "../store";
import { GuardedAttachments, type Attachments } from "./attachments";
import type { Fix } from "./fix";
import type { Delivery } from "./intake";
import { clearJournal } from "./journal";
import { EmptyRideError, OpenRide } from "./openRide";
import type { OutlinePoint } from "./outline";
import {
  changeChoice,
  changeStatus,
  startRide,
  toLiveRide,
  type LiveRide,
  type RideChoice,
} from "./rideState";
import type { StorageFault } from "./warnings";

export interface StartOptions extends RideChoice {
  id?: string;
  simulated?: boolean;
  at?: number;
}

export interface SaveOptions extends Pick<RideChoice, "bikeId"> {
  name: string;
  /** The `t` of one of the ride's `stops`. What follows it is dropped. */
  endAt?: number;
}

/** `committed`: all that the ride holds is now on disk. */
export type RecorderEvent = "changed" | "committed";

interface Queued {
  deliveries: Delivery[];
  taken: Promise<void>;
}

/**
 * Records one ride at a time into a store; keep one recorder for each store. Calls may overlap,
 * and take effect in order. Only `save` and `discard` reject when a write fails: after any
 * other, the ride is kept in memory and `storageFault` says why.
 * `at` is always the moment on the phone's clock, by default the present.
 */
export class Recorder {
  private current: OpenRide | null = null;
  private fault: StorageFault | null = null;
  private lastSavedId: string | null = null;
  /** Deliveries that wait their turn together are sorted together. */
  private queued: Queued | null = null;
  private readonly listeners = new Set<(event: RecorderEvent) => void>();
  private readonly queue = oneAtATime();

  private constructor(
    readonly store: Store,
    private readonly attachments: GuardedAttachments,
  ) {}

  /** Picks up the store's unfinished ride, if it has one. */
  static async open(
    store: Store,
    attachments: Attachments = {},
  ): Promise<Recorder> {
    const recorder = new Recorder(store, new GuardedAttachments(attachments));
    recorder.current = await OpenRide.read(store, recorder.attachments);
    store.subscribe(({ origin }) => {
      if (origin === "repair")
        recorder
          .change((ride) => ride.recount())
          .catch((error) => recorder.attachments.report(error));
    });
    return recorder;
  }

  /** Why the last write failed, until one succeeds. */
  get storageFault(): StorageFault | null {
    return this.fault;
  }

  /** The rider has been offered the ride, and has yet to answer. */
  get isOnOffer(): boolean {
    return this.current?.intake.offeredAt != null;
  }

  ride(at = this.now()): LiveRide | null {
    return this.current && toLiveRide(this.current.state, at);
  }

  /** Of bounded size. A recovered ride has it once `loadOutline` has run. */
  outline(): OutlinePoint[] {
    return this.current?.log.outlinePoints() ?? [];
  }

  loadOutline(): Promise<void> {
    return this.inTurn(async () => this.current?.log.loadOutline());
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
      this.current = new OpenRide(this.store, this.attachments, state);
      this.lastSavedId = null;
      await this.write(this.current);
      await this.store.updateSpare();
    });
  }

  /**
   * Call when the rider is shown an interrupted ride. Fixes that continue it still
   * count; those after a gap wait, and count on `resume`.
   */
  offer(at = this.now()): void {
    if (this.current) this.current.intake.offeredAt ??= at;
  }

  /** Takes fixes in any order, late or repeated. Resolves after the commit, if one was due. */
  receive(fixes: readonly Fix[], at = this.now()): Promise<void> {
    const { deliveries, taken } = this.queued ?? this.awaitTurn();
    deliveries.push({ fixes, at });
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
    return this.change((ride) => ride.resume(at));
  }

  stop(at = this.now()): Promise<void> {
    return this.change((ride) => {
      changeStatus(ride.state, "finished", at);
      ride.intake.takeHeld();
      ride.intake.offeredAt = null;
    });
  }

  /** Makes a waiting stretch part of the ride. From inside its pause, that resumes the ride. */
  addWaiting(from: number, at = this.now()): Promise<void> {
    return this.change((ride) => ride.addWaiting(from, at));
  }

  dropWaiting(from: number): Promise<void> {
    return this.change((ride) => ride.dropWaiting(from));
  }

  choose(choice: RideChoice): Promise<void> {
    return this.change(({ state }) => changeChoice(state, choice));
  }

  /** Resolves with the ride's id, also when repeated. After a rejection the ride is still here. */
  save({ name, bikeId, endAt }: SaveOptions): Promise<string> {
    return this.inTurn(async () => {
      const ride = this.current;
      if (!ride && this.lastSavedId) return this.lastSavedId;
      if (!ride) throw new EmptyRideError();
      ride.intake.takeHeld();
      changeChoice(ride.state, { bikeId });
      await ride.save(name, endAt);
      this.close();
      return (this.lastSavedId = ride.state.id);
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.current) return;
      await this.store.database.transaction(clearJournal);
      await this.store.updateSpare();
      this.close();
    });
  }

  private now(): number {
    return this.store.environment.now();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    this.queued = null;
    return this.queue(() => work().finally(() => this.announce("changed")));
  }

  private awaitTurn(): Queued {
    const deliveries: Delivery[] = [];
    const taken = this.inTurn(async () => {
      const ride = this.current;
      if (ride) await this.attachments.prepare(this.store, ride.state.routeId);
      if (this.queued?.deliveries === deliveries) this.queued = null;
      if (ride?.take(deliveries)) await this.write(ride);
    });
    return (this.queued = { deliveries, taken });
  }

  private change(
    apply: (ride: OpenRide) => void | Promise<void>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const ride = this.current;
      if (!ride) return;
      try {
        await apply(ride);
      } finally {
        await this.write(ride);
      }
    });
  }

  private async write(ride: OpenRide): Promise<void> {
    ride.dirty = true;
    try {
      await ride.log.commit();
      ride.dirty = false;
      this.fault = null;
      this.announce("committed");
    } catch (error) {
      this.fault = isDiskFull(error) ? "storageFull" : "storageFailed";
      this.attachments.report(error);
    }
  }

  private close(): void {
    this.current = null;
    this.fault = null;
  }

  private announce(event: RecorderEvent): void {
    for (const listener of this.listeners)
      this.attachments.attempt(() => listener(event), undefined);
  }
}
