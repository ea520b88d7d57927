import { language, type Language } from "@ride-tracker/core/contract";
import { createInstance, type TFunction } from "i18next";
import en from "./en.json";

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en } },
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
