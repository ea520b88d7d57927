import {
  rideWarnings,
  type LocationAccess,
  type Recorder,
  type RideStatus,
} from "@ride-tracker/core/recorder";
import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import { readLocationAccess } from "../device/locationAccess";
import { recordingMirrored } from "../state/recordingSlice";
import { reduxStore } from "../state/store";
import { rideClock } from "./simulator";

/** Copies the signed-in account's recorder into Redux. Nothing flows the other way. */
class Mirror {
  /** When the system rebuilds the app's window, the new UI can mount before the old one has gone. */
  mounts = 0;
  /** The system refused the last start of location updates. */
  startFailed = false;
  signedOutRide: RideStatus | null = null;
  recorder: Recorder | null = null;
  private access: LocationAccess = {
    permitted: true,
    precise: true,
    inBackground: true,
    switchedOn: true,
  };
  private unsubscribe?: () => void;

  /** The app's UI exists, on screen or not. */
  get mounted(): boolean {
    return this.mounts > 0;
  }

  show(recorder: Recorder | null): void {
    if (recorder !== this.recorder) {
      this.unsubscribe?.();
      this.unsubscribe = recorder?.subscribe(
        (event) => event === "changed" && this.publish(),
      );
      this.recorder = recorder;
      recorder?.offer();
    }
    this.publish();
  }

  /** Resolves with whether the access has changed. */
  async readAccess(): Promise<boolean> {
    const before = this.access;
    this.access = await readLocationAccess();
    this.publish();
    return !shallowEqual(before, this.access);
  }

  publish(): void {
    // Drawing for a locked screen only drains the battery; the return to the app catches up.
    if (!this.mounted || AppState.currentState === "background") return;
    const { recorder, access } = this;
    const now = rideClock(recorder);
    const ride = recorder?.ride(now) ?? null;
    const shown = reduxStore.getState().recording;
    const warnings = rideWarnings({
      ride,
      access,
      storageFault: recorder?.storageFault ?? null,
      startFailed: this.startFailed,
      now,
    });
    // Unchanged parts keep their identity, so that the map is not drawn again for nothing.
    const sameTrack =
      shown.outline.length > 0 &&
      shown.ride?.id === ride?.id &&
      shown.ride?.pointCount === ride?.pointCount;
    reduxStore.dispatch(
      recordingMirrored({
        ready: recorder !== null,
        ride,
        outline: sameTrack ? shown.outline : (recorder?.outline() ?? []),
        recovered: recorder?.isOnOffer ?? false,
        signedOutRide: this.signedOutRide,
        warnings: shallowEqual(warnings, shown.warnings)
          ? shown.warnings
          : warnings,
      }),
    );
  }
}

export const mirror = new Mirror();
