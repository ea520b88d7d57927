import type { LiveRide, RideWarning } from "@ride-tracker/core/recorder";
import { Platform } from "react-native";

export type RidePhase =
  | "recording"
  | "simulated"
  | "autoPaused"
  | "paused"
  | "noSignal"
  | "notRecording"
  | "recovered"
  | "finished";

const PHASE_UNDER: Record<RideWarning, RidePhase | null> = {
  permissionRevoked: "notRecording",
  locationOff: "notRecording",
  approximateOnly: "notRecording",
  startFailed: "notRecording",
  signalLost: "noSignal",
  waitingForGps: "noSignal",
  storageFull: null,
  storageFailed: null,
  backgroundDenied: null,
};

/** A phone reports a position that stays the same, and a browser may fall silent instead. */
const PHASE_WHEN_STALE = Platform.OS === "web" ? "autoPaused" : "noSignal";

export function phaseOf(
  ride: LiveRide,
  { recovered, warnings }: { recovered: boolean; warnings: RideWarning[] },
): RidePhase {
  if (ride.status === "finished") return "finished";
  if (recovered) return "recovered";
  if (ride.status === "paused") return "paused";
  const warned = warnings.map((warning) => PHASE_UNDER[warning]).find(Boolean);
  if (warned) return warned;
  if (ride.stale) return PHASE_WHEN_STALE;
  if (ride.live.autoPaused) return "autoPaused";
  return ride.simulated ? "simulated" : "recording";
}

export function isMoving(phase: RidePhase): boolean {
  return phase === "recording" || phase === "simulated";
}
