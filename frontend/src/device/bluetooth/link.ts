import type { SensorKind } from "@ride-tracker/core/contract";
import { GATT, type LinkListener } from "@ride-tracker/core/sensors";
import { toByteArray } from "base64-js";
import type { BleManager, Subscription } from "react-native-ble-plx";
import { androidAllows } from "./access";

/** Only after an attempt that brought no packet, which would otherwise repeat without pause. */
export const RETRY_MS = 5000;

/** One device's connection, renewed whenever it ends. */
export class SensorLink {
  private subscriptions: Subscription[] = [];
  private retry?: ReturnType<typeof setTimeout>;
  /** Events of an earlier attempt keep arriving, and are told apart by this. */
  private attempt = 0;
  private delivered = false;
  private readonly power: Subscription;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly kinds: SensorKind[],
    private readonly listener: LinkListener,
  ) {
    this.power = manager.onStateChange((state) => {
      this.disconnect();
      if (state === "PoweredOn") void this.connect();
    }, true);
  }

  stop(): void {
    this.power.remove();
    this.disconnect();
  }

  private async connect(): Promise<void> {
    const { manager, deviceId } = this;
    const attempt = ++this.attempt;
    const isCurrent = (): boolean => attempt === this.attempt;
    const ended = (): void => void (isCurrent() && this.reconnect());
    this.delivered = false;
    try {
      // Android answers a connection without permission with a native exception.
      if (!(await androidAllows(false))) return ended();
      if (!isCurrent()) return;
      // With no timeout the system waits for the sensor to come into range,
      // also in the background, where timers stop.
      await manager.connectToDevice(deviceId, { autoConnect: true });
      if (!isCurrent()) return;
      this.subscriptions.push(manager.onDeviceDisconnected(deviceId, ended));
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      if (!isCurrent()) return;
      for (const kind of this.kinds)
        this.subscriptions.push(
          manager.monitorCharacteristicForDevice(
            deviceId,
            GATT[kind].service,
            GATT[kind].measurement,
            (error, characteristic) => {
              if (error) ended();
              else if (isCurrent() && characteristic?.value)
                this.deliver(kind, characteristic.value);
            },
          ),
        );
    } catch {
      ended();
    }
  }

  private deliver(kind: SensorKind, base64: string): void {
    this.delivered = true;
    try {
      this.listener.onPacket(kind, toByteArray(base64));
    } catch (error) {
      // Thrown out of a native event, it would end the app and the recording with it.
      console.warn("A sensor packet was ignored.", error);
    }
  }

  private reconnect(): void {
    this.disconnect();
    if (this.delivered) void this.connect();
    else this.retry = setTimeout(() => void this.connect(), RETRY_MS);
  }

  private disconnect(): void {
    this.attempt++;
    clearTimeout(this.retry);
    for (const subscription of this.subscriptions.splice(0))
      subscription.remove();
    // Rejects when the device is gone already.
    this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
    this.listener.onDrop();
  }
}
