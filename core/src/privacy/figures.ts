import { toInstant, type PublicRide, type Ride } from "../contract";
import { secretNumber } from "./secretNumbers";

const MS_PER_DEGREE_EAST = 240_000;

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

/** The day by the sun, since a ride has no time zone. The hour would tell when nobody is home. */
export function publicDay(startedAt: string, lon: number): string {
  return toInstant(
    Date.parse(startedAt) + Math.round(lon) * MS_PER_DEGREE_EAST,
  ).slice(0, 10);
}
