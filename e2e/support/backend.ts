import { expect } from "@playwright/test";
import { ApiClient, httpTransport } from "@ride-tracker/core/api";
import { sessionSchema } from "@ride-tracker/core/contract";
import { openStoreIn } from "@ride-tracker/tools/nodeStore";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import { bundleProgram } from "../../scripts/bundle.js";

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** The real backend in a child process, on its embedded database. */
export class Backend {
  output = "";
  #child;
  #sessions = new Map();

  static async create(folder, env) {
    return new Backend(folder, await freePort(), env);
  }

  constructor(folder, port, env) {
    this.folder = folder;
    this.dataDir = join(folder, "server");
    this.url = `http://127.0.0.1:${port}`;
    // Nothing else is inherited, so a developer's own database or mail server stays out of it.
    this.env = {
      PATH: process.env.PATH,
      PORT: String(port),
      DATA_DIR: this.dataDir,
      ...env,
    };
    this.api = new ApiClient(httpTransport(this.url));
  }

  async start() {
    const child = spawn(process.execPath, [await bundleProgram("serve")], {
      env: this.env,
    });
    this.#child = child;
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk) => (this.output += chunk));
    const isUp = () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (!(await isUp())) {
      if (child.exitCode !== null)
        throw new Error(`The backend stopped:\n${this.output}`);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }

  async kill() {
    if (this.#child?.kill("SIGKILL")) await once(this.#child, "exit");
  }

  /** The sign-in code that the backend prints in answer to `request`. */
  async codeAfter(request) {
    const from = this.output.length;
    const printed = () =>
      /Sign-in code: (\d{6})/.exec(this.output.slice(from))?.[1];
    await request();
    await expect.poll(printed, "a sign-in code is printed").toBeDefined();
    return printed();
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
