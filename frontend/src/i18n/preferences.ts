import {
  language,
  type Language,
  type Profile,
} from "@ride-tracker/core/contract";
import { getLocales } from "expo-localization";

export type Preferences = Pick<Profile, "language" | "units">;

/** The phone's first language that we have, and its units. */
export function phonePreferences(): Preferences {
  const locales = getLocales();
  const known = locales.map(
    (locale) => language.safeParse(locale.languageCode).data,
  );
  return {
    language: known.find(Boolean) ?? "en",
    units: locales[0]?.measurementSystem === "us" ? "imperial" : "metric",
  };
}

/** The phone's own variant of the language if it has one, so that en-GB keeps its dates. */
export function localeOf(chosen: Language): string {
  const region = getLocales().find(
    (locale) => locale.languageCode === chosen,
  )?.regionCode;
  return region ? `${chosen}-${region}` : chosen;
}
