import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

// The system remembers this name across updates of the app.
const TASK_NAME = "sync-rides";
/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/** Call at module level: the system may start the app only to run `work`. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleBackgroundWork(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, {
    minimumInterval: INTERVAL_MINUTES,
  });
}
