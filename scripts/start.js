import { pathToFileURL } from "node:url";
import { buildWebIfStale } from "./buildWeb.js";
import { bundleProgram } from "./bundle.js";
import { installWhatIsMissing, loadSettings } from "./workspace.js";

installWhatIsMissing();
await buildWebIfStale();
loadSettings();
console.error("Starting the server.");
await import(pathToFileURL(await bundleProgram("serve")));
