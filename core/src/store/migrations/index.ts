import { records } from "./001-records";
import { recording } from "./002-recording";
import { routeList } from "./003-routeList";
import { waitingPoints } from "./004-waitingPoints";
import { checksums } from "./005-checksums";
import { downloads } from "./006-downloads";

/** In order. A released migration never changes; its position is the store's version. */
export const MIGRATIONS: readonly string[] = [
  records,
  recording,
  routeList,
  waitingPoints,
  checksums,
  downloads,
];
