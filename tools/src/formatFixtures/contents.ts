import { KIND_NAMES } from "@ride-tracker/core/contract";
import { readRideFile, type Store } from "@ride-tracker/core/store";
import { decodeTrack } from "@ride-tracker/core/track";
import { createHash } from "node:crypto";

function digestOf(value: unknown): string {
  return createHash("sha256").update(JSON.stringify(value)).digest("hex");
}

/** Every record of a store by kind, and a digest of each ride's decoded points. */
export async function contentsOf(
  store: Store,
): Promise<Record<string, unknown>> {
  const contents: Record<string, unknown> = {};
  for (const kind of KIND_NAMES) {
    contents[kind] = (await store.list(kind)).sort((a, b) =>
      a.id.localeCompare(b.id),
    );
  }
  const files: Record<string, string> = {};
  for (const { id } of await store.list("ride")) {
    const track = await store.database.read((sql) =>
      readRideFile(sql, id, "track"),
    );
    files[id] = digestOf(track && decodeTrack(track));
  }
  return { ...contents, files };
}
