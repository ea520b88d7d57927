import type { SensorKind } from "../contract";

export type BluetoothAccess = "ready" | "off" | "denied" | "unsupported";

/** One measuring service of one device. A trainer may offer several. */
export interface NearbySensor {
  /** Valid on this phone only. */
  deviceId: string;
  kind: SensorKind;
  name: string | null;
}

export interface LinkListener {
  onPacket(kind: SensorKind, bytes: Uint8Array): void;
  onDrop(): void;
}

/** The phone's Bluetooth. Each call returns the way to stop it. */
export interface Radio {
  scan(
    onFound: (sensor: NearbySensor) => void,
    onError: () => void,
  ): () => void;
  /** Keeps the device connected, reconnecting whenever it drops. */
  link(
    deviceId: string,
    kinds: SensorKind[],
    listener: LinkListener,
  ): () => void;
}
