import { Refusal } from "@ride-tracker/core/contract";
import type { FastifyRequest } from "fastify";
import { finished, type Readable } from "node:stream";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The handler also gets the beginning of a body whose connection broke. */
    keepsCutBody?: boolean;
  }
}

export const BYTES_TYPE = "application/octet-stream";
export const JSON_TYPE = "application/json";

/** Fastify's own parser would drop a cut body, and a poor link would have to send it all again. */
export function readBytes(
  { routeOptions, headers }: FastifyRequest,
  payload: Readable,
): Promise<Buffer> {
  const { bodyLimit, config } = routeOptions;
  return new Promise((resolve, reject) => {
    const tooLarge = (): void =>
      reject(new Refusal(413, "too_large", "The request's body is too large."));
    if (Number(headers["content-length"]) > bodyLimit) return tooLarge();
    const chunks: Buffer[] = [];
    let length = 0;
    const take = (): void => {
      for (let chunk: Buffer | null; (chunk = payload.read());)
        if ((length += chunk.length) > bodyLimit) tooLarge();
        else chunks.push(chunk);
    };
    payload.on("readable", take);
    finished(payload, (cut) => {
      // The connection may have broken while the sender was being checked, before any event was heard.
      take();
      if (cut && !config.keepsCutBody)
        reject(
          new Refusal(400, "invalid_request", "The request was cut short."),
        );
      else resolve(Buffer.concat(chunks));
    });
  });
}
