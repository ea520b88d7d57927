import { Platform } from "react-native";

export const API_URL: string =
  Platform.OS === "web"
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

/** One web build serves every operator, so there the backend decides. */
export const SIMULATOR_ENABLED: boolean =
  __DEV__ ||
  (Platform.OS === "web"
    ? document.querySelector("meta[name=simulator]") !== null
    : process.env.EXPO_PUBLIC_SIMULATOR === "1");
