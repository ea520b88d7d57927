import { pathToFileURL } from "node:url";
import { buildWebIfStale } from "./buildWeb.js";
import { bundleProgram } from "./bundle.js";
import { installWhatIsMissing } from "./workspace.js";

installWhatIsMissing();
await buildWebIfStale();
await import(pathToFileURL(await bundleProgram("serve")));
