import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { dependencies } from "../package.json";

const frontend = join(__dirname, "..");
const EXPO = require.resolve("expo/bin/cli");
const resolvedConfig = (apiUrl) =>
  JSON.parse(
    execFileSync("node", [EXPO, "config", "--type", "introspect", "--json"], {
      cwd: frontend,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      encoding: "utf8",
    }),
  );
const config = resolvedConfig("https://rides.example.org");
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

/** What a library's own manifest adds when Gradle merges it into the app's. */
function permissionsOf(library) {
  const file = join(
    frontend,
    "../node_modules",
    library,
    "android/src/main/AndroidManifest.xml",
  );
  if (!existsSync(file)) return [];
  const tags = readFileSync(file, "utf8").matchAll(
    /<uses-permission[^>]*?android:name="([^"]+)"/g,
  );
  return Array.from(tags, ([, name]) => name);
}

test("iOS runs in the background for location, sensors and sync only", () => {
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual([
    "bluetooth-central",
    "location",
    "processing",
  ]);
});

test("iOS starts through a scene, without which Xcode 27's builds crash at launch", () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
    "UISceneConfigurations.UIWindowSceneSessionRoleApplication",
  );
});

test("iOS asks for what the app uses, each with a reason of its own", () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );
  expect(prompts.map(([key]) => key).sort()).toEqual([
    "NSBluetoothAlwaysUsageDescription",
    // The development client's; it strips this from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    // Never shown; the App Store wants it of any build with expo-location.
    "NSMotionUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const [, reason] of prompts) expect(reason).not.toMatch(/PRODUCT_NAME/);
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  expect(ios.entitlements).toEqual({});
});

test("Android gets the permissions that the app uses, and no others", () => {
  const granted = new Set(Object.keys(dependencies).flatMap(permissionsOf));
  for (const { $: tag } of manifest["uses-permission"]) {
    if (tag["tools:node"] === "remove") granted.delete(tag["android:name"]);
    else granted.add(tag["android:name"]);
  }
  expect([...granted].map((name) => name.split(".").pop()).sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(manifest["uses-feature"]).toBeUndefined();
});

test("Android scans for sensors whether or not location is on", () => {
  expect(manifest["uses-permission"]).toContainEqual({
    $: expect.objectContaining({
      "android:name": "android.permission.BLUETOOTH_SCAN",
      "android:usesPermissionFlags": "neverForLocation",
    }),
  });
});

test("Android allows unencrypted requests only in a build for an http:// backend", () => {
  const allowsCleartext = ({ _internal }) =>
    _internal.modResults.android.manifest.manifest.application[0].$[
      "android:usesCleartextTraffic"
    ];
  expect(allowsCleartext(config)).toBe("false");
  expect(allowsCleartext(resolvedConfig("http://192.0.2.1:3000"))).toBe("true");
});

test("the location task's jobs may persist, whatever other libraries ask for", () => {
  expect(config.android.permissions).toContain(
    "android.permission.RECEIVE_BOOT_COMPLETED",
  );
});

test("a build never shares Metro's cache with one that had the simulator", () => {
  const cacheVersion = (simulator) =>
    execFileSync("node", ["-p", "require('./metro.config').cacheVersion"], {
      cwd: frontend,
      env: { ...process.env, EXPO_PUBLIC_SIMULATOR: simulator },
      encoding: "utf8",
    });
  expect(cacheVersion("1")).not.toBe(cacheVersion(undefined));
});

test("no translated prompt has a quote, which Expo would write unescaped", () => {
  for (const locale of Object.values(config.locales))
    expect(Object.values(locale.ios).join()).not.toMatch(/["\\]/);
});
