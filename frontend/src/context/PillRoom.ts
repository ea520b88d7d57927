import { createContext } from "react";

/** The height that the pills above the tab bar cover. `null` outside the tabs. */
export const PillRoom = createContext<number | null>(null);
