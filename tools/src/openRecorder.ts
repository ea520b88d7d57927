import { Recorder } from "@ride-tracker/core/recorder";
import { Store, type SqlDriver } from "@ride-tracker/core/store";
import { nodeEnvironment } from "./nodeStore";

/** What a launch of the app does. */
export async function openRecorder(driver: SqlDriver): Promise<Recorder> {
  return Recorder.open(await Store.open(driver, nodeEnvironment));
}
