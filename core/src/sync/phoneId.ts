import { readSetting, writeSetting, type Store } from "../store";

interface Identity {
  deviceId: string;
  phoneId: string;
}

/**
 * The name under which this store's edits are merged. A backup or a phone transfer copies
 * the store but not `deviceId`, so the copy takes a name of its own.
 */
export function phoneIdOf(
  { database, environment }: Store,
  deviceId: string,
): Promise<string> {
  return database.read(async (sql) => {
    const known = await readSetting<Identity>(sql, "identity");
    if (known?.deviceId === deviceId) return known.phoneId;
    const phoneId = environment.newId();
    await writeSetting(sql, "identity", {
      deviceId,
      phoneId,
    } satisfies Identity);
    return phoneId;
  });
}
