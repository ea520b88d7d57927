import type { Ride } from "@ride-tracker/core/contract";
import type { Stored } from "@ride-tracker/core/store";

type Reported = Pick<Ride, "pointCount"> & Partial<Pick<Ride, "trackChecksum">>;

/** A ride as the `ride` command prints it: its fields, and `points` as a count. */
export function rideReport<R extends Reported>(
  ride: R,
): Omit<R, keyof Reported> & { points: number } {
  const { pointCount, trackChecksum, ...fields } = ride;
  return { ...fields, points: pointCount };
}

export function storedRideReport(ride: Stored<"ride">): object {
  return { ...rideReport(ride), state: "saved" };
}
