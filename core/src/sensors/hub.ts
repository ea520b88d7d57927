import type { Store } from "../store";
import { SensorFeed, type Readings } from "./feed";
import { listSensors, type KnownSensor } from "./pairing";
import type { Radio } from "./radio";

interface DeviceLink {
  /** By sensor id. */
  feeds: Map<string, SensorFeed>;
  stop(): void;
}

/**
 * Keeps an account's paired sensors connected while anything needs them.
 * No method throws, so no sensor fault can reach a recording.
 */
export class SensorHub {
  private readonly links = new Map<string, DeviceLink>();
  private holders = 0;

  constructor(
    private readonly store: Store,
    private readonly radio: Radio,
  ) {
    store.subscribe(({ kinds }) => {
      if (kinds.includes("sensor")) void this.relink();
    });
  }

  /** Connects the sensors until the returned function is called. */
  hold(): () => void {
    let held = true;
    this.holders++;
    void this.relink();
    return () => {
      if (held) this.holders--;
      held = false;
      void this.relink();
    };
  }

  /** What all sensors, or one, measured at `t`. A turning wheel outranks one standing in the shed. */
  readingsAt(t: number, sensorId?: string): Readings {
    const all = [...this.links.values()]
      .flatMap((link) => [...link.feeds])
      .filter(([id]) => sensorId === undefined || id === sensorId)
      .map(([, feed]) => feed.readingsAt(t));
    const best = (channel: keyof Readings): number | null => {
      const values = all.map((it) => it[channel]).filter((it) => it !== null);
      return values.find((value) => value > 0) ?? values[0] ?? null;
    };
    return {
      hr: best("hr"),
      cadence: best("cadence"),
      powerW: best("powerW"),
      speedMs: best("speedMs"),
    };
  }

  private async relink(): Promise<void> {
    const known = await this.store.database.read(listSensors).catch(() => null);
    // If the store cannot be read, the links that exist carry on.
    if (!known && this.holders > 0) return;
    const wanted = new Map<string, KnownSensor[]>();
    for (const sensor of this.holders > 0 && known ? known : [])
      if (sensor.deviceId)
        wanted.set(sensor.deviceId, [
          ...(wanted.get(sensor.deviceId) ?? []),
          sensor,
        ]);
    for (const deviceId of new Set([...this.links.keys(), ...wanted.keys()])) {
      try {
        this.relinkDevice(deviceId, wanted.get(deviceId) ?? []);
      } catch {
        // Without Bluetooth this device's readings stay empty.
      }
    }
  }

  private relinkDevice(deviceId: string, sensors: KnownSensor[]): void {
    const link = this.links.get(deviceId);
    if (
      link?.feeds.size === sensors.length &&
      sensors.every(({ id }) => link.feeds.has(id))
    ) {
      for (const sensor of sensors)
        link.feeds.get(sensor.id)?.resize(sensor.wheelCircMm);
      return;
    }
    this.links.delete(deviceId);
    link?.stop();
    if (sensors.length === 0) return;

    const feeds = new Map(
      sensors.map((it) => [it.id, new SensorFeed(it.kind, it.wheelCircMm)]),
    );
    const now = (): number => this.store.environment.now();
    const stop = this.radio.link(
      deviceId,
      sensors.map((sensor) => sensor.kind),
      {
        onPacket: (kind, bytes) =>
          feeds.forEach(
            (feed) => feed.kind === kind && feed.receive(bytes, now()),
          ),
        onDrop: () => feeds.forEach((feed) => feed.drop(now())),
      },
    );
    this.links.set(deviceId, { feeds, stop });
  }
}
