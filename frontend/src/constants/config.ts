import { Platform } from "react-native";

export const API_URL: string =
  Platform.OS === "web"
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

export const SIMULATOR_ENABLED: boolean =
  __DEV__ || process.env.EXPO_PUBLIC_SIMULATOR === "1";
