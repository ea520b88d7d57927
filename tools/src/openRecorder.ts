import { Recorder } from "@ride-tracker/core/recorder";
import type { Disk } from "@ride-tracker/core/repair";
import { openStoreOn } from "./nodeStore";

/** What a launch of the app does. */
export async function openRecorder(disk: Disk): Promise<Recorder> {
  return Recorder.open(await openStoreOn(disk));
}
