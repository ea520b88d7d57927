import { language } from "@ride-tracker/core/contract";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";
import { keysAskedFor } from "./support/keysAskedFor";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** app.config.ts hands these to iOS as a whole. */
const USED_BY_THE_BUILD = /^permissionPrompts\./;

const flatten = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const variablesOf = (text) => (text.match(/\{+[^{}]*\}+/g) ?? []).sort();

/** The variables of each key that a language needs, with its own plural forms. */
function neededBy(code, english) {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  return english.flatMap(([key, text]) => {
    const keys = PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
      : [key];
    return keys.map((needed) => [needed, variablesOf(text)]);
  });
}

describe.each(["frontend", "backend"])("the %s's texts", (workspace) => {
  const folder = join(ROOT, workspace, "src/i18n/texts");
  const textsIn = (code) =>
    flatten(JSON.parse(readFileSync(join(folder, `${code}.json`), "utf8")));
  const english = textsIn("en");

  test("are one file for each language", () => {
    expect(readdirSync(folder).sort()).toEqual(
      language.options.map((code) => `${code}.json`).sort(),
    );
  });

  test.each(language.options)(
    "in %s have the English keys and variables, and every plural form",
    (code) => {
      const texts = textsIn(code);
      expect(
        Object.fromEntries(
          texts.map(([key, text]) => [key, variablesOf(text)]),
        ),
      ).toEqual(Object.fromEntries(neededBy(code, english)));
      expect(texts.filter(([, text]) => !text.trim())).toEqual([]);
    },
  );

  test("are all used", () => {
    const asked = keysAskedFor(join(ROOT, workspace));
    const unused = english
      .map(([key]) =>
        key.replace(/_[a-z]+$/, (suffix) => (asked.has(key) ? suffix : "")),
      )
      .filter((key) => !asked.has(key) && !USED_BY_THE_BUILD.test(key));
    expect(unused).toEqual([]);
  });
});
