import { RADIANS_PER_DEGREE, type Position } from "@ride-tracker/core/geo";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import type { Entry, House } from "../mapdata/gazetteer";

export interface PlaceRecord extends Position {
  id: number;
  kind: Entry["kind"];
  name: string;
  locality: string | null;
  nameTerms: string[];
  localityTerms: string[];
  wordCount: number;
  houses: Record<string, House>;
}

export async function isRegionIndexed(db: Db, id: string): Promise<boolean> {
  const query = sql`SELECT FROM indexed_region WHERE id = ${id}`;
  return (await query.execute(db)).rows.length > 0;
}

export async function clearPlaces(db: Db): Promise<void> {
  await sql`TRUNCATE indexed_region, places, place_words`.execute(db);
}

export async function insertPlaces(
  db: Db,
  places: PlaceRecord[],
): Promise<void> {
  const rows = places.map(({ nameTerms, localityTerms, ...place }) => ({
    ...place,
    terms: [
      ...nameTerms.map((term) => `${term}:1A`),
      ...localityTerms.map((term) => `${term}:2`),
    ].join(" "),
  }));
  await sql`
    WITH added AS (
      INSERT INTO places
      SELECT id, kind, name, locality, terms, "wordCount", point(lon, lat), houses
      FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) AS given (
        id integer, kind text, name text, locality text, terms tsvector,
        "wordCount" smallint, lat float8, lon float8, houses jsonb)
      ON CONFLICT DO NOTHING
      RETURNING terms)
    INSERT INTO place_words
    SELECT DISTINCT unnest(tsvector_to_array(terms)) FROM added
    ON CONFLICT DO NOTHING`.execute(db);
}

export async function markRegionIndexed(db: Db, id: string): Promise<void> {
  await sql`ANALYZE places, place_words`.execute(db);
  await sql`INSERT INTO indexed_region VALUES (${id}) ON CONFLICT DO NOTHING`.execute(
    db,
  );
}

/** Those of `beginnings` with which some term begins. */
export async function knownBeginnings(
  db: Db,
  beginnings: string[],
): Promise<string[]> {
  const { rows } = await sql<{ beginning: string }>`
    SELECT beginning
    FROM jsonb_array_elements_text(${JSON.stringify(beginnings)}::jsonb) AS beginning
    WHERE starts_with(
      (SELECT word FROM place_words WHERE word >= beginning ORDER BY word LIMIT 1),
      beginning)`.execute(db);
  return rows.map((row) => row.beginning);
}

export interface PlaceSearch {
  /** A place must match every word, in any of its spellings. */
  words: { spellings: string[]; whole: boolean }[];
  houseNumbers: string[];
  near: Position;
  limit: number;
}

export type FoundPlace = Pick<
  PlaceRecord,
  "kind" | "name" | "locality" | "lat" | "lon"
> & { house: House | null };

/** No search ranks more rows than this from any one source, whatever the size of the index. */
const CANDIDATES = 1500;

function tsquery(
  words: PlaceSearch["words"],
  flags: { inName?: boolean; whole?: boolean } = {},
): string {
  return words
    .map(({ spellings, whole }) => {
      const suffix = `:${whole || flags.whole ? "" : "*"}${flags.inName ? "A" : ""}`;
      const terms = spellings.map((term) => term + suffix.replace(/:$/, ""));
      return `(${terms.join("|")})`;
    })
    .join("&");
}

/** Best first: the house asked for, the whole name, a match within the name (a town's first), then by distance. */
export async function searchPlaces(
  db: Db,
  { words, houseNumbers, near, limit }: PlaceSearch,
): Promise<FoundPlace[]> {
  const matches = sql`terms @@ ${tsquery(words)}::tsquery`;
  const inName = sql`terms @@ ${tsquery(words, { inName: true })}::tsquery`;
  const isName = sql`(word_count = ${words.length}
    AND terms @@ ${tsquery(words, { inName: true, whole: true })}::tsquery)`;
  const house = sql.join([
    ...houseNumbers.map((number) => sql`houses -> ${number}::text`),
    sql`NULL::jsonb`,
  ]);
  const eastScale = Math.cos(near.lat * RADIANS_PER_DEGREE);
  // For words so common that `matching` is cut short, the places near the rider are added.
  const { rows } = await sql<FoundPlace>`
    WITH matching AS (SELECT id FROM places WHERE ${matches} LIMIT ${CANDIDATES})
    SELECT kind, name, locality, location[1] AS lat, location[0] AS lon,
      coalesce(${house}) AS house
    FROM places
    WHERE id = ANY (ARRAY(
      SELECT id FROM matching
      UNION ALL
      (SELECT id FROM places WHERE kind = 'settlement' AND ${inName} LIMIT ${CANDIDATES})
      UNION ALL
      SELECT id FROM (
        SELECT id, terms FROM places
        ORDER BY location <-> point(${near.lon}, ${near.lat}) LIMIT ${CANDIDATES}
      ) AS nearest
      WHERE (SELECT count(*) FROM matching) = ${CANDIDATES} AND ${matches}))
    ORDER BY coalesce(${house}) IS NULL, ${isName} DESC, ${inName} DESC,
      (kind = 'settlement' AND word_count = ${words.length} AND ${inName}) DESC,
      ((location[0] - ${near.lon}) * ${eastScale}) ^ 2 + (location[1] - ${near.lat}) ^ 2
    LIMIT ${limit}`.execute(db);
  return rows;
}
