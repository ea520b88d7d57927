import { useRef, type RefObject } from "react";
import type { View } from "react-native";
import { useHardwareBack } from "./useHardwareBack";

/** Gives a sheet or dialog the device's way out. Its view takes the ref, which only a browser needs. */
export function useModal(onClose: () => void): RefObject<View | null> {
  useHardwareBack(onClose);
  return useRef<View>(null);
}
