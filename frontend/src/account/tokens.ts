import type { Tokens } from "@ride-tracker/core/contract";
import { deleteSecret, readSecret, writeSecret } from "../device/secrets";

const keyOf = (userId: string): string => `tokens.${userId}`;

export async function readTokens(userId: string): Promise<Tokens | null> {
  return JSON.parse((await readSecret(keyOf(userId))) ?? "null");
}

export function writeTokens(
  userId: string,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return writeSecret(
    keyOf(userId),
    JSON.stringify({ accessToken, refreshToken }),
  );
}

export function deleteTokens(userId: string): Promise<void> {
  return deleteSecret(keyOf(userId));
}
