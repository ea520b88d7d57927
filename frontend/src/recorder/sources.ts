import { oneAtATime } from "@ride-tracker/core/async";
import { isUnderWay } from "@ride-tracker/core/recorder";
import { AppState } from "react-native";
import {
  startLocationUpdates,
  stopLocationUpdates,
} from "../device/locationUpdates";
import { t } from "../i18n";
import { adoptProfilePreferences } from "../i18n/profilePreferences";
import { attachments } from "./attachments";
import { mirror } from "./mirror";
import { activeRecorder } from "./recorders";
import { simulateInto } from "./simulator";

const inTurn = oneAtATime();
let sensorsRiding = false;

export function tellSensors(riding: boolean): void {
  if (riding === sensorsRiding) return;
  sensorsRiding = riding;
  try {
    attachments.sensors?.setRiding?.(riding);
  } catch (error) {
    console.warn(error);
  }
}

async function updateSources(restart: boolean): Promise<void> {
  const recorder = await activeRecorder();
  const ride = recorder?.ride();
  const underWay = isUnderWay(ride);
  tellSensors(underWay);
  simulateInto(
    underWay && ride?.simulated && mirror.mounted && !recorder?.isOnOffer
      ? recorder
      : null,
  );
  if (!recorder || !underWay || ride?.simulated) return stopLocationUpdates();
  if (restart && AppState.currentState !== "background") {
    // At launch this runs before any screen has read the profile.
    await adoptProfilePreferences(recorder.store).catch(console.warn);
    mirror.startFailed = await startLocationUpdates({
      title: t("recorder.noticeTitle"),
      body: t("recorder.noticeBody"),
    }).then(
      () => false,
      (error: unknown) => {
        console.warn(error);
        return true;
      },
    );
    mirror.publish();
  }
}

/**
 * Starts the ride's source of fixes afresh, or stops it if no ride is under way.
 * Never rejects: a source that will not start shows in the warnings.
 */
export function restartSources(): Promise<void> {
  return inTurn(() => updateSources(true)).catch(console.warn);
}

export function stopIfUnwanted(): Promise<void> {
  return inTurn(() => updateSources(false)).catch(console.warn);
}
