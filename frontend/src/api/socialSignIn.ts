import {
  providersSchema,
  sessionSchema,
  type Provider,
  type Session,
  type SocialRequest,
  type SocialStart,
} from "@ride-tracker/core/contract";
import { API_URL } from "../constants/config";
import { publicApi } from "./client";

/** The server calls the provider up to four times before it answers. */
const EXCHANGE_TIMEOUT_MS = 40_000;

export async function getProviders(): Promise<Provider[]> {
  return (
    await publicApi.json(
      { method: "GET", path: "/auth/providers" },
      providersSchema,
    )
  ).providers;
}

export function providerPageUrl(
  providerId: string,
  start: SocialStart,
): string {
  return `${API_URL}/auth/social/${providerId}?${new URLSearchParams(start)}`;
}

export function redeemHandOff(json: SocialRequest): Promise<Session> {
  return publicApi.json(
    {
      method: "POST",
      path: "/auth/social",
      json,
      timeoutMs: EXCHANGE_TIMEOUT_MS,
    },
    sessionSchema,
  );
}
