import { buildWebIfStale } from "./buildWeb.js";
import { bundleProgram } from "./bundle.js";

// Builds what the package ships, for `npm pack` and for an install from git.
// `npm ci` only sets up a checkout, whose commands build what they need.
if (process.env.npm_command !== "ci") {
  await buildWebIfStale();
  for (const program of ["serve", "region", "move-database", "ride"])
    await bundleProgram(program);
}
