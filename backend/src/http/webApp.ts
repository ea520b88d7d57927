import staticFiles from "@fastify/static";
import { existsSync } from "node:fs";
import type { Config } from "../config/config";
import type { App } from "../controller/types";
import { sendPage } from "./webPage";

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build, if there is one. */
export async function serveWebApp(app: App, config: Config): Promise<void> {
  const { webDir } = config;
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
  for (const path of ["/", "/index.html", "/app/*"])
    app.get(path, (_request, reply) =>
      sendPage(reply.header("cache-control", "no-cache"), config),
    );
}
