import { phone } from "./phone";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function keychain() {
  if (phone.keychainLocked) throw new Error("User interaction is not allowed.");
  return phone.secrets;
}

export async function getItemAsync(key) {
  return keychain().get(key)?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  keychain().set(key, { value, options });
}

export async function deleteItemAsync(key) {
  keychain().delete(key);
}
