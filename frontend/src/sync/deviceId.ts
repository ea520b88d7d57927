import { randomUUID } from "expo-crypto";
import { readSecret, writeSecret } from "../account/secrets";

const KEY = "deviceId";

/** Kept with the secrets, since no backup carries those to another phone. */
export async function deviceId(): Promise<string> {
  const known = await readSecret(KEY);
  if (known) return known;
  const made = randomUUID();
  await writeSecret(KEY, made);
  return made;
}
