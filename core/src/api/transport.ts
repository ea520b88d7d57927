import axios, { type AxiosProgressEvent } from "axios";
import { systemTimer } from "../async";

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Bytes, JSON text or a FormData. */
  body?: unknown;
  headers: Record<string, string>;
  /** The longest silence. A transfer that is moving has no limit. */
  timeoutMs: number;
  signal?: AbortSignal;
  /** How much of the body has left so far. */
  onSent?(bytes: number): void;
}

export interface ApiResponse {
  status: number;
  retryAfter?: string;
  contentRange?: string;
  body: Uint8Array;
}

/** Resolves with any reply, whatever its status; rejects if none came. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;

export function httpTransport(baseURL: string): Transport {
  const http = axios.create({
    baseURL,
    responseType: "arraybuffer",
    validateStatus: null,
  });
  return async ({
    method,
    path,
    query,
    body,
    headers,
    timeoutMs,
    signal,
    onSent,
  }) => {
    // Not axios's own timeout, which Android and browsers apply to the whole call.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let cancelTimer = systemTimer(timeoutMs, abort);
    let ended = false;
    const moved = (): void => {
      cancelTimer();
      if (!ended) cancelTimer = systemTimer(timeoutMs, abort);
    };
    const sent = ({ loaded }: AxiosProgressEvent): void => {
      moved();
      if (!ended) onSent?.(loaded);
    };
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      const response = await http.request<ArrayBuffer>({
        method,
        url: path,
        params: query,
        // Given a view, axios would send the whole buffer behind it.
        data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
        headers,
        signal: controller.signal,
        onUploadProgress: body === undefined ? undefined : sent,
        onDownloadProgress: moved,
      });
      return {
        status: response.status,
        retryAfter: response.headers["retry-after"],
        contentRange: response.headers["content-range"],
        body: new Uint8Array(response.data),
      };
    } finally {
      ended = true;
      cancelTimer();
      signal?.removeEventListener("abort", abort);
    }
  };
}
