import { language, type Language } from "@ride-tracker/core/contract";
import { createInstance, type TFunction } from "i18next";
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

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [
      code,
      { translation },
    ]),
  ),
  fallbackLng: "en",
  // Mail is plain text, and pages escape the finished sentence.
  interpolation: { escapeValue: false },
});

export function translatorFor(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** The first language of ours in an `Accept-Language` header. */
export function preferredLanguage(header = ""): Language {
  const offered = header
    .split(",")
    .map(
      (tag) =>
        language.safeParse(tag.trim().split(/[-;]/)[0].toLowerCase()).data,
    );
  return offered.find(Boolean) ?? "en";
}
