import { isUnderWay, type Fix } from "@ride-tracker/core/recorder";
import { mirror } from "./mirror";
import { activeRecorder } from "./recorders";
import { stopIfUnwanted, tellSensors } from "./sources";

/** Holds more than a moment's fixes only while the store will not open. */
const backlog: { fixes: Fix[]; at: number }[] = [];

/** Works with no UI, and never rejects: the system does not offer a batch again. */
export async function deliverFixes(fixes: Fix[]): Promise<void> {
  backlog.push({ fixes, at: Date.now() });
  try {
    const recorder = await activeRecorder();
    const deliveries = backlog.splice(0);
    if (recorder && !recorder.ride()?.simulated) {
      await Promise.all(
        deliveries.map(({ fixes, at }) => recorder.receive(fixes, at)),
      );
      // A runtime without UI is torn down between calls, and its memory with it.
      if (!mirror.mounted) await recorder.commit();
    }
    if (isUnderWay(recorder?.ride())) tellSensors(true);
    else await stopIfUnwanted();
  } catch (error) {
    console.warn(error);
  }
}
