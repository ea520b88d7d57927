import { native } from "./support/nativeModules";
import { Linking, Platform } from "react-native";
import { pickRideFiles, shareFile } from "../src/device/files";
import {
  askForLocationAccess,
  currentPosition,
  readLocationAccess,
} from "../src/device/locationAccess";
import {
  cancelNotification,
  notify,
  requestNotificationPermission,
} from "../src/device/notifications";
import { pickPhoto } from "../src/device/photos";
import { disk } from "./support/expoFileSystem";

// Each library's own JavaScript runs here, on stand-ins for its native modules.
jest.mock("expo-notifications", () => jest.requireActual("expo-notifications"));
jest.mock("expo-location", () => jest.requireActual("expo-location"));
jest.mock("expo-image-manipulator", () => ({}));

const GRANTED = { granted: true, status: "granted", canAskAgain: true };
const DENIED = { granted: false, status: "denied", canAskAgain: false };
const fault = new Error("The system failed.");

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());
afterEach(() => jest.clearAllMocks());

describe("notifications", () => {
  const {
    scheduleNotificationAsync: schedule,
    cancelScheduledNotificationAsync: cancel,
  } = native.ExpoNotificationScheduler;
  const reminder = {
    id: "rest",
    channel: { id: "rides", name: "Rides" },
    title: "Still riding?",
    body: "",
  };

  test("are allowed, refused, or cannot be asked for", async () => {
    native.ExpoNotificationPermissionsModule.requestPermissionsAsync
      .mockResolvedValueOnce(GRANTED)
      .mockResolvedValueOnce(DENIED)
      .mockRejectedValueOnce(fault);
    for (const answer of [true, false, false])
      expect(await requestNotificationPermission()).toBe(answer);
  });

  test("reach the system at once or later, and a failure stops nothing", async () => {
    await notify(reminder);
    await notify({ ...reminder, inSec: 600 });
    const atOnce =
      Platform.OS === "ios" ? null : { type: "channel", channelId: "rides" };
    expect(schedule.mock.calls).toMatchObject([
      ["rest", { title: "Still riding?" }, atOnce],
      ["rest", {}, { type: "timeInterval", seconds: 600 }],
    ]);
    schedule.mockRejectedValueOnce(fault);
    await notify(reminder);
    expect(console.warn).toHaveBeenCalledWith(expect.any(String), fault);

    cancel.mockRejectedValueOnce(fault);
    await cancelNotification("rest");
    expect(
      native.ExpoNotificationPresenter.dismissNotificationAsync,
    ).toHaveBeenCalledWith("rest");
  });
});

describe("the location dialogs", () => {
  const location = native.ExpoLocation;

  test("tell approximate and foreground-only access from full access", async () => {
    const approximate = {
      android: { accuracy: "coarse" },
      ios: { accuracy: "reduced" },
    };
    location.getForegroundPermissionsAsync.mockResolvedValueOnce({
      ...GRANTED,
      [Platform.OS]: approximate[Platform.OS],
    });
    location.getBackgroundPermissionsAsync.mockResolvedValueOnce(DENIED);
    location.hasServicesEnabledAsync.mockResolvedValueOnce(true);
    expect(await readLocationAccess()).toEqual({
      permitted: true,
      precise: false,
      inBackground: false,
      switchedOn: true,
    });
  });

  test("give way to Settings once the system will not ask again", async () => {
    const openSettings = jest
      .spyOn(Linking, "openSettings")
      .mockResolvedValue();
    location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
    for (const canAskAgain of [true, false]) {
      location.getForegroundPermissionsAsync.mockResolvedValueOnce({
        ...DENIED,
        canAskAgain,
      });
      await askForLocationAccess("permitted");
      expect(openSettings).toHaveBeenCalledTimes(canAskAgain ? 0 : 1);
    }
    expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("give a position, or none after a refusal or a failure", async () => {
    location.requestForegroundPermissionsAsync
      .mockResolvedValue(GRANTED)
      .mockResolvedValueOnce(DENIED);
    location.getCurrentPositionAsync
      .mockRejectedValueOnce(fault)
      .mockResolvedValueOnce({ coords: { latitude: 50, longitude: 11 } });
    for (const position of [null, null, { lat: 50, lon: 11 }])
      expect(await currentPosition()).toEqual(position);
  });
});

test("the file picker gives several files, none when cancelled, and its failure", async () => {
  const pick = native.ExpoDocumentPicker.getDocumentAsync;
  disk.set("file:///a", Buffer.from("ride"));
  pick
    .mockResolvedValueOnce({
      canceled: false,
      assets: [{ name: "a.gpx", uri: "file:///a" }],
    })
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(fault);
  const [file] = await pickRideFiles();
  expect(Buffer.from(await file.read(1, 9)).toString()).toBe("ide");
  expect(pick).toHaveBeenCalledWith(
    expect.objectContaining({ multiple: true, copyToCacheDirectory: true }),
  );
  expect(await pickRideFiles()).toEqual([]);
  await expect(pickRideFiles()).rejects.toBe(fault);
});

test("the photo picker gives nothing when cancelled, and its failure", async () => {
  native.ExponentImagePicker.launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(fault);
  expect(await pickPhoto()).toBeNull();
  await expect(pickPhoto()).rejects.toBe(fault);
});

test("the share sheet gets a file that exists, and its failure is passed on", async () => {
  const share = native.ExpoSharing.shareAsync;
  const file = {
    name: "a.gpx",
    mimeType: "application/gpx+xml",
    uti: "gpx",
    content: "<gpx/>",
  };
  await shareFile(file);
  const [uri, options] = share.mock.lastCall;
  expect([disk.get(uri), options]).toEqual([
    "<gpx/>",
    { mimeType: file.mimeType, UTI: "gpx" },
  ]);
  share.mockRejectedValueOnce(fault);
  await expect(shareFile(file)).rejects.toBe(fault);
});
