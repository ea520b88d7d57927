import type { Stored } from "@ride-tracker/core/store";
import { rideReport } from "../rideReport";

export function storedRideReport(ride: Stored<"ride">): object {
  return { ...rideReport(ride), state: "saved" };
}
