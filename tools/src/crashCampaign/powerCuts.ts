import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { diskAt } from "../nodeDisk";
import { STORE_FILE } from "../nodeStore";
import { openRecorder } from "../openRecorder";
import { endRide, rideToFinish } from "./scenario";
import type { Rehearsal, TestBench, Witnessed } from "./testBench";

const logIn = (folder: string): string => join(folder, `${STORE_FILE}-wal`);

/** The write-ahead log of a whole ride, and what had been reported at each of its lengths. */
export interface Log {
  bytes: Buffer;
  reports: { length: number; witnessed: Witnessed }[];
}

export async function captureLog(
  bench: TestBench,
  { scenario }: Rehearsal,
): Promise<Log> {
  const folder = bench.freshStore();
  const recorder = await openRecorder(diskAt(folder));
  await recorder.store.database.read((sql) =>
    sql.exec("PRAGMA wal_autocheckpoint = 0"),
  );
  const reports: Log["reports"] = [
    { length: 0, witnessed: { fed: 0, committed: null, stage: "riding" } },
  ];
  const report = (news: Partial<Witnessed>): void => {
    const witnessed = { ...reports[reports.length - 1].witnessed, ...news };
    reports.push({ length: statSync(logIn(folder)).size, witnessed });
  };
  recorder.subscribe((event) => {
    if (event === "committed")
      report({ committed: recorder.ride()?.pointCount });
  });
  await rideToFinish(recorder, scenario, (index) => report({ fed: index + 1 }));
  await endRide(recorder, scenario.ending);
  report({ stage: "ended" });
  const bytes = readFileSync(logIn(folder));
  await recorder.store.close();
  return { bytes, reports };
}

export interface PowerCut {
  /** How much of the log reached the disk, from 0 to 1. */
  share: number;
  /** The file had grown already, and holds this byte where the rest should be. */
  filler: number | null;
}

export async function cutLogAndJudge(
  bench: TestBench,
  rehearsal: Rehearsal,
  { bytes, reports }: Log,
  { share, filler }: PowerCut,
): Promise<void> {
  // The last commit is whole only at the very end, so the range runs a little past it.
  const length = Math.min(
    Math.floor(share * 1.05 * bytes.length),
    bytes.length,
  );
  const left =
    filler === null
      ? bytes.subarray(0, length)
      : Buffer.from(bytes).fill(filler, length);
  // Filler that happens to equal the log's own bytes completes more of it.
  let intact = length;
  while (intact < left.length && left[intact] === bytes[intact]) intact++;
  const folder = bench.freshStore();
  writeFileSync(logIn(folder), left);
  const reached = reports.filter((report) => report.length <= intact);
  await bench.judge(folder, rehearsal, reached[reached.length - 1].witnessed);
}
