import { installWhatIsMissing, runOrExit } from "./workspace.js";

const CHECK_COUNT = 12;
const [number, ...rest] = process.argv.slice(2);
const everyCheck = Array.from({ length: CHECK_COUNT }, (_, i) => `${i + 1}`);

if (rest.length > 0 || (number !== undefined && !everyCheck.includes(number))) {
  console.error(`Give one check from 1 to ${CHECK_COUNT}, or none for all.`);
  process.exit(1);
}

installWhatIsMissing();
// Playwright fails when no test has such a title.
runOrExit(
  "npx",
  ["playwright", "test", "--config=e2e", `--grep=check.${number ?? "[0-9]+"}:`],
  { env: { SKIPPING_FAILS: "1" } },
);
