import {
  importAll,
  type FileSource,
  type Outcome,
  type SkipReason,
} from "@ride-tracker/core/archive";
import { PROFILE_ID } from "@ride-tracker/core/contract";
import { messageOf } from "@ride-tracker/core/files";
import { Command } from "commander";
import { readdirSync, statSync } from "node:fs";
import { open } from "node:fs/promises";
import { join } from "node:path";
import { printJson } from "../program";
import { dataOption, withStoreIn } from "./dataOption";

export function fileSourceAt(
  name: string,
  size = statSync(name).size,
): FileSource {
  return {
    name,
    size,
    async read(offset, length) {
      const file = await open(name);
      const buffer = new Uint8Array(
        Math.max(0, Math.min(length, size - offset)),
      );
      const { bytesRead } = await file
        .read(buffer, 0, buffer.length, offset)
        .finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** A folder's files, at any depth. Links to folders are not followed. */
function sourcesIn(folder: string): FileSource[] {
  return readdirSync(folder, { withFileTypes: true })
    .sort((a, b) => a.name.localeCompare(b.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) return sourcesIn(path);
      const stats = statSync(path, { throwIfNoEntry: false });
      return stats?.isFile() ? [fileSourceAt(path, stats.size)] : [];
    });
}

function sourcesAt(path: string): FileSource[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats?.isDirectory()) return sourcesIn(path);
  if (stats?.isFile()) return [fileSourceAt(path)];
  throw new Error(`There is no file or folder at ${path}.`);
}

function sentenceOf(reason: SkipReason): string {
  if (reason === "duplicate") return "A saved ride covers the same time.";
  return reason === "otherSport"
    ? "File is marked as another sport."
    : messageOf(reason);
}

export const importCommand = new Command("import")
  .description(
    "import files, folders and zips as rides, and print what became of each file",
  )
  .argument("<path...>", "GPX or FIT files, gzipped or not, folders and zips")
  .addOption(dataOption())
  .action(async (paths: string[], { data }: { data: string }) => {
    const sources = paths.flatMap(sourcesAt);
    const outcomes: Outcome[] = [];
    await withStoreIn(data, async (store) => {
      const weightKg = (await store.get("profile", PROFILE_ID))?.weightKg;
      await importAll(store, sources, {
        weightKg,
        onOutcome: (outcome) => outcomes.push(outcome),
      });
    });
    printJson(
      outcomes.map((outcome) =>
        outcome.result === "skipped"
          ? { ...outcome, message: sentenceOf(outcome.reason) }
          : outcome,
      ),
    );
  });
