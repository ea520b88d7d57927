import {
  PROFILE_ID,
  type PublicRide,
  type Ride,
} from "@ride-tracker/core/contract";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../database/tables";

export type PublicTrack = Pick<PublicRide, "date" | "lines">;

export interface PublishedRide {
  id: string;
  userId: string;
  privacySecret: string;
  ride: Pick<
    Ride,
    "name" | "startedAt" | "distanceM" | "movingSec" | "ascentM"
  >;
  /** Of its record. */
  bytes: number;
  /** `null` until the ride's first view. */
  outline: PublicTrack | null;
}

export interface PublishedProfile {
  userId: string;
  displayName: string;
  handle: string | null;
}

async function selectPublished(
  db: Db,
  rest: RawBuilder<unknown>,
): Promise<PublishedRide[]> {
  // Ids are unique per account only. A link stays with the first to use it, even once deleted.
  const { rows } = await sql<PublishedRide>`
    SELECT ride.id, ride.user_id AS "userId", users.privacy_secret AS "privacySecret",
      ride.body - 'splits' AS ride, ride.bytes, ride_outlines.outline
    FROM records ride
    JOIN users ON users.id = ride.user_id
    JOIN ride_files track ON (track.user_id, track.ride_id, track.type) = (ride.user_id, ride.id, 'track')
    LEFT JOIN ride_outlines ON (ride_outlines.user_id, ride_outlines.ride_id) = (ride.user_id, ride.id)
    WHERE ride.kind = 'ride' AND NOT ride.deleted AND ride.is_public
      AND NOT EXISTS (
        SELECT FROM records older
        WHERE older.kind = 'ride' AND older.id = ride.id
          AND (older.created_at, older.user_id) < (ride.created_at, ride.user_id)
      )
      AND ${rest}`.execute(db);
  return rows;
}

export async function findPublishedRide(
  db: Db,
  id: string,
): Promise<PublishedRide | undefined> {
  return (await selectPublished(db, sql`ride.id = ${id}`))[0];
}

export function listPublishedRides(
  db: Db,
  userId: string,
  offset: number,
  limit: number,
): Promise<PublishedRide[]> {
  return selectPublished(
    db,
    sql`ride.user_id = ${userId} ORDER BY ride.started_at DESC, ride.id OFFSET ${offset} LIMIT ${limit}`,
  );
}

/** Keeps nothing if the ride has been deleted meanwhile. */
export async function keepPublicTrack(
  db: Db,
  { userId, id }: PublishedRide,
  outline: PublicTrack,
): Promise<void> {
  await sql`
    INSERT INTO ride_outlines (user_id, ride_id, outline)
    SELECT user_id, ride_id, ${JSON.stringify(outline)}::jsonb FROM ride_files
    WHERE user_id = ${userId} AND ride_id = ${id} AND type = 'track' FOR KEY SHARE
    ON CONFLICT DO NOTHING`.execute(db);
}

export function findPublishedProfile(
  db: Db,
  column: "users.id" | "users.handle",
  value: string,
): Promise<PublishedProfile | undefined> {
  return db
    .selectFrom("users")
    .innerJoin("records", "records.user_id", "users.id")
    .select([
      "users.id as userId",
      "handle",
      sql<string>`body ->> 'displayName'`.as("displayName"),
    ])
    .where(column, "=", value)
    .where("kind", "=", "profile")
    .where("records.id", "=", PROFILE_ID)
    .where(sql<boolean>`is_public`)
    .executeTakeFirst();
}

/** Over all of an account's rides, private ones too. */
export function riddenMeters(
  db: Db,
  userId: string,
  year: number,
): Promise<{ totalM: number; yearM: number }> {
  const meters = sql`sum(distance_m)`;
  return db
    .selectFrom("records")
    .select([
      sql<number>`coalesce(${meters}, 0)`.as("totalM"),
      sql<number>`coalesce(${meters} FILTER (WHERE started_at LIKE ${`${year}-%`}), 0)`.as(
        "yearM",
      ),
    ])
    .where("user_id", "=", userId)
    .where("kind", "=", "ride")
    .where("deleted", "=", false)
    .executeTakeFirstOrThrow();
}
