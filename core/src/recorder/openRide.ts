import { measureTrack } from "../ride";
import { SECOND_MS } from "../time";
import { newRide, type Store } from "../store";
import { encodeTrack, type TrackPoint } from "../track";
import type { GuardedAttachments } from "./attachments";
import { Intake, INTERRUPTION_MS, newestTime, type Delivery } from "./intake";
import { clearJournal, isJournalRepaired, readRideState } from "./journal";
import { currentLeg, isPause, ridingLegFrom } from "./legs";
import { timingOf } from "./phoneClock";
import { PointLog } from "./pointLog";
import { takeReminder } from "./reminders";
import { changeStatus, wentSomewhere, type RideState } from "./rideState";
import { startSummary } from "./summary";
import { upgradeRideState, type RideStateV1 } from "./upgrade";
import { removeStretch } from "./waiting";

const COMMIT_EVERY_MS = 10 * SECOND_MS;

export class EmptyRideError extends Error {
  constructor() {
    super("The ride went nowhere, so there is nothing to save.");
  }
}

/** The unfinished ride, and what can be done to it. One call at a time. */
export class OpenRide {
  readonly log: PointLog;
  readonly intake: Intake;
  /** Something in memory has yet to be written. */
  dirty = false;
  private triedAtFixTime = 0;

  constructor(
    private readonly store: Store,
    private readonly attachments: GuardedAttachments,
    readonly state: RideState,
  ) {
    this.log = new PointLog(store.database, state);
    this.intake = new Intake(state, this.log, attachments);
  }

  /** The store's unfinished ride. Reads a single row, unless a repair or an earlier release left the ride. */
  static read(
    store: Store,
    attachments: GuardedAttachments,
  ): Promise<OpenRide | null> {
    return store.database.read(async (sql) => {
      const state = (await readRideState(sql)) as
        RideState | RideStateV1 | null;
      if (!state) return null;
      const isCurrent = "version" in state;
      const ride = new OpenRide(
        store,
        attachments,
        isCurrent ? state : upgradeRideState(state),
      );
      if (!isCurrent || (await isJournalRepaired(sql)))
        ride.replacePoints(await ride.log.read(sql));
      return ride;
    });
  }

  /** After a repair, makes the figures those of the points that are left. */
  async recount(): Promise<void> {
    this.replacePoints(
      await this.store.database.read((sql) => this.log.read(sql)),
    );
  }

  /** Returns whether a commit is due, by the fixes' own times: timers stop in the background. */
  take(deliveries: readonly Delivery[]): boolean {
    if (this.intake.take(deliveries)) this.dirty = true;
    const reminded = this.remind(deliveries[deliveries.length - 1]);
    const fixes = deliveries.flatMap((delivery) => delivery.fixes);
    const due =
      this.dirty &&
      fixes.some(
        ({ t }) => Math.abs(t - this.triedAtFixTime) >= COMMIT_EVERY_MS,
      );
    if (due) this.triedAtFixTime = newestTime(fixes);
    return due || reminded;
  }

  /** Makes a waiting stretch part of the ride. From inside its pause, that resumes the ride. */
  async addWaiting(from: number, at: number): Promise<void> {
    const { state } = this;
    const stretch = state.waiting.stretches.find(
      (other) => other.from === from,
    );
    if (!stretch) return;
    const comesLast = from > (state.summary.lastPoint?.t ?? 0);
    const [added, ridden] = await this.store.database.read(async (sql) => [
      await this.log.readWaiting(sql, stretch),
      comesLast ? [] : await this.log.read(sql),
    ]);
    this.dropWaiting(from);
    if (comesLast) {
      for (const point of added) this.intake.append(point);
      state.leg = ridingLegFrom(stretch.leg);
    } else {
      const later = ridden.splice(ridden.findIndex(({ t }) => t > from));
      later[0].afterPause = later[0].t - stretch.to >= INTERRUPTION_MS;
      this.replacePoints([...ridden, ...added, ...later]);
    }
    if (isPause(stretch.leg) && stretch.leg === currentLeg(state.filters.legs))
      await this.resume(at);
  }

  /** Also answers the offer of an interrupted ride, so what has waited for that counts. */
  async resume(at: number): Promise<void> {
    this.intake.offeredAt = null;
    changeStatus(this.state, "recording", at);
    for (const { cause, from } of [...this.state.waiting.stretches]) {
      if (cause === "interruption") await this.addWaiting(from, at);
    }
  }

  dropWaiting(from: number): void {
    const stretch = removeStretch(this.state.waiting, from);
    if (stretch) this.log.dropWaiting(stretch);
  }

  /** One transaction makes the ride and removes its journal, so a kill leaves one or the other. */
  async save(name: string, endAt = Infinity): Promise<void> {
    const { id, bikeId, routeId, weightKg } = this.state;
    await this.store.write(async (writer) => {
      const points = (await this.log.read(writer.sql)).filter(
        ({ t }) => t <= endAt,
      );
      const figures = measureTrack(points, weightKg);
      if (!wentSomewhere(figures)) throw new EmptyRideError();
      // First, so that on a full disk the ride can take the journal's pages.
      await clearJournal(writer.sql);
      await writer.createRide(
        id,
        newRide(figures, { name, bikeId, routeId }),
        encodeTrack(points),
      );
    });
  }

  private replacePoints(points: readonly TrackPoint[]): void {
    this.state.summary = startSummary();
    this.log.restart();
    for (const point of points) this.intake.append(point);
  }

  /** Only a current delivery shows how things stand: in the middle of a backlog, more is to come. */
  private remind({ fixes, at }: Delivery): boolean {
    const newest = { t: newestTime(fixes), arrivedAt: at };
    if (timingOf(this.state.filters.clock, newest) === "late") return false;
    const reminder = takeReminder(this.state, at);
    if (reminder) this.attachments.remind(reminder, this.store);
    return reminder !== null;
  }
}
