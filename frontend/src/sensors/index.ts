import { SensorHub, type Readings } from "@ride-tracker/core/sensors";
import type { Store } from "@ride-tracker/core/store";
import { recordingAccount } from "../account";
import { radio } from "../device/bluetooth/radio";

const hubs = new WeakMap<Store, SensorHub>();

/** One per account, so that the Sensors screen and a ride share their connections. */
export function sensorHubOf(store: Store): SensorHub {
  const hub = hubs.get(store) ?? new SensorHub(store, radio);
  hubs.set(store, hub);
  return hub;
}

let ride: { hub?: SensorHub; release?: () => void } | null = null;

/** What the recorder reads, with or without a screen. */
export const rideSensors = {
  readingAt: (t: number): Partial<Readings> => ride?.hub?.readingsAt(t) ?? {},

  setRiding(riding: boolean): void {
    if (riding === (ride !== null)) return;
    ride?.release?.();
    const started = (ride = riding ? {} : null);
    if (!started) return;
    recordingAccount().then((account) => {
      if (!account || ride !== started) return;
      const hub = sensorHubOf(account.store);
      ride = { hub, release: hub.hold() };
    }, console.warn);
  },
};
