import type { Language } from "@ride-tracker/core/contract";
import de from "./texts/de.json";
import en from "./texts/en.json";
import es from "./texts/es.json";
import fr from "./texts/fr.json";
import it from "./texts/it.json";
import nl from "./texts/nl.json";
import pl from "./texts/pl.json";
import pt from "./texts/pt.json";
import ru from "./texts/ru.json";

export const TRANSLATIONS = {
  en,
  es,
  de,
  fr,
  it,
  pt,
  nl,
  pl,
  ru,
} satisfies Record<Language, object>;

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
