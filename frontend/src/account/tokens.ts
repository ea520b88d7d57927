import type { Tokens } from "@ride-tracker/core/contract";
import { publicApi } from "../api/client";
import { deleteSecret, readSecret, writeSecret } from "./secrets";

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

/** Signing out must work offline, so a token that cannot be revoked is left to expire. */
export async function revokeTokens({ refreshToken }: Tokens): Promise<void> {
  await publicApi
    .send({ method: "POST", path: "/auth/sign-out", json: { refreshToken } })
    .catch(() => undefined);
}
