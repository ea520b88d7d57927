import { liveReadings } from "../ride";
import { MINUTE_MS, SECOND_MS } from "../time";
import type { TrackPoint } from "../track";
import type { GuardedAttachments } from "./attachments";
import { inRidingOrder } from "./clockSteps";
import { filterFix, flushFilters } from "./filters";
import { toCandidate, type Candidate, type Fix } from "./fix";
import { isPause } from "./legs";
import { compareClocks, takenAt, timingOf } from "./phoneClock";
import type { PointLog } from "./pointLog";
import type { RideState } from "./rideState";
import { summarize } from "./summary";
import {
  beginStretch,
  detectSetOff,
  growStretch,
  isGrowing,
  type WaitingStretch,
} from "./waiting";

/** Longer than a kill and a quick relaunch lose. Points that are nearer in time continue each other. */
export const INTERRUPTION_MS = 30 * SECOND_MS;
/** The first fix that an opened app gets may be a cached one, from just before. */
const CACHED_FIX_MS = MINUTE_MS;

/** One call of the location task, and when it came. */
export interface Delivery {
  fixes: readonly Fix[];
  at: number;
}

/** The fix that the filters have just taken, which may have let earlier ones through. */
interface Occasion {
  takenAt: number;
  late: boolean;
}

/** Decides what becomes of each fix: a point of the ride, one that waits for the rider, or nothing. */
export class Intake {
  /** When the rider was offered this ride after an interruption, until they have answered. */
  offeredAt: number | null = null;

  constructor(
    private readonly state: RideState,
    private readonly log: PointLog,
    private readonly attachments: GuardedAttachments,
  ) {}

  /** Returns whether any fix was usable. */
  take(deliveries: readonly Delivery[]): boolean {
    const { state } = this;
    const { clock, steps } = state.filters;
    const fixes = deliveries.flatMap((delivery) => this.unpack(delivery));
    for (const fix of inRidingOrder(steps, fixes)) {
      const occasion = {
        takenAt: takenAt(clock, fix),
        late: timingOf(clock, fix) === "late",
      };
      const isNews =
        !occasion.late ||
        occasion.takenAt > (state.lastFixAt ?? state.startedAt);
      if (isNews) state.lastFixAt = occasion.takenAt;
      for (const believed of filterFix(state.filters, fix))
        this.place(believed, occasion);
    }
    // After Stop no more fixes will come to settle a doubt.
    if (state.status === "finished") this.takeHeld();
    return fixes.length > 0;
  }

  takeHeld(): void {
    const occasion = { takenAt: this.state.lastFixAt ?? 0, late: true };
    for (const fix of flushFilters(this.state.filters))
      this.place(fix, occasion);
  }

  /** Adds a point to the end of the ride. */
  append(point: TrackPoint): void {
    const { summary, weightKg } = this.state;
    if (summary.pointCount === 0) point.afterPause = false;
    summarize(summary, point, weightKg);
    this.log.append(point, summary.metrics.motion.breaks);
  }

  private unpack({ fixes, at }: Delivery): Candidate[] {
    const { clock } = this.state.filters;
    this.state.fixCount += fixes.length;
    const t = newestTime(fixes);
    if (t > 0) compareClocks(clock, { t, arrivedAt: at });
    return fixes.flatMap((fix) => {
      const sensed = this.attachments.readingAt(
        takenAt(clock, { t: fix.t, arrivedAt: at }),
      );
      return toCandidate(fix, sensed, at) ?? [];
    });
  }

  private place(
    { arrivedAt, leg, ...point }: Candidate,
    occasion: Occasion,
  ): void {
    const { state } = this;
    if (isGrowing(state.waiting, leg)) return this.keepWaiting(point, false);
    if (leg > state.leg && isPause(leg)) {
      const ridden =
        leg !== state.waiting.decidedLeg && detectSetOff(state.waiting, point);
      return ridden ? this.beginWaiting("pause", leg, ridden) : undefined;
    }
    if (this.followsInterruption(point, occasion))
      return this.beginWaiting("interruption", leg, [point]);
    point.afterPause = leg > state.leg;
    state.leg = Math.max(leg, state.leg);
    this.append(point);
    state.observed = this.attachments.observe(state.observed, point, () => ({
      ...liveReadings(state.summary.metrics),
      late: occasion.late,
    }));
  }

  /** Opening the app at home, hours after the battery died, must add nothing unasked. */
  private followsInterruption(point: TrackPoint, occasion: Occasion): boolean {
    const { summary, startedAt } = this.state;
    return (
      this.offeredAt !== null &&
      occasion.takenAt >= this.offeredAt - CACHED_FIX_MS &&
      point.t - (summary.lastPoint?.t ?? startedAt) >= INTERRUPTION_MS
    );
  }

  private beginWaiting(
    cause: WaitingStretch["cause"],
    leg: number,
    points: TrackPoint[],
  ): void {
    points[0].afterPause = leg > this.state.leg;
    beginStretch(this.state.waiting, cause, leg, points[0].t);
    points.forEach((point, index) => this.keepWaiting(point, index === 0));
  }

  private keepWaiting(point: TrackPoint, beginsStretch: boolean): void {
    growStretch(this.state.waiting, point);
    this.log.appendWaiting(point, beginsStretch);
  }
}

/** 0 if none has a time. */
export function newestTime(fixes: readonly Fix[]): number {
  return fixes.reduce(
    (newest, { t }) => (t > newest && t < Infinity ? t : newest),
    0,
  );
}
