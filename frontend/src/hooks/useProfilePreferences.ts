import { useLayoutEffect } from "react";
import { applyPreferences } from "../i18n";
import { useOptionalProfile } from "./useProfile";

/** Keeps the app in the profile's language and units. */
export function useProfilePreferences(): void {
  const { language, units } = useOptionalProfile() ?? {};
  useLayoutEffect(() => {
    if (language && units) applyPreferences({ language, units });
  }, [language, units]);
}
