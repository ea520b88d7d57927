import { bundleProgram, launch } from "@ride-tracker/core/testing/programs";
import { vi } from "vitest";

/** The real `serve` program, killed when the running test ends. */
export async function spawnServer(env: Record<string, string>) {
  return launch(process.execPath, [await bundleProgram("serve")], {
    env: { PORT: "0", ...env },
  });
}

export async function startServer(env: Record<string, string>) {
  const server = await spawnServer(env);
  const nextPrinted = async (pattern: RegExp) => {
    const printed = () => pattern.exec(server.output.stdout)?.[1];
    await vi.waitUntil(() => printed() ?? server.output.stderr, 90_000);
    const found = printed();
    if (!found) throw new Error(server.output.stderr);
    server.output.stdout = "";
    return found;
  };
  const url = await nextPrinted(/running at (\S+)\n/);
  const post = (path: string, json: object) =>
    fetch(url + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(json),
    });
  const askForCode = async (email: string) => {
    await post("/auth/code", { email });
    return nextPrinted(/^Sign-in code: (\d{6})$/m);
  };
  const signIn = async (email: string) =>
    (
      await post("/auth/verify", { email, code: await askForCode(email) })
    ).json();
  return { ...server, url, post, askForCode, signIn };
}
