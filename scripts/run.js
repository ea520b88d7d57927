import { pathToFileURL } from "node:url";
import { bundleProgram } from "./bundle.js";
import { installWhatIsMissing, loadSettings } from "./workspace.js";

const [program] = process.argv.splice(2, 1);
installWhatIsMissing();
loadSettings();
// npm runs scripts in the project's root; paths are meant from where it was called.
if (process.env.npm_lifecycle_script === `node scripts/run.js ${program}`)
  process.chdir(process.env.INIT_CWD ?? ".");
// In this process, so that a signal sent to it reaches the program.
await import(pathToFileURL(await bundleProgram(program)));
