import { toFix, type FixListener } from "./toFix";

let listener: FixListener | undefined;
let watchId: number | undefined;

export function defineLocationTask(onFixes: FixListener): void {
  listener = onFixes;
}

export async function startLocationUpdates(): Promise<void> {
  await stopLocationUpdates();
  watchId = navigator.geolocation.watchPosition(
    (position) => {
      const fix = toFix(position);
      // In a browser an accuracy of 0 means that none was given, not that the fix is invalid.
      void listener?.([
        {
          ...fix,
          accuracyM: fix.accuracyM || null,
          altitudeAccuracyM: fix.altitudeAccuracyM || null,
        },
      ]);
    },
    // A refusal shows in the permission's state, and any other error in the age of the last fix.
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

export async function stopLocationUpdates(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}
