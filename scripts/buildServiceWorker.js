import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, sep } from "node:path";
import { bundle } from "./bundle.js";
import { root } from "./workspace.js";

/** Adds the worker that lets the web build in `folder` start with no connection. */
export async function buildServiceWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((file) => statSync(join(folder, file)).isFile())
    .map((file) => ({
      url: `/${file.replaceAll(sep, "/")}`,
      revision: createHash("sha256")
        .update(readFileSync(join(folder, file)))
        .digest("hex"),
    }));
  await bundle({
    entryPoints: [join(root, "frontend/src/serviceWorker.ts")],
    outfile: join(folder, "service-worker.js"),
    minify: true,
    define: {
      APP_FILES: JSON.stringify(files),
      "process.env.NODE_ENV": '"production"',
    },
  });
}
