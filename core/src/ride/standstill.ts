import { metersBetween } from "../geo";
import { clamp } from "../numbers";
import type { TrackPoint } from "../track";
import {
  pushTrail,
  rideTrail,
  skipTrail,
  type Ground,
  type StepListener,
} from "./ground";
import {
  deviceKmh,
  HOLD_BELOW_KMH,
  kmhBetween,
  RESUME_ABOVE_KMH,
} from "./speed";
import {
  afterLongestStep,
  departureIn,
  isPossibleAt,
  isSteady,
  stepAt,
  WANDER_M,
} from "./trail";

/** One step this long is a hop amid a standstill, but a gap at its beginning or end. */
const GAP_M = 60;
/** Positions alone show a departure by this lead over the timer's threshold: the noisier, the more. */
const LEAD_PER_JITTER = 5;
const LEAST_LEAD_M = 15;
const MOST_LEAD_M = 35;
/** Less than this between stopping and setting off is the positions' error. */
const LEAST_PUSH_M = 25;
/** A step across a stuck position is believed at once if it is within this factor of the speed before. */
const PACE_MATCH = 1.6;

/** An auto-pause. */
export interface Standstill {
  /** False while the trail may yet turn out to be slow riding that never fell under the threshold. */
  isCertain: boolean;
  /** The rider has covered ground in it. */
  isPushing: boolean;
  /** The speed before it. */
  entryKmh: number;
}

/** What is known of the receiver. */
export interface Receiver {
  /** The typical error from one fix to the next. */
  jitterM: number;
  /** It has given speeds, so its 0 means a standstill until positions prove otherwise. */
  knowsSpeed: boolean;
}

export const saysStanding = (
  { knowsSpeed }: Receiver,
  { speedMs }: TrackPoint,
): boolean => knowsSpeed && speedMs === 0;

function hasSetOff(
  { trail }: Ground,
  { entryKmh }: Standstill,
  receiver: Receiver,
): boolean {
  const end = trail.length - 1;
  const measured = deviceKmh(trail[end]);
  if (measured !== null) return measured > RESUME_ABOVE_KMH;
  const isZero = saysStanding(receiver, trail[end]);
  const enoughM = isZero
    ? MOST_LEAD_M
    : clamp(LEAD_PER_JITTER * receiver.jitterM, LEAST_LEAD_M, MOST_LEAD_M);
  const { index, leadM } = departureIn(trail, RESUME_ABOVE_KMH);
  if (leadM < enoughM) return false;
  if (end === 1) {
    const ofPace = kmhBetween(trail[0], trail[end]) / entryKmh;
    return !isZero && ofPace < PACE_MATCH && ofPace > 1 / PACE_MATCH;
  }
  if (isSteady(trail, index, end)) return true;
  // One long step is a gap if the ride goes on after it, and otherwise a hop.
  const since = afterLongestStep(trail, index);
  const onward = departureIn(since, RESUME_ABOVE_KMH);
  return (
    onward.leadM >= enoughM && isSteady(since, onward.index, since.length - 1)
  );
}

/** Counts what led up to the trail's point `end`, and makes that its first. */
export function leaveStandstill(
  ground: Ground,
  { isPushing }: Standstill,
  end: number,
  onStep: StepListener,
): void {
  const { trail } = ground;
  const meters = metersBetween(trail[0], trail[end]);
  const isGap = (index: number): boolean =>
    stepAt(trail, index) >= GAP_M && isPossibleAt(trail, index);
  if (
    isPushing ||
    (meters >= LEAST_PUSH_M &&
      (isSteady(trail, 0, end) || (meters >= GAP_M && [1, end].some(isGap))))
  )
    pushTrail(ground, end, onStep);
  else skipTrail(ground, end);
}

function rideOff(
  ground: Ground,
  standstill: Standstill,
  onStep: StepListener,
): void {
  const { trail } = ground;
  const end = trail.length - 1;
  if (standstill.isCertain) {
    // Setting off is noticed late, and drift before it can look like its beginning.
    const { index } = departureIn(trail, RESUME_ABOVE_KMH);
    const kmh =
      deviceKmh(trail[end]) ??
      kmhBetween(trail[Math.min(index, end - 1)], trail[end]);
    leaveStandstill(
      ground,
      standstill,
      departureIn(trail, Math.max(RESUME_ABOVE_KMH, kmh / 3)).index,
      onStep,
    );
  }
  rideTrail(ground, onStep);
}

/** Judges the trail of an auto-paused ride after a new position. Returns whether the timer runs again. */
export function endsStandstill(
  ground: Ground,
  standstill: Standstill,
  receiver: Receiver,
  onStep: StepListener,
): boolean {
  const { trail } = ground;
  const end = trail.length - 1;
  if (!hasSetOff(ground, standstill, receiver)) {
    if (
      metersBetween(trail[0], trail[end]) < WANDER_M ||
      !isSteady(trail, 0, end)
    )
      return false;
    const { index } = departureIn(trail, HOLD_BELOW_KMH);
    const isBrisk =
      metersBetween(trail[index], trail[end]) > 0.8 * WANDER_M &&
      kmhBetween(trail[index], trail[end]) > RESUME_ABOVE_KMH;
    if (standstill.isCertain && (!isBrisk || deviceKmh(trail[end]) !== null)) {
      pushTrail(ground, end, onStep);
      standstill.isPushing = true;
      return false;
    }
  }
  rideOff(ground, standstill, onStep);
  return true;
}
