import { defineConfig } from "vitest/config";
import embedded from "./vitest.config.js";

/** The tests that touch the backend's database, on a throwaway PostgreSQL server. */
export default defineConfig({
  test: {
    ...embedded.test,
    include: ["backend/test/**/*.test.ts", "tools/test/sync*.test.ts"],
    globalSetup: "tools/test/support/postgresServer.ts",
  },
});
