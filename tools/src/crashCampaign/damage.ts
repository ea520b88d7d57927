import fc from "fast-check";
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { STORE_FILE } from "../nodeStore";

export const PAGE_BYTES = 4096;
const LOG_FILE = `${STORE_FILE}-wal`;

/** One fault in one of a store's files. */
export type Damage =
  | { kind: "zeroedPage"; file: string; page: number }
  | { kind: "flippedBit"; file: string; byte: number; bit: number }
  | { kind: "cutShort"; file: string; length: number }
  | { kind: "lostFile"; file: string };

function sizesIn(folder: string): [file: string, size: number][] {
  return readdirSync(folder).map((file) => [
    file,
    statSync(join(folder, file)).size,
  ]);
}

/** Each page of each file zeroed in turn, each file cut short before each page, and each lost, the log among them. */
export function everyPlainDamage(folder: string): Damage[] {
  return sizesIn(folder).flatMap(([file, size]): Damage[] => [
    { kind: "lostFile", file },
    ...Array.from(
      { length: Math.ceil(size / PAGE_BYTES) },
      (_, page): Damage[] => [
        { kind: "zeroedPage", file, page },
        { kind: "cutShort", file, length: page * PAGE_BYTES },
      ],
    ).flat(),
  ]);
}

function usedBytesByPage(path: string): number[][] {
  const pages: number[][] = [];
  readFileSync(path).forEach((value, at) => {
    if (value > 0) (pages[Math.floor(at / PAGE_BYTES)] ??= []).push(at);
  });
  return pages.filter(Boolean);
}

/** Flips aim at each page alike, however little it holds, and half of them at its header and pointers. */
export function anyDamage(folder: string): fc.Arbitrary<Damage> {
  const inFiles = sizesIn(folder).map(([file, size]) => {
    const byte = fc.oneof(
      fc
        .constantFrom(...usedBytesByPage(join(folder, file)))
        .chain((used) => fc.constantFrom(...used)),
      fc
        .tuple(fc.nat(Math.floor(size / PAGE_BYTES) - 1), fc.nat(23))
        .map(([page, at]) => page * PAGE_BYTES + (page === 0 ? 5 * at : at)),
    );
    const flip = fc.record({
      kind: fc.constant("flippedBit" as const),
      file: fc.constant(file),
      byte,
      bit: fc.nat(7),
    });
    const cut = fc.record({
      kind: fc.constant("cutShort" as const),
      file: fc.constant(file),
      length: fc.nat(size - 1),
    });
    return {
      weight: file === STORE_FILE ? 6 : 1,
      arbitrary: fc.oneof(
        { weight: 5, arbitrary: flip },
        { weight: 1, arbitrary: cut },
      ),
    };
  });
  return fc.oneof(...inFiles);
}

export function inflict(folder: string, damage: Damage): void {
  const path = join(folder, damage.file);
  if (damage.kind === "lostFile") return rmSync(path);
  if (damage.kind === "cutShort") return truncateSync(path, damage.length);
  const bytes = readFileSync(path);
  if (damage.kind === "flippedBit") bytes[damage.byte] ^= 1 << damage.bit;
  else
    bytes
      .subarray(damage.page * PAGE_BYTES, (damage.page + 1) * PAGE_BYTES)
      .fill(0);
  writeFileSync(path, bytes);
}

/** The times of the points that no page outside the damage spells out. Reads the files before it is done. */
export function timesInDamage(
  folder: string,
  damage: Damage,
  times: readonly number[],
): Set<number> {
  const textOf = (file: string): string =>
    readdirSync(folder).includes(file)
      ? readFileSync(join(folder, file), "latin1")
      : "";
  const text = textOf(damage.file);
  const from =
    damage.kind === "zeroedPage"
      ? damage.page * PAGE_BYTES
      : damage.kind === "flippedBit"
        ? damage.byte
        : damage.kind === "cutShort"
          ? damage.length
          : 0;
  const pageStart = from - (from % PAGE_BYTES);
  let hit = "";
  if (damage.file === LOG_FILE) {
    // A log ends at its first bad frame, and the commit that held it is lost whole.
    hit = text.slice(Math.max(0, from - 8 * PAGE_BYTES));
  } else if (damage.file === STORE_FILE) {
    const toEnd = damage.kind === "cutShort" || damage.kind === "lostFile";
    hit = text.slice(pageStart, toEnd ? undefined : pageStart + PAGE_BYTES);
  }
  // A log is nothing without its file.
  if (damage.kind === "lostFile" && damage.file === STORE_FILE)
    hit += textOf(LOG_FILE);
  return new Set(times.filter((t) => hit.includes(`"t":${t},`)));
}
