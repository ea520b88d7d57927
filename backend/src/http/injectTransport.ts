import type { Transport } from "@ride-tracker/core/api";
import type { App } from "../controller/types";

/** Lets core's `ApiClient` call `app` in this process, with no socket. */
export function injectTransport(app: App): Transport {
  return async ({ method, path, query = {}, headers, body }) => {
    const given = Object.entries(query).filter(
      ([, value]) => value !== undefined,
    );
    const response = await app.inject({
      method,
      url: path,
      query: Object.fromEntries(
        given.map(([name, value]) => [name, String(value)]),
      ),
      headers,
      payload:
        body instanceof Uint8Array
          ? Buffer.from(body)
          : (body as string | FormData | undefined),
    });
    return {
      status: response.statusCode,
      retryAfter: response.headers["retry-after"]?.toString(),
      contentRange: response.headers["content-range"]?.toString(),
      body: new Uint8Array(response.rawPayload),
    };
  };
}
