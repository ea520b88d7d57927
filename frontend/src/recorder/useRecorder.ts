import { useEffect } from "react";
import { attachUi } from "./lifecycle";

/** Mount once, above every error boundary, to keep `state.recording` up to date. */
export function useRecorder(): void {
  useEffect(attachUi, []);
}
