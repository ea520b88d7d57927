import { NavigationContainer } from "@react-navigation/native";
import { sampleFix } from "@ride-tracker/core/recorder";
import { pairSensor } from "@ride-tracker/core/sensors";
import { loadRideTrack } from "@ride-tracker/core/sync";
import {
  heartRatePacket,
  powerPacket,
  wheelPacket,
} from "@ride-tracker/core/testing/sensorPackets";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { RETRY_MS } from "../src/device/bluetooth/link";
import { currentFormat } from "../src/i18n";
import { SensorsScreen } from "../src/navigation/screens/sensors/SensorsScreen";
import { rideControls } from "../src/recorder";
import "../src/recorder/locationTask";
import { sensorHubOf } from "../src/sensors";
import { renderSignedIn, signInForTest } from "./support/accounts";
import { Peripheral, bluetooth } from "./support/blePeripherals";
import { deliver } from "./support/locationService";

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
let account;
let androidAllows;

beforeEach(async () => {
  bluetooth.reset();
  androidAllows = true;
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async () => androidAllows);
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  account = await signInForTest();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const pair = (peripheral, kind) =>
  pairSensor(
    account.store,
    { deviceId: peripheral.id, kind, name: peripheral.name },
    "Sensor",
  );

test("a rider without sensors never starts Bluetooth", async () => {
  const release = sensorHubOf(account.store).hold();
  await pass();
  release();
  expect(bluetooth.clients).toBe(0);
});

describe("a paired strap", () => {
  let strap, release;
  async function heartRateAfter(packet) {
    await pass();
    strap.send("180d", packet);
    await pass();
    return sensorHubOf(account.store).readingsAt(Date.now()).hr;
  }
  beforeEach(async () => {
    strap = new Peripheral("strap", "Strap", ["180d"]);
    await pair(strap, "hr");
    release = sensorHubOf(account.store).hold();
    expect(await heartRateAfter(heartRatePacket(120))).toBe(120);
  });
  afterEach(async () => {
    release();
    await pass(RETRY_MS);
    expect([strap.connected, strap.waiting]).toEqual([false, null]);
  });

  test("reads nothing once it drops, and reconnects with no timer", async () => {
    strap.leave();
    expect(await heartRateAfter(heartRatePacket(125))).toBeNull();
    strap.arrive();
    expect(await heartRateAfter(heartRatePacket(130))).toBe(130);
    expect(strap.attempts).toBe(2);
  });

  test("is not hammered while it refuses", async () => {
    strap.refuses = true;
    strap.leave();
    await pass(RETRY_MS - 1);
    expect(strap.attempts).toBe(2);
    strap.refuses = false;
    strap.arrive();
    await pass(1);
    expect(await heartRateAfter(heartRatePacket(130))).toBe(130);
  });

  test("is left alone while the permission is withdrawn", async () => {
    androidAllows = false;
    strap.leave();
    if (Platform.OS === "ios") bluetooth.setState("Unauthorized");
    await pass(3 * RETRY_MS);
    expect(strap.waiting).toBeNull();
  });

  test("comes back when Bluetooth does", async () => {
    bluetooth.setState("PoweredOff");
    expect(await heartRateAfter(heartRatePacket(125))).toBeNull();
    bluetooth.setState("PoweredOn");
    expect(await heartRateAfter(heartRatePacket(130))).toBe(130);
  });

  test.each([[[0x01, 90]], ["no base64"]])(
    "ignores the malformed packet %j",
    async (packet) => {
      expect(await heartRateAfter(packet)).toBe(120);
      expect(strap.attempts).toBe(1);
    },
  );
});

test("a ride with no screen stores readings, none while a sensor is away, and every point", async () => {
  const strap = new Peripheral("strap", "Strap", ["180d"]);
  const meter = new Peripheral("meter", "Meter", ["1818"]);
  const broken = new Peripheral("broken", "Broken", []);
  await Promise.all([
    pair(strap, "hr"),
    pair(meter, "power"),
    pair(broken, "speed_cadence"),
  ]);
  const startedAt = Date.now();
  await rideControls.start({});
  for (let second = 1; second <= 30; second++) {
    if (second === 11) strap.leave();
    if (second === 21) strap.arrive();
    await pass(500);
    strap.send("180d", heartRatePacket(100 + second));
    meter.send("1818", powerPacket(200));
    await pass(500);
    const { lat, lon, t } = sampleFix(startedAt, second);
    await deliver([
      {
        timestamp: t,
        coords: { latitude: lat, longitude: lon, accuracy: 5, speed: 6 },
      },
    ]);
  }
  await rideControls.stop();
  const rideId = await rideControls.save({ name: "Intervals" });
  await pass();

  const track = await loadRideTrack(account.store, account.api, rideId);
  expect(track.map(({ hr, powerW }) => [hr, powerW])).toEqual(
    Array.from({ length: 30 }, (_, index) => [
      index >= 10 && index < 20 ? null : 101 + index,
      200,
    ]),
  );
  expect([strap.connected, meter.connected]).toEqual([false, false]);
});

describe("the Sensors screen", () => {
  const open = () =>
    renderSignedIn(
      <PaperProvider>
        <NavigationContainer>
          <SensorsScreen />
        </NavigationContainer>
      </PaperProvider>,
    );
  const press = async (name) => {
    fireEvent.press(
      await screen.findByRole("button", { name, disabled: false }),
    );
    await pass(100);
  };

  test("scans, pairs, previews, takes a wheel size and forgets", async () => {
    const wheel = new Peripheral("wheel", "Hub 42", ["1816"]);
    await open();
    await press("Scan");
    await press("Pair Hub 42");
    await press(/Wheel circumference/);
    fireEvent.changeText(
      screen.getByLabelText("Wheel circumference"),
      currentFormat().units === "metric" ? "2000" : "78,74",
    );
    await press("Save");
    wheel.send("1816", wheelPacket(10, 0));
    wheel.send("1816", wheelPacket(15, 1024));
    await screen.findByText(/36\.0\skm\/h|22\.4\smph/, {}, { timeout: 2000 });

    wheel.leave();
    await screen.findByText("—", {}, { timeout: 2000 });
    await press("Forget Hub 42");
    expect(await account.store.list("sensor")).toEqual([]);
    expect(wheel.waiting).toBeNull();
    await pass(30_000);
    expect(bluetooth.scanning).toBe(false);
  });

  test("offers Settings while Bluetooth is denied, and carries on once it is allowed", async () => {
    if (Platform.OS === "android") androidAllows = false;
    else bluetooth.state = "Unauthorized";
    const openSettings = jest
      .spyOn(Linking, "openSettings")
      .mockResolvedValue();
    await open();
    await press("Open Settings");
    expect(openSettings).toHaveBeenCalled();

    androidAllows = true;
    bluetooth.setState("PoweredOn");
    await screen.findByRole("button", { name: "Scan" }, { timeout: 3000 });
  });
});
