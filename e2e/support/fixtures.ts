import { test as base, expect } from "@playwright/test";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Backend } from "./backend";
import { Phone } from "./phone";

export { expect };

export const test = base.extend({
  /** More environment for the backend. */
  backendEnv: [{}, { option: true }],
  /** Overrides for the browser context, such as `locale` or `permissions`. */
  phoneOptions: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  folder: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), "ride-e2e-"));
    await use(folder);
    rmSync(folder, { recursive: true, maxRetries: 5 });
  },

  backend: async ({ folder, backendEnv }, use) => {
    const backend = new Backend(folder, backendEnv);
    cpSync(process.env.EMPTY_DATA_DIR, backend.dataDir, { recursive: true });
    await backend.start();
    await use(backend);
    await backend.kill();
  },

  phone: async ({ folder, backend, phoneOptions }, use, testInfo) => {
    const phone = new Phone(join(folder, "browser"), backend.url, phoneOptions);
    await phone.launch();
    await use(phone);
    if (testInfo.status !== testInfo.expectedStatus && !phone.page.isClosed())
      await phone.page.screenshot({ path: testInfo.outputPath("failure.png") });
    await phone.context.close();
    expect(phone.problems).toEqual([]);
  },
});
