import { expect } from "@playwright/test";
import { ApiClient, httpTransport } from "@ride-tracker/core/api";
import { sessionSchema } from "@ride-tracker/core/contract";
import { openStoreIn } from "@ride-tracker/tools/nodeStore";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";
import { bundleProgram } from "../../scripts/bundle.js";

/** The real backend in a child process, on its embedded database. */
export class Backend {
  output = "";
  #child;
  #sessions = new Map();

  constructor(folder, env) {
    this.folder = folder;
    this.dataDir = join(folder, "server");
    // Nothing else is inherited, so a developer's own database or mail server stays out of it.
    this.env = {
      PATH: process.env.PATH,
      PORT: "0",
      DATA_DIR: this.dataDir,
      ...env,
    };
  }

  async start() {
    const from = this.output.length;
    // The setting points the tests at an installed package.
    const program = process.env.SERVE_PROGRAM ?? (await bundleProgram("serve"));
    const child = spawn(process.execPath, [program], {
      env: this.env,
    });
    this.#child = child;
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk) => (this.output += chunk));
    this.url = await this.#printed(/running at (\S+)/, from);
    // After a restart the phone must find it in the same place.
    this.env.PORT = new URL(this.url).port;
    this.api = new ApiClient(httpTransport(this.url));
  }

  async #printed(pattern, from) {
    await expect
      .poll(() => this.output.slice(from), { timeout: 90_000, intervals: [50] })
      .toMatch(pattern);
    return pattern.exec(this.output.slice(from))[1];
  }

  async kill(signal = "SIGKILL") {
    if (this.#child?.kill(signal)) await once(this.#child, "exit");
  }

  /** The sign-in code that the backend prints in answer to `request`. */
  async codeAfter(request) {
    const from = this.output.length;
    await request();
    return this.#printed(/Sign-in code: (\d{6})/, from);
  }

  /** A session of the account's own, apart from the browser's. */
  async sessionOf(email) {
    if (!this.#sessions.has(email)) {
      const code = await this.codeAfter(() =>
        this.api.send({ method: "POST", path: "/auth/code", json: { email } }),
      );
      const session = await this.api.json(
        { method: "POST", path: "/auth/verify", json: { email, code } },
        sessionSchema,
      );
      this.#sessions.set(email, session);
    }
    return this.#sessions.get(email);
  }

  /** Acts as the account's second phone: pulls, runs `work` on its store, and pushes. */
  async onOtherPhone(email, work) {
    const data = join(this.folder, "phones", email);
    const { accessToken } = await this.sessionOf(email);
    const program = await bundleProgram("ride");
    const options = ["--data", data, "--api", this.url, "--token", accessToken];
    const sync = () =>
      promisify(execFile)(process.execPath, [program, "sync", ...options]);
    await sync();
    const store = await openStoreIn(data);
    const result = await work(store).finally(() => store.close());
    await sync();
    return result;
  }
}
