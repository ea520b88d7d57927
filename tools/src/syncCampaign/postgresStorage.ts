import {
  PostgresSyncRepository,
  signInAs,
  type Context,
} from "@ride-tracker/backend";
import { randomUUID } from "node:crypto";
import type { ServerStorage } from "./world";

/** All but the generated ones. */
const COLUMNS = {
  records: [
    "user_id",
    "kind",
    "id",
    "seq",
    "deleted",
    "body",
    "merged_edits",
    "created_at",
  ],
  ride_files: ["user_id", "ride_id", "type", "bytes"],
  sync_commits: ["user_id", "seq", "token"],
} as const;
const SYNC_TABLES = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

/** A new account in the backend's database. Its backup is a copy of its rows. */
export async function postgresStorage(
  context: Context,
): Promise<ServerStorage> {
  const { db } = context;
  const userId = (await signInAs(context, `${randomUUID()}@example.org`)).user
    .id;
  return {
    repository: new PostgresSyncRepository(db),
    userId,
    async backUp() {
      const backup = await Promise.all(
        SYNC_TABLES.map((table) =>
          db
            .selectFrom(table)
            .select(COLUMNS[table])
            .where("user_id", "=", userId)
            .execute(),
        ),
      );
      return async () => {
        for (const [index, table] of SYNC_TABLES.entries()) {
          await db.deleteFrom(table).where("user_id", "=", userId).execute();
          if (backup[index].length > 0)
            await db
              .insertInto(table)
              .values(backup[index] as never)
              .execute();
        }
      };
    },
  };
}
