import { DeviceEventEmitter, NativeModules } from "react-native";

// Stands in for the native half of react-native-ble-plx, so that the library's
// own JavaScript runs. It follows the Android module, where a failed or
// cancelled connection also sends a disconnection event.

const failure = (errorCode) => new Error(JSON.stringify({ errorCode }));
const CANCELLED = 2;
const CONNECTION_FAILED = 200;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;
const NO_SUCH_CHARACTERISTIC = 404;

const emit = (event, payload) =>
  void Promise.resolve().then(() => DeviceEventEmitter.emit(event, payload));
const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const MEASUREMENTS = { "180d": "2a37", 1816: "2a5b", 1818: "2a63" };

const peripherals = new Map();
export const bluetooth = {
  state: "PoweredOn",
  clients: 0,
  scanning: false,
  setState(state) {
    this.state = state;
    if (state !== "PoweredOn")
      peripherals.forEach((it) => it.hangUp(DISCONNECTED));
    emit("StateChangeEvent", state);
  },
  reset() {
    peripherals.clear();
    this.state = "PoweredOn";
  },
};

export class Peripheral {
  inRange = true;
  refuses = false;
  connected = false;
  attempts = 0;
  waiting = null;
  monitors = new Map();

  /** `services` are short ids, such as "180d". */
  constructor(id, name, services) {
    Object.assign(this, { id, name, services });
    peripherals.set(id, this);
  }

  send(service, bytes) {
    const value =
      typeof bytes === "string" ? bytes : Buffer.from(bytes).toString("base64");
    for (const [transactionId, monitor] of this.monitors)
      if (monitor.service === uuid(service))
        emit("ReadEvent", [null, { value }, transactionId]);
  }

  leave() {
    this.inRange = false;
    this.hangUp(DISCONNECTED);
  }

  arrive() {
    this.inRange = true;
    if (!this.waiting) return;
    this.connected = true;
    this.waiting.resolve({ id: this.id });
    this.waiting = null;
  }

  hangUp(code) {
    if (!this.connected && !this.waiting) return false;
    this.waiting?.reject(failure(code));
    this.monitors.forEach((monitor) => monitor.reject(failure(code)));
    this.monitors.clear();
    Object.assign(this, { connected: false, waiting: null });
    emit("DisconnectionEvent", [null, { id: this.id }]);
    return true;
  }
}

NativeModules.BlePlx = {
  ScanEvent: "ScanEvent",
  ReadEvent: "ReadEvent",
  StateChangeEvent: "StateChangeEvent",
  RestoreStateEvent: "RestoreStateEvent",
  DisconnectionEvent: "DisconnectionEvent",
  addListener() {},
  removeListeners() {},
  createClient: () => void bluetooth.clients++,
  state: async () => bluetooth.state,
  async startDeviceScan(wanted) {
    bluetooth.scanning = true;
    for (const { id, name, services, inRange } of peripherals.values()) {
      const serviceUUIDs = services.map(uuid);
      if (inRange && serviceUUIDs.some((it) => wanted.includes(it)))
        emit("ScanEvent", [null, { id, name, serviceUUIDs }]);
    }
  },
  stopDeviceScan: async () => void (bluetooth.scanning = false),
  isDeviceConnected: async (id) => peripherals.get(id).connected,
  connectToDevice: (id) =>
    new Promise((resolve, reject) => {
      const peripheral = peripherals.get(id);
      peripheral.attempts++;
      peripheral.waiting = { resolve, reject };
      if (peripheral.refuses) peripheral.hangUp(CONNECTION_FAILED);
      else if (peripheral.inRange) peripheral.arrive();
    }),
  async cancelDeviceConnection(id) {
    if (!peripherals.get(id)?.hangUp(CANCELLED)) throw failure(NOT_CONNECTED);
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async (id) =>
    peripherals.get(id).services.map((short) => ({ uuid: uuid(short) })),
  monitorCharacteristicForDevice: (
    id,
    service,
    characteristic,
    transactionId,
  ) =>
    new Promise((_, reject) => {
      const peripheral = peripherals.get(id);
      const offered = peripheral.services.some(
        (it) =>
          uuid(it) === service && uuid(MEASUREMENTS[it]) === characteristic,
      );
      if (!peripheral.connected) reject(failure(NOT_CONNECTED));
      else if (!offered) reject(failure(NO_SUCH_CHARACTERISTIC));
      else peripheral.monitors.set(transactionId, { service, reject });
    }),
  async cancelTransaction(transactionId) {
    for (const { monitors } of peripherals.values()) {
      monitors.get(transactionId)?.reject(failure(CANCELLED));
      monitors.delete(transactionId);
    }
  },
};
