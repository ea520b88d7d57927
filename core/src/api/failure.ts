import { strFromU8 } from "fflate";
import { errorReplySchema } from "../contract";
import type { ApiResponse } from "./transport";

/**
 * `outage`: no usable answer, so the same call may work later.
 * `refused`: the API said no to this request.
 * `blocked`: something in front of the API said no, such as a proxy or a Wi-Fi login page.
 * `signedOut`: the server no longer accepts this session.
 */
type FailureKind = "outage" | "refused" | "blocked" | "signedOut";

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The API's error code; `unreachable`, `bad_reply` or `http_NNN` without one. */
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly retryAfterMs?: number,
    readonly waypoint?: number,
  ) {
    super(message);
  }
}

export function badReply(): ApiFailure {
  return new ApiFailure(
    "outage",
    "bad_reply",
    "The reply did not come from the API.",
  );
}

export function jsonOf(response: ApiResponse): unknown {
  try {
    return JSON.parse(strFromU8(response.body));
  } catch {
    return undefined;
  }
}

function retryAfterMs(
  header: string | undefined,
  now: number,
): number | undefined {
  if (!header) return undefined;
  const ms = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - now;
  return ms > 0 ? ms : undefined;
}

const TRY_LATER_STATUSES = [401, 408, 429];

export function failureOf(response: ApiResponse, now: number): ApiFailure {
  const { status } = response;
  const own = errorReplySchema.safeParse(jsonOf(response)).data?.error;
  const { code, message } = own ?? {
    code: `http_${status}`,
    message: `The server answered with status ${status}.`,
  };
  const tryLater =
    status < 400 ||
    status >= 500 ||
    TRY_LATER_STATUSES.includes(status) ||
    code === "upload_missing";
  const refusal = own ? "refused" : "blocked";
  return new ApiFailure(
    tryLater ? "outage" : refusal,
    code,
    message,
    status,
    retryAfterMs(response.retryAfter, now),
    own?.waypoint,
  );
}
