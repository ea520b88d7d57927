import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { toFix, type FixListener } from "./toFix";

/** The system keeps this name across app updates; under another, a running ride would end. */
const TASK_NAME = "ride-location";

/** With 0, iOS would hold fixes back after a clock step until their times had caught up. */
const NEVER_DEFER_MS = Platform.OS === "ios" ? -Number.MAX_SAFE_INTEGER : 0;

export function defineLocationTask(onFixes: FixListener): void {
  defineTask<{ locations?: Location.LocationObject[] } | null | undefined>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) console.warn(error.message);
      await onFixes(data?.locations?.map(toFix) ?? []);
    },
  );
}

/** Restarts updates that are running already. On Android it throws unless the app is on screen. */
export function startLocationUpdates(notice: {
  title: string;
  body: string;
}): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    // With a distance filter, a rider who stops would yield no fixes to show it.
    distanceInterval: 0,
    // Deferred fixes sit in memory that dies with the process.
    deferredUpdatesInterval: NEVER_DEFER_MS,
    deferredUpdatesDistance: 0,
    // iOS would otherwise pause at a long stop, and never start again.
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      killServiceOnDestroy: false,
    },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}
