import { SECOND_MS } from "../time";
import { isUnderWay, type LiveRide } from "./rideState";

const SIGNAL_LOST_AFTER_MS = 20 * SECOND_MS;

export interface LocationAccess {
  permitted: boolean;
  precise: boolean;
  inBackground: boolean;
  switchedOn: boolean;
}

export type StorageFault = "storageFull" | "storageFailed";

export type RideWarning =
  | StorageFault
  | "permissionRevoked"
  | "locationOff"
  | "approximateOnly"
  | "startFailed"
  | "signalLost"
  | "waitingForGps"
  | "backgroundDenied";

export interface RideConditions {
  ride: LiveRide | null;
  access: LocationAccess;
  storageFault: StorageFault | null;
  /** The system refused to start location updates. */
  startFailed: boolean;
  now: number;
}

/** Updates can be registered and deliver nothing, so only the age of the last fix counts. */
export function isSilent({ lastFixAt }: LiveRide, now: number): boolean {
  return lastFixAt === null || now - lastFixAt >= SIGNAL_LOST_AFTER_MS;
}

/** Why no fixes come, naming only the first cause to put right. */
function obstacle(
  ride: LiveRide,
  { access, startFailed, now }: RideConditions,
): RideWarning | null {
  // With location off, iOS reports every app's permission as denied.
  if (!access.switchedOn) return "locationOff";
  if (!access.permitted) return "permissionRevoked";
  if (!access.precise) return "approximateOnly";
  if (!isSilent(ride, now)) return null;
  if (startFailed) return "startFailed";
  if (ride.status !== "recording") return null;
  return (ride.lastFixAt ?? 0) < ride.statusSince
    ? "waitingForGps"
    : "signalLost";
}

/** What stands between the rider and a complete ride, most urgent first. */
export function rideWarnings(conditions: RideConditions): RideWarning[] {
  const { ride, access, storageFault } = conditions;
  const warnings: RideWarning[] = storageFault ? [storageFault] : [];
  if (!ride || !isUnderWay(ride) || ride.simulated) return warnings;
  const cause = obstacle(ride, conditions);
  if (cause) warnings.push(cause);
  if (access.permitted && !access.inBackground)
    warnings.push("backgroundDenied");
  return warnings;
}
