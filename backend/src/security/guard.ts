import {
  PROTOCOL_HEADER,
  protocolOf,
  Refusal,
} from "@ride-tracker/core/contract";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { userOfAccessToken } from "../service/sessions";
import { networkOf, spendAllowance, type RateLimit } from "./rateLimit";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in account. Not set on public routes. */
    userId: string;
    protocolVersion: number;
  }
  interface FastifyContextConfig {
    /** Every route needs an access token unless it says this. */
    public?: boolean;
    /** Counted per account, or per network on a public route. */
    rateLimit?: RateLimit;
  }
}

async function signedInUser(
  context: Context,
  request: FastifyRequest,
): Promise<string> {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? "",
  )?.[1];
  const userId = token && (await userOfAccessToken(context, token));
  if (userId) return userId;
  throw new Refusal(
    401,
    "unauthorized",
    "The access token is missing, has expired or was revoked.",
  );
}

/** Runs before a request's body is read. */
export async function guard(
  context: Context,
  request: FastifyRequest,
): Promise<void> {
  const { public: isPublic, rateLimit } = request.routeOptions.config;
  request.protocolVersion = protocolOf(request.headers[PROTOCOL_HEADER]);
  if (!isPublic) request.userId = await signedInUser(context, request);
  if (rateLimit)
    await spendAllowance(
      context,
      rateLimit,
      isPublic ? networkOf(request.ip) : request.userId,
    );
}
