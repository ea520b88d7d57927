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

export const tooManyRequests = (waitSec: number): Refusal =>
  new Refusal(
    429,
    "rate_limited",
    `Too many requests. Try again in ${waitSec} seconds.`,
    waitSec,
  );

// The limits on signing in are counted in the database, so that they hold across restarts and backends.

// Hashed, so that the table holds no email or network address.
const keyOf = (
  { secret }: Context,
  limit: RateLimit,
  subject: string,
): string => keyedHash(secret, "rate", limit.name, subject);

async function count(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost: number,
): Promise<{ used: number; waitSec: number }> {
  const now = context.now();
  const fresh = {
    used: cost,
    expires_at: new Date(now + limit.windowSec * 1000),
  };
  const { used, expires_at } = await addToWindow(
    context.db,
    keyOf(context, limit, subject),
    fresh,
    new Date(now),
  );
  return { used, waitSec: Math.ceil((expires_at.getTime() - now) / 1000) };
}

/** Counts `cost` against `subject`, and refuses with 429 once that is more than the limit. */
export async function checkLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<void> {
  const { used, waitSec } = await count(context, limit, subject, cost);
  if (used > limit.max) throw tooManyRequests(waitSec);
}

/** True only the first time that `value` is seen within `windowSec`. */
export async function isFirstUse(
  context: Context,
  value: string,
  windowSec: number,
): Promise<boolean> {
  const { used } = await count(
    context,
    { name: "once", max: 1, windowSec },
    value,
    1,
  );
  return used === 1;
}

export function resetLimit(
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
