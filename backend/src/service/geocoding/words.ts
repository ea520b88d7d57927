import { foldForSearch } from "@ride-tracker/core/text";

/** Letters and digits only, so that they are safe inside a tsquery or tsvector. */
export function wordsOf(text: string): string[] {
  return foldForSearch(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Like `wordsOf`, with the letter of a house number such as "17 a" joined to it. */
export function addressWordsOf(text: string): string[] {
  return wordsOf(text.replace(/(\d) +([a-z])(?= *(,|$))/gi, "$1$2"));
}

export const isHouseNumber = (word: string): boolean =>
  /^\d+[a-zа-я]?$/.test(word);

/** The words that say something; a lone letter, as in "d'Os", does not. */
export const isTelling = (word: string): boolean => !/^[a-zа-я]$/.test(word);

const ALPHABETS = [
  "abcdefghijklmnopqrstuvwxyz",
  "абвгдежзиклмнопрстуфхцчшщъыьэюяієјљњћџђ",
  "αβγδεζηθικλμνξοπρςστυφχψω",
];
const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 30;

/** `word`, and all that is one missing, extra, wrong or swapped letter away from it. */
export function spellingsOf(word: string): string[] {
  const letters = [...word];
  if (letters.length < SHORTEST_WITH_TYPO || letters.length > LONGEST_WITH_TYPO)
    return [word];
  const alphabet = ALPHABETS.find((all) => all.includes(letters[0])) ?? "";
  const spellings = new Set([word]);
  const replace = (index: number, count: number, ...by: string[]): void =>
    void spellings.add(letters.toSpliced(index, count, ...by).join(""));
  letters.forEach((letter, index) => {
    replace(index, 1);
    replace(index, 2, letters[index + 1], letter);
    for (const other of alphabet) {
      replace(index, 1, other);
      replace(index, 0, other);
    }
  });
  return [...spellings];
}
