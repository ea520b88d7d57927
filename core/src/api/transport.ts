import axios from "axios";

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Bytes, JSON text or a FormData. */
  body?: unknown;
  headers: Record<string, string>;
  timeoutMs: number;
}

export interface ApiResponse {
  status: number;
  retryAfter?: string;
  body: Uint8Array;
}

/** Resolves with any reply, whatever its status; rejects if none came in time. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;

export function httpTransport(baseURL: string): Transport {
  const http = axios.create({
    baseURL,
    responseType: "arraybuffer",
    validateStatus: null,
  });
  return async ({ method, path, query, body, headers, timeoutMs }) => {
    const response = await http.request<ArrayBuffer>({
      method,
      url: path,
      params: query,
      // Given a view, axios would send the whole buffer behind it.
      data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
      headers,
      timeout: timeoutMs,
    });
    return {
      status: response.status,
      retryAfter: response.headers["retry-after"],
      body: new Uint8Array(response.data),
    };
  };
}
