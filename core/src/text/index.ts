// Letters whose accent is not a combining mark.
const PLAIN_SPELLING: Record<string, string> = {
  ß: "ss",
  ł: "l",
  ø: "o",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ı: "i",
};

/** The form in which texts are compared when case and accents must not matter. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßłøđæœı]/g, (letter) => PLAIN_SPELLING[letter]);
}
