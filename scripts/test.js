import { CHROMIUM_HINT, findChromium } from "./chromium.js";
import { installWhatIsMissing, runOrExit } from "./workspace.js";

installWhatIsMissing();
runOrExit("npx", ["vitest", "run"]);
runOrExit("npx", ["jest", "--config", "frontend/jest.config.js"]);
if (findChromium()) runOrExit("npx", ["playwright", "test", "--config=e2e"]);
else console.warn(`The browser tests were skipped. ${CHROMIUM_HINT}`);
