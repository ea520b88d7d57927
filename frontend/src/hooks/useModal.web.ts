import { createFocusTrap } from "focus-trap";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import type { View } from "react-native";

/** Keeps the keyboard inside a sheet or dialog, closes it on Escape, and gives the focus back. */
export function useModal(onClose: () => void): RefObject<View | null> {
  const view = useRef<View>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    // The modal itself, so that an Enter meant for the page confirms nothing.
    element.tabIndex = -1;
    element.style.outline = "none";
    const trap = createFocusTrap(element, {
      fallbackFocus: element,
      initialFocus: () => !element.contains(document.activeElement) && element,
      delayInitialFocus: false,
      preventScroll: true,
      allowOutsideClick: true,
      escapeDeactivates: false,
    }).activate();
    // Text fields keep their key presses from bubbling.
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === "Escape" && !trap.paused) close();
    };
    document.addEventListener("keydown", onKey, true);
    return () => {
      document.removeEventListener("keydown", onKey, true);
      trap.deactivate();
    };
  }, []);
  return view;
}
