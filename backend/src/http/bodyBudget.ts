import { Refusal } from "@ride-tracker/core/contract";
import type { onRequestAsyncHookHandler } from "fastify";

const MIB = 1024 * 1024;
const BODY_BUDGET_BYTES = 256 * MIB;
/** So that one account's slow uploads cannot keep the others out. */
const ACCOUNT_BODY_BUDGET_BYTES = 64 * MIB;
const RETRY_AFTER_SEC = 30;

/** A hook that caps the memory which bodies being received hold, by turning requests away unread. */
export function bodyBudget(): onRequestAsyncHookHandler {
  const heldByAccount = new Map<string, number>();
  let heldInAll = 0;
  const hold = (userId: string, bytes: number): void => {
    heldInAll += bytes;
    const held = (heldByAccount.get(userId) ?? 0) + bytes;
    if (held > 0) heldByAccount.set(userId, held);
    else heldByAccount.delete(userId);
  };

  return async ({ method, headers, routeOptions, userId, raw }, reply) => {
    if (method === "GET" || raw.destroyed) return;
    const bytes = Math.min(
      Number(headers["content-length"] ?? Infinity),
      routeOptions.bodyLimit,
    );
    if (
      heldInAll + bytes > BODY_BUDGET_BYTES ||
      (heldByAccount.get(userId) ?? 0) + bytes > ACCOUNT_BODY_BUDGET_BYTES
    ) {
      throw new Refusal(
        429,
        "rate_limited",
        "Too many uploads are under way. Try again shortly.",
        RETRY_AFTER_SEC,
      );
    }
    hold(userId, bytes);
    reply.raw.once("close", () => hold(userId, -bytes));
  };
}
