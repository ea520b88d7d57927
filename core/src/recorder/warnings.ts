import { SECOND_MS } from "../ride";
import { isUnderWay, type LiveRide } from "./rideState";

const SIGNAL_LOST_AFTER_MS = 20 * SECOND_MS;

export interface LocationAccess {
  permitted: boolean;
  precise: boolean;
  inBackground: boolean;
  switchedOn: boolean;
}

export type RideWarning =
  | "storage"
  | "permissionRevoked"
  | "locationOff"
  | "approximateOnly"
  | "signalLost"
  | "waitingForGps"
  | "backgroundDenied";

export interface RideConditions {
  ride: LiveRide | null;
  access: LocationAccess;
  storageFailing: boolean;
  now: number;
}

/** Updates can be registered and deliver nothing, so only the age of the last fix counts. */
export function isSilent(ride: LiveRide, now: number): boolean {
  return (
    ride.status === "recording" && now - ride.heardAt >= SIGNAL_LOST_AFTER_MS
  );
}

/** Why no fixes come, naming only the first cause to put right. */
function obstacle(
  ride: LiveRide,
  access: LocationAccess,
  now: number,
): RideWarning | null {
  // With location off, iOS reports every app's permission as denied.
  if (!access.switchedOn) return "locationOff";
  if (!access.permitted) return "permissionRevoked";
  if (!access.precise) return "approximateOnly";
  if (!ride.hasFix) return ride.status === "recording" ? "waitingForGps" : null;
  return isSilent(ride, now) ? "signalLost" : null;
}

/** What stands between the rider and a complete ride, most urgent first. */
export function rideWarnings({
  ride,
  access,
  storageFailing,
  now,
}: RideConditions): RideWarning[] {
  const warnings: RideWarning[] = storageFailing ? ["storage"] : [];
  if (!ride || !isUnderWay(ride) || ride.simulated) return warnings;
  const cause = obstacle(ride, access, now);
  if (cause) warnings.push(cause);
  if (access.permitted && !access.inBackground)
    warnings.push("backgroundDenied");
  return warnings;
}
