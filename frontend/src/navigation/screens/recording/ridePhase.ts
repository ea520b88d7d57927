import type { LiveRide } from "@ride-tracker/core/recorder";

export type RidePhase =
  | "recording"
  | "simulated"
  | "autoPaused"
  | "paused"
  | "recovered"
  | "finished";

export function phaseOf(ride: LiveRide, recovered: boolean): RidePhase {
  if (ride.status === "finished") return "finished";
  if (recovered) return "recovered";
  if (ride.status === "paused") return "paused";
  if (ride.live.autoPaused) return "autoPaused";
  return ride.simulated ? "simulated" : "recording";
}

export function isMoving(phase: RidePhase): boolean {
  return phase === "recording" || phase === "simulated";
}
