import type { GarageRecords, MeterReader } from "@ride-tracker/core/garage";
import { sum } from "@ride-tracker/core/numbers";
import { sql } from "kysely";
import type { Db } from "../database/tables";

export async function readGarageRecords(
  db: Db,
  userId: string,
): Promise<GarageRecords> {
  const rows = await db
    .selectFrom("records")
    .select(["kind", "body"])
    .where("user_id", "=", userId)
    .where("kind", "in", ["bike", "component", "maintenance"])
    .where("deleted", "=", false)
    .execute();
  const bodies = <Body>(kind: string): Body[] =>
    rows.filter((row) => row.kind === kind).map((row) => row.body as Body);
  return {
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
