import type { Language } from "@ride-tracker/core/contract";
import de from "./texts/de.json";
import en from "./texts/en.json";
import ru from "./texts/ru.json";

export const TRANSLATIONS: Partial<Record<Language, object>> = { en, de, ru };

/** Each in its own language, so that a rider can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  de: "Deutsch",
  fr: "Français",
  it: "Italiano",
  pt: "Português",
  nl: "Nederlands",
  pl: "Polski",
  ru: "Русский",
};
