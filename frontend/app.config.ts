/// <reference types="node" />
import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import mark from "./src/constants/mark.json";
import { permissionPrompts } from "./src/i18n/texts/en.json";

const APP_ID = process.env.APP_ID ?? "org.bikeridetracker.app";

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
  version: "0.1.0",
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
        motionUsagePermission: false,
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

export default withoutUnusedCapabilities(config);
