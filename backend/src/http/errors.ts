import { Refusal, type ErrorReply } from "@ride-tracker/core/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const CODE_OF_STATUS: Record<number, string> = {
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
};

export function notFound(): Refusal {
  return new Refusal(404, "not_found", "There is nothing at this address.");
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  return status >= 400 && status < 500
    ? new Refusal(
        status,
        CODE_OF_STATUS[status] ?? "invalid_request",
        error.message,
      )
    : new Refusal(
        500,
        "server_error",
        "The server ran into a problem. Try again later.",
      );
}

/** Gives every failure the one error shape. What went wrong inside is logged, never sent. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterSec, waypoint } = asRefusal(error);
  if (status === 500 || (error instanceof Refusal && error.cause))
    request.log.error({ err: error, route: request.routeOptions.url });
  if (retryAfterSec) reply.header("retry-after", retryAfterSec);
  const body: ErrorReply = { error: { code, message, waypoint } };
  reply
    .status(status)
    .header("cache-control", "no-store")
    .type("application/json")
    .send(body);
}

/** For the log. A database error's other fields hold the values of its query, such as a track. */
export function describeError({ name, message, stack = "", cause }: Error): {
  type: string;
  message: string;
  stack: string;
  cause?: object;
} {
  return {
    type: name,
    message,
    stack,
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}
