/// <reference types="node" />
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
} from "expo/config-plugins";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import mark from "./src/constants/mark.json";
import { permissionPrompts } from "./src/i18n/texts/en.json";

const APP_ID = process.env.APP_ID ?? "org.bikeridetracker.app";
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "";
const IOS_SCENES = process.env.IOS_SCENES !== "0";

/** iOS shows its permission prompts itself, so their translations go into the build. */
function translatedPrompts(): Record<string, { ios: Record<string, string> }> {
  const folder = join(__dirname, "src/i18n/texts");
  return Object.fromEntries(
    readdirSync(folder).map((file) => {
      const texts = JSON.parse(readFileSync(join(folder, file), "utf8"));
      return [basename(file, ".json"), { ios: texts.permissionPrompts }];
    }),
  );
}

const config: ExpoConfig = {
  name: "Bike Ride Tracker",
  slug: "bike-ride-tracker",
  scheme: "bikeridetracker",
  version: "0.2.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: translatedPrompts(),
  ios: { bundleIdentifier: APP_ID, infoPlist: permissionPrompts },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: mark.iconColors.ground,
    },
    permissions: [
      // Location batches arrive as persisted jobs; without this the first one crashes the app.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    [
      "expo-location",
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        // Never shown, but the App Store refuses a build that links CoreMotion without it.
        motionUsagePermission: permissionPrompts.NSMotionUsageDescription,
      },
    ],
    [
      "react-native-ble-plx",
      {
        // `isBackgroundEnabled` would only bar phones without Bluetooth LE from installing.
        modes: ["central"],
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        granularPermissions: [],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "@maplibre/maplibre-react-native",
    "expo-background-task",
    [
      "expo-build-properties",
      // Without scenes an app built with Xcode 27 crashes at launch.
      { ios: { enableSceneSupport: IOS_SCENES } },
    ],
    "expo-font",
    "expo-localization",
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 200,
        backgroundColor: mark.iconColors.paper,
        dark: {
          image: "./assets/splash-dark.png",
          backgroundColor: mark.iconColors.ground,
        },
      },
    ],
    "expo-sqlite",
    "expo-web-browser",
  ],
};

/** Libraries add background fetch and remote push unasked; the app uses neither. */
function withoutUnusedCapabilities(base: ExpoConfig): ExpoConfig {
  const withoutFetch = withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return mod;
  });
  return withEntitlementsPlist(withoutFetch, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/** Unless the manifest says this, Android 12 finds sensors only with precise location switched on. */
function withScanningApartFromLocation(base: ExpoConfig): ExpoConfig {
  // The Bluetooth plugin's own option would also declare location twice, with different limits.
  return withAndroidManifest(base, (mod) => {
    for (const { $: tag } of mod.modResults.manifest["uses-permission"] ?? [])
      if (tag["android:name"] === "android.permission.BLUETOOTH_SCAN")
        Object.assign(tag, {
          "android:usesPermissionFlags": "neverForLocation",
        });
    return mod;
  });
}

/** Android's release builds refuse http:// by default, and an app without an address reaches nothing. */
function withReachableBackend(base: ExpoConfig): ExpoConfig {
  const withCleartext = withAndroidManifest(base, (mod) => {
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application["android:usesCleartextTraffic"] = API_URL.startsWith("http://")
      ? "true"
      : "false";
    return mod;
  });
  // This kind of mod runs only when a native project is generated.
  return (["android", "ios"] as const).reduce(
    (app, platform) =>
      withDangerousMod(app, [
        platform,
        (mod) => {
          if (/^https?:\/\/[^/]/.test(API_URL)) return mod;
          throw new Error(
            "Set EXPO_PUBLIC_API_URL in frontend/.env to the backend's address, such as https://rides.example.org.",
          );
        },
      ]),
    withCleartext,
  );
}

// Not in a development build, whose launcher has yet to ask which bundle to load.
const START_JAVASCRIPT = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

/** Expo starts JavaScript when a scene connects, and iOS connects none when it relaunches the app for a fix. */
function withJavaScriptAtLaunch(base: ExpoConfig): ExpoConfig {
  if (!IOS_SCENES) return base;
  return withAppDelegate(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_JAVASCRIPT,
      tag: "javascript-at-launch",
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
}

export default [
  withoutUnusedCapabilities,
  withScanningApartFromLocation,
  withReachableBackend,
  withJavaScriptAtLaunch,
].reduce((app, plugin) => plugin(app), config);
