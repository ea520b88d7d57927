import type { SyncRepository } from "@ride-tracker/core/sync-server";
import type { Config } from "./config/config";
import type { Db } from "./database/tables";
import type { FairShare } from "./http/fairShare";

/** What controllers and services are given. */
export interface Context {
  config: Config;
  db: Db;
  syncRepository: SyncRepository;
  fairShare: FairShare;
  /** Milliseconds since 1970. */
  now: () => number;
  /** The same in every process on this database. */
  secret: string;
  /** The origin that links start with. */
  publicUrl: () => string;
}
