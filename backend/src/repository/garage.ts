import type { Profile } from "@ride-tracker/core/contract";
import type { GarageRecords, MeterReader } from "@ride-tracker/core/garage";
import { sum } from "@ride-tracker/core/numbers";
import { sql } from "kysely";
import type { Db } from "../database/tables";
import { noteWork } from "../http/fairShare";

const ROW_WORK = 1000;

export async function readGarageRecords(
  db: Db,
  userId: string,
): Promise<GarageRecords> {
  const rows = await db
    .selectFrom("records")
    .select(["kind", "body"])
    .where("user_id", "=", userId)
    .where("kind", "in", ["bike", "component", "maintenance", "profile"])
    .where("deleted", "=", false)
    .execute();
  noteWork(rows.length * ROW_WORK);
  const bodies = <Body>(kind: string): Body[] =>
    rows.filter((row) => row.kind === kind).map((row) => row.body as Body);
  return {
    units: bodies<Profile>("profile")[0]?.units,
    bikes: bodies("bike"),
    components: bodies("component"),
    events: bodies("maintenance"),
  };
}

export function meterReader(db: Db, userId: string): MeterReader {
  return async (spans) => {
    const { rows } = await sql<{
      bikeId: string;
      startedAt: string;
      distanceM: number;
    }>`
      SELECT bike_id AS "bikeId", started_at AS "startedAt", distance_m AS "distanceM"
      FROM records
      WHERE user_id = ${userId} AND kind = 'ride' AND NOT deleted AND bike_id IS NOT NULL
      ORDER BY started_at DESC`.execute(db);
    noteWork((rows.length * ROW_WORK) / 10);
    const ridesLeft = new Map(
      spans.map(({ bikeId }) => [bikeId, [] as typeof rows]),
    );
    for (const ride of rows) ridesLeft.get(ride.bikeId)?.push(ride);
    return spans.map(({ bikeId, to }) => {
      const rides = ridesLeft.get(bikeId) ?? [];
      const firstInSpan =
        rides.findLastIndex((ride) => Date.parse(ride.startedAt) >= to) + 1;
      return sum(
        rides.splice(firstInSpan).map((ride) => Math.round(ride.distanceM)),
      );
    });
  };
}
