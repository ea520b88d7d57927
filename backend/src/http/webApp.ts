import staticFiles from "@fastify/static";
import { existsSync } from "node:fs";
import type { App } from "../controller/types";

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build, if there is one. */
export async function serveWebApp(app: App, webDir: string): Promise<void> {
  if (!existsSync(webDir)) return;
  await app.register(staticFiles, {
    root: webDir,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.setHeader(
        "cache-control",
        NAMED_BY_CONTENT.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      ),
  });
  app.get("/app/*", (_request, reply) => reply.sendFile("index.html"));
}
