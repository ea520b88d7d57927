import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./support/build.ts",
  outputDir: "test-results",
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism() >> 1)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
});
