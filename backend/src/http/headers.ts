import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { Config } from "../config/config";
import type { App } from "../controller/types";

export async function setUpHeaders(
  app: App,
  { publicUrl, mapStyleUrl }: Config,
): Promise<void> {
  // Only an operator's map style, whose tiles may be anywhere, takes the app to other hosts.
  const sources = [
    "'self'",
    "blob:",
    "data:",
    ...(mapStyleUrl ? ["https:"] : []),
  ];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly in a worker; the map has workers too.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        connectSrc: sources,
        imgSrc: sources,
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The sign-in window has to reach its opener after visiting the provider.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    strictTransportSecurity: publicUrl?.startsWith("https:")
      ? { includeSubDomains: false }
      : false,
  });
  // Sessions travel in a header and never in a cookie, so any origin may call.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["retry-after", "content-range"],
    maxAge: 3600,
  });
  // Replies only: a compressed request could unpack to any size.
  await app.register(compress, {
    encodings: ["gzip"],
    customTypes: /protobuf|octet-stream/,
    globalDecompression: false,
  });
}
