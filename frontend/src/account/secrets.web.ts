import { readDeviceSetting, writeDeviceSetting } from "./deviceDatabase";

// Browsers have no keychain, and localStorage would lose a just-rotated token in a crash.

export async function readSecret(key: string): Promise<string | null> {
  return (await readDeviceSetting<string>(key)) ?? null;
}

export function writeSecret(key: string, value: string): Promise<void> {
  return writeDeviceSetting(key, value);
}

export function deleteSecret(key: string): Promise<void> {
  return writeDeviceSetting(key, undefined);
}
