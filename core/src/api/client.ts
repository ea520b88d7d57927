import type { z } from "zod";
import {
  errorReplySchema,
  PROTOCOL,
  PROTOCOL_HEADER,
  tokensSchema,
  type Tokens,
} from "../contract";
import { ApiFailure, badReply, failureOf, jsonOf } from "./failure";
import type { ApiRequest, ApiResponse, Transport } from "./transport";

/** One account's tokens. A failing read or write means "try later", never "signed out". */
export interface TokenVault {
  /** `null` when that account is not the one signed in. */
  read(): Promise<{ accessToken: string; refreshToken?: string } | null>;
  write(tokens: Tokens): Promise<void>;
  /** The API has refused the refresh token. */
  expire(): Promise<void>;
}

/** An access token that is passed on unread, and never refreshed. */
export function fixedToken(accessToken: string): TokenVault {
  const ignore = async (): Promise<void> => undefined;
  return { read: async () => ({ accessToken }), write: ignore, expire: ignore };
}

export interface Call extends Pick<
  ApiRequest,
  "method" | "path" | "query" | "signal" | "onSent"
> {
  json?: unknown;
  bytes?: Uint8Array;
  /** A FormData. */
  form?: object;
  /** Asks for this much of the reply's bytes. */
  range?: { offset: number; length: number };
  timeoutMs?: number;
}

const TIMEOUT_MS = 15_000;

function toRequest(
  { json, bytes, form, range, timeoutMs = TIMEOUT_MS, ...call }: Call,
  accessToken?: string,
): ApiRequest {
  const text = json === undefined ? undefined : JSON.stringify(json);
  const headers: Record<string, string> = {
    [PROTOCOL_HEADER]: String(PROTOCOL),
  };
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (text) headers["content-type"] = "application/json";
  if (bytes) headers["content-type"] = "application/octet-stream";
  if (form) headers["content-type"] = "multipart/form-data";
  if (range)
    headers.range = `bytes=${range.offset}-${range.offset + range.length - 1}`;
  return { ...call, headers, timeoutMs, body: text ?? bytes ?? form };
}

const signedOut = (): ApiFailure =>
  new ApiFailure(
    "signedOut",
    "signed_out",
    "The server does not accept this sign-in.",
    401,
  );

/** Calls the API, as one account if it has a vault. Every failure is an `ApiFailure`. */
export class ApiClient {
  private refreshing: Promise<string> | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly vault?: TokenVault,
  ) {}

  /** A reply that does not fit `schema`, such as a Wi-Fi login page, is an outage. */
  async json<T>(call: Call, schema: z.ZodType<T>): Promise<T> {
    const reply = schema.safeParse(jsonOf(await this.send(call)));
    if (!reply.success) throw badReply();
    return reply.data;
  }

  /** The unchecked reply to a call that succeeded. */
  async send(call: Call): Promise<ApiResponse> {
    let response: ApiResponse;
    try {
      response = await (this.vault
        ? this.sendSignedIn(call, this.vault)
        : this.transport(toRequest(call)));
    } catch (error) {
      if (error instanceof ApiFailure) throw error;
      throw new ApiFailure(
        "outage",
        "unreachable",
        "The server could not be reached.",
      );
    }
    if (response.status >= 200 && response.status < 300) return response;
    throw failureOf(response, Date.now());
  }

  private async sendSignedIn(
    call: Call,
    vault: TokenVault,
  ): Promise<ApiResponse> {
    const tokens = await vault.read();
    if (!tokens) throw signedOut();
    const response = await this.transport(toRequest(call, tokens.accessToken));
    if (response.status !== 401) return response;
    this.refreshing ??= this.refresh(vault, tokens.accessToken).finally(() => {
      this.refreshing = null;
    });
    return this.transport(toRequest(call, await this.refreshing));
  }

  private async refresh(
    vault: TokenVault,
    rejectedToken: string,
  ): Promise<string> {
    const tokens = await vault.read();
    if (tokens && tokens.accessToken !== rejectedToken)
      return tokens.accessToken;
    if (!tokens?.refreshToken) throw signedOut();
    const response = await this.transport(
      toRequest({
        method: "POST",
        path: "/auth/refresh",
        json: { refreshToken: tokens.refreshToken },
      }),
    );
    const reply = jsonOf(response);
    // Only the API's own refusal ends a session; a proxy's 401 does not.
    if (response.status === 401 && errorReplySchema.safeParse(reply).success) {
      await vault.expire();
      throw signedOut();
    }
    const renewed = tokensSchema.safeParse(reply);
    if (!renewed.success) {
      const { code, message, status, retryAfterMs } = failureOf(
        response,
        Date.now(),
      );
      throw new ApiFailure("outage", code, message, status, retryAfterMs);
    }
    await vault.write(renewed.data);
    return renewed.data.accessToken;
  }
}
