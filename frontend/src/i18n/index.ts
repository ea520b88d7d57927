import "intl-pluralrules";
import { createInstance } from "i18next";
import { useSyncExternalStore } from "react";
import { initReactI18next } from "react-i18next";
import type en from "./texts/en.json";
import { createFormat, type Format } from "./format";
import { TRANSLATIONS } from "./languages";
import { localeOf, phonePreferences, type Preferences } from "./preferences";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type { Figure, Format } from "./format";

let preferences = phonePreferences();

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: preferences.language,
  fallbackLng: "en",
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [
      code,
      { translation },
    ]),
  ),
  initAsync: false,
  // Texts are drawn by React, never as HTML.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components take theirs from `useTranslation`. */
export const t = i18n.t;

const makeFormat = (): Format =>
  createFormat(localeOf(preferences.language), preferences.units, t);
let format = makeFormat();

/** Switches every text and figure in the app. */
export function applyPreferences({ language, units }: Preferences): void {
  if (language === preferences.language && units === preferences.units) return;
  preferences = { language, units };
  format = makeFormat();
  void i18n.changeLanguage(language);
}

export function currentPreferences(): Preferences {
  return preferences;
}

export function currentFormat(): Format {
  return format;
}

function subscribe(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

export function useFormat(): Format {
  return useSyncExternalStore(subscribe, currentFormat);
}
