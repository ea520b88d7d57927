import { PROTOCOL_HEADER, protocolOf } from "@ride-tracker/core/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Context } from "../context";
import { sessionOfAccessToken } from "../service/sessions";
import { networkOf, tooManyRequests, type RateLimit } from "./rateLimit";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in account and its session. Not set on public routes. */
    userId: string;
    sessionId: string;
    protocolVersion: number;
  }
  interface FastifyContextConfig {
    /** Every route needs an access token unless it says this. */
    public?: boolean;
    /** Counted by each process, for each caller. */
    rate?: RateLimit;
  }
}

/** The account, or on a public route the network. */
export const callerOf = ({ userId, ip }: FastifyRequest): string =>
  userId || networkOf(ip);

/** A hook that runs before a request's body is read. */
export function guard(
  app: FastifyInstance,
  context: Context,
): (request: FastifyRequest) => Promise<void> {
  const counters = new Map<
    string,
    ReturnType<FastifyInstance["createRateLimit"]>
  >();
  return async (request) => {
    const { public: isPublic, rate } = request.routeOptions.config;
    request.protocolVersion = protocolOf(request.headers[PROTOCOL_HEADER]);
    if (!isPublic) {
      const token = /^Bearer +(\S+)$/i.exec(
        request.headers.authorization ?? "",
      )?.[1];
      Object.assign(request, await sessionOfAccessToken(context, token ?? ""));
    }
    if (!rate) return;
    const count =
      counters.get(rate.name) ??
      app.createRateLimit({
        max: rate.max,
        timeWindow: rate.windowSec * 1000,
        keyGenerator: callerOf,
      });
    counters.set(rate.name, count);
    const counted = await count(request);
    if (!counted.isAllowed && counted.isExceeded)
      throw tooManyRequests(counted.ttlInSeconds);
  };
}
