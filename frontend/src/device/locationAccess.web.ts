import type { Position } from "@ride-tracker/core/geo";
import type { LocationAccess } from "@ride-tracker/core/recorder";

const POSITION_TIMEOUT_MS = 10_000;

const permission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: "geolocation" });

export async function readLocationAccess(): Promise<LocationAccess> {
  return {
    // Until the rider has answered, watching the position brings up the question.
    permitted: (await permission()).state !== "denied",
    precise: true,
    // A browser gives no positions to a hidden page.
    inBackground: false,
    switchedOn: true,
  };
}

function locate(timeout: number): Promise<Position | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout },
    ),
  );
}

export async function requestForegroundLocation(): Promise<boolean> {
  // A browser asks only when a position is wanted. The timeout starts at the rider's answer.
  if ((await permission()).state === "prompt") await locate(1);
  return (await permission()).state === "granted";
}

export async function requestBackgroundLocation(): Promise<boolean> {
  return false;
}

/** A page cannot open the browser's settings. */
export async function askForLocationAccess(): Promise<void> {
  await requestForegroundLocation();
}

export function currentPosition(): Promise<Position | null> {
  return locate(POSITION_TIMEOUT_MS);
}
