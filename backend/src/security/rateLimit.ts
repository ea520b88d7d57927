import { Refusal } from "@ride-tracker/core/contract";
import ipaddr from "ipaddr.js";
import type { Context } from "../context";
import { addToWindow, deleteWindow } from "../repository/rateLimits";
import { keyedHash } from "./hashing";

export interface RateLimit {
  /** Limits of the same name share one count. */
  name: string;
  max: number;
  windowSec: number;
}

// Hashed, so that the table holds no email or network address.
const keyOf = (
  { secret }: Context,
  limit: RateLimit,
  subject: string,
): string => keyedHash(secret, "rate", limit.name, subject);

/** Counts `cost` against `subject`, and refuses with 429 once that is more than the limit. */
export async function spendAllowance(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<void> {
  const now = context.now();
  const fresh = {
    used: cost,
    expires_at: new Date(now + limit.windowSec * 1000),
  };
  const window = await addToWindow(
    context.db,
    keyOf(context, limit, subject),
    fresh,
    new Date(now),
  );
  if (window.used <= limit.max) return;
  const waitSec = Math.ceil((window.expires_at.getTime() - now) / 1000);
  throw new Refusal(
    429,
    "rate_limited",
    `Too many requests. Try again in ${waitSec} seconds.`,
    waitSec,
  );
}

export function restoreAllowance(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return deleteWindow(context.db, keyOf(context, limit, subject));
}

/** One subscriber has a whole IPv6 /64, so it counts as one caller. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, 8).join(".");
}
