import { z } from "zod";

// A schema's messages are keys under `validation` in the app's translations.

// PostgreSQL can store neither a NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export function text(maxLength: number): z.ZodString {
  return z
    .string("required")
    .overwrite((value) => value.replace(UNSTORABLE, ""))
    .max(maxLength, "tooLong");
}

export function between(min: number, max: number): z.ZodNumber {
  return z.number("notANumber").min(min, "tooSmall").max(max, "tooLarge");
}

export function wholeBetween(min: number, max: number): z.ZodNumber {
  return between(min, max).int("notWhole");
}

export const NAME_MAX_LENGTH = 120;
export const name = text(NAME_MAX_LENGTH).trim().min(1, "required");
export const uuid = z.uuid().lowercase();
/** Always as `toISOString` writes it, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 });
export const latitude = between(-90, 90);
export const longitude = between(-180, 180);

export const LANGUAGES = [
  "en",
  "es",
  "de",
  "fr",
  "it",
  "pt",
  "nl",
  "pl",
  "ru",
] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}
