import { pathToFileURL } from "node:url";
import { bundleProgram } from "./bundle.js";
import { installWhatIsMissing } from "./workspace.js";

const [program] = process.argv.splice(2, 1);
installWhatIsMissing();
// In this process, so that a signal sent to it reaches the program.
await import(pathToFileURL(await bundleProgram(program)));
