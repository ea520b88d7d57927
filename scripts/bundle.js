import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { isStale, root } from "./workspace.js";

/** Each program is `<workspace>/src/<name>.ts`, bundled to `<workspace>/dist/<name>.js`. */
const WORKSPACE_OF_PROGRAM = {
  serve: "backend",
  region: "backend",
  "move-database": "backend",
  ride: "tools",
  bench: "tools",
  "crash-campaign": "tools",
  "sync-campaign": "tools",
  "format-fixtures": "tools",
};

// Bundled CommonJS libraries still call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

export async function bundle(options) {
  // Otherwise esbuild's helper process lives as long as the program does.
  process.env.ESBUILD_WORKER_THREADS = "0";
  const { buildSync } = await import("esbuild");
  return buildSync({ bundle: true, ...options });
}

/** Bundles a program if its sources changed, and returns the bundle's path. */
export async function bundleProgram(name) {
  const workspace = WORKSPACE_OF_PROGRAM[name];
  const output = `${workspace}/dist/${name}.js`;
  const path = join(root, output);
  const sources = ["core/src", "backend/src", `${workspace}/src`];
  if (!isStale(output, [...sources, "package-lock.json"])) return path;

  const manifest = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
  const { outputFiles } = await bundle({
    entryPoints: [join(root, workspace, "src", `${name}.ts`)],
    write: false,
    platform: "node",
    format: "esm",
    banner: { js: BANNER },
    // The root's own dependencies carry binaries, so they stay installed packages.
    external: Object.keys({
      ...manifest.dependencies,
      ...manifest.optionalDependencies,
    }),
  });
  // Several commands may start at once; none may load half a file.
  const unfinished = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(unfinished, outputFiles[0].contents, { mode: 0o755 });
  renameSync(unfinished, path);
  return path;
}
