import type { GeocodeReply, Place } from "@ride-tracker/core/contract";
import type { Position } from "@ride-tracker/core/geo";
import { setImmediate } from "node:timers/promises";
import type { Db } from "../../database/tables";
import {
  knownBeginnings,
  searchPlaces,
  type FoundPlace,
  type PlaceSearch,
} from "../../repository/places";
import {
  addressWordsOf,
  isHouseNumber,
  isTelling,
  spellingsOf,
  wordsOf,
} from "./words";

const MAX_RESULTS = 8;
const MAX_WORDS = 8;
/** Two letters begin a large part of the index, so such words cost the most. */
const MAX_SHORT_WORDS = 2;
const MAX_SPELLINGS = 20;
/** Such as a district and a country, which the index does not know. */
const MAX_IGNORED_LAST_WORDS = 2;

type Reading = PlaceSearch["words"];

const asTyped = (word: string): Reading[number] => ({
  spellings: [word],
  whole: isHouseNumber(word),
});

/** The ways to understand a query, from the most literal on. */
async function* readingsOf(db: Db, words: string[]): AsyncGenerator<Reading> {
  yield words.map(asTyped);
  const names = words.filter((word) => !isHouseNumber(word));
  if (names.length < words.length) yield names.map(asTyped);

  const corrected: Reading = [];
  for (const name of names) {
    const known = await knownBeginnings(db, spellingsOf(name));
    corrected.push({ spellings: known.slice(0, MAX_SPELLINGS), whole: false });
  }
  yield corrected;
  const fewest = Math.max(1, names.length - MAX_IGNORED_LAST_WORDS);
  for (let count = names.length - 1; count >= fewest; count--) {
    yield names.slice(0, count).map(asTyped);
    yield corrected.slice(0, count);
  }
}

function searchWordsOf(query: string): string[] {
  let shortWords = 0;
  return addressWordsOf(query)
    .filter(isTelling)
    .filter(
      (word) =>
        word.length > 2 ||
        isHouseNumber(word) ||
        ++shortWords <= MAX_SHORT_WORDS,
    )
    .slice(0, MAX_WORDS);
}

function toPlace({ kind, name, locality, house, lat, lon }: FoundPlace): Place {
  if (house) {
    const [number, lat, lon] = house;
    return { kind: "address", name: `${name} ${number}`, locality, lat, lon };
  }
  return { kind: kind === "street" ? kind : "place", name, locality, lat, lon };
}

/** Rows that would read the same cannot be chosen between, so the best stands for all. */
function distinct(places: Place[]): Place[] {
  const rows = places.map(({ name, locality }) => `${name}\n${locality}`);
  return places.filter((_, index) => rows.indexOf(rows[index]) === index);
}

const asWritten = (query: string, words: string[]): string[] =>
  query
    .split(/[\s,]+/)
    .filter((typed) => wordsOf(typed).some((word) => words.includes(word)));

/** Suggestions for what a rider has typed so far, whatever its case and accents, with a typo or not. */
export async function suggestPlaces(
  db: Db,
  query: string,
  near: Position,
): Promise<GeocodeReply> {
  const typed = searchWordsOf(query);
  const houseNumbers = typed.filter(isHouseNumber);
  const names = typed.filter((word) => !isHouseNumber(word));
  for await (const words of readingsOf(db, typed)) {
    if (words.length === 0 || words.some((word) => word.spellings.length === 0))
      continue;
    const search = { words, houseNumbers, near, limit: 2 * MAX_RESULTS };
    const found = await searchPlaces(db, search);
    if (found.length > 0)
      return {
        results: distinct(found.map(toPlace)).slice(0, MAX_RESULTS),
        unmatched: asWritten(query, names.slice(words.length)),
      };
    // The embedded database answers on this thread; other requests get their turn.
    await setImmediate();
  }
  return { results: [], unmatched: [] };
}
