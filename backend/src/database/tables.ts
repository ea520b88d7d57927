import type { Kysely } from "kysely";

/** Each repository adds its own tables here, by interface merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
