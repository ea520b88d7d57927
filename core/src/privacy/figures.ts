import type { PublicRide, Ride } from "../contract";
import { secretNumber } from "./secretNumbers";

const roundTo = (step: number, value: number): number =>
  Math.round(value / step) * step;

/**
 * Exact figures, less the visible line, would measure the hidden way to the door. So they are
 * rounded, and the distance rounds up at a secret point, which many rides cannot average away.
 */
export function publicFigures(
  {
    distanceM,
    movingSec,
    ascentM,
  }: Pick<Ride, "distanceM" | "movingSec" | "ascentM">,
  secret: string,
): Pick<PublicRide, "distanceM" | "movingSec" | "ascentM"> {
  const nudgeM = (secretNumber(secret, "distance") - 0.5) * 600;
  return {
    distanceM: roundTo(1000, Math.max(0, distanceM + nudgeM)),
    movingSec: roundTo(60, movingSec),
    ascentM: ascentM === null ? null : roundTo(10, ascentM),
  };
}

/** The day where the ride began. The hour would tell when nobody is home. */
export function publicDay(startedAt: string, timeZone: string): string {
  // Sweden writes dates as ISO 8601 does.
  return new Date(startedAt).toLocaleDateString("sv-SE", { timeZone });
}
