import { MAX_PUSH_BYTES, Refusal } from "@ride-tracker/core/contract";
import type { FastifyInstance, FastifyReply } from "fastify";
import { callerOf } from "../security/guard";

const MIB = 1024 * 1024;
const BODY_BUDGET_BYTES = 256 * MIB;
/** So that one caller's slow transfers cannot keep the others out. */
const CALLER_BODY_BUDGET_BYTES = 64 * MIB;
/** A smaller reply fits the system's own buffer. */
const SMALL_REPLY_BYTES = 64 * 1024;
const RETRY_AFTER_SEC = 30;

/** Caps the memory held by bodies that are being received or sent, by turning requests away. */
export function limitBodies(app: FastifyInstance): void {
  const heldByCaller = new Map<string, number>();
  let heldInAll = 0;
  const add = (caller: string, bytes: number): void => {
    heldInAll += bytes;
    const held = (heldByCaller.get(caller) ?? 0) + bytes;
    if (held > 0) heldByCaller.set(caller, held);
    else heldByCaller.delete(caller);
  };
  const hold = ({ request, raw }: FastifyReply, bytes: number): void => {
    if (raw.destroyed) return;
    const caller = callerOf(request);
    if (
      heldInAll + bytes > BODY_BUDGET_BYTES ||
      (heldByCaller.get(caller) ?? 0) + bytes > CALLER_BODY_BUDGET_BYTES
    )
      throw new Refusal(
        429,
        "rate_limited",
        "Too many transfers are under way. Try again shortly.",
        RETRY_AFTER_SEC,
      );
    add(caller, bytes);
    raw.once("close", () => add(caller, -bytes));
  };

  app.addHook(
    "onRequest",
    async ({ method, headers, routeOptions, raw }, reply) => {
      if (method === "GET" || raw.destroyed) return;
      hold(
        reply,
        Math.min(
          Number(headers["content-length"] ?? Infinity),
          routeOptions.bodyLimit,
        ),
      );
    },
  );
  app.addHook("onSend", async ({ method, headers, raw }, reply, payload) => {
    // Keeping the connection would mean reading all of a refused body.
    if (
      !raw.complete &&
      Number(headers["content-length"] ?? Infinity) > MAX_PUSH_BYTES &&
      method !== "GET"
    )
      reply.header("connection", "close");
    const { length = 0 } = (payload ?? {}) as { length?: number };
    if (method === "GET" && length > SMALL_REPLY_BYTES) hold(reply, length);
  });
}
