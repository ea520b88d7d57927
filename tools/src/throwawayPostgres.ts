import { execFile } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, readdirSync, writeFileSync } from "node:fs";
import { randomUUID } from "node:crypto";
import { createServer, type AddressInfo } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import { makeTemporaryFolder } from "./temporaryFolder";

const DEBIAN_VERSIONS_DIR = "/usr/lib/postgresql";
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

export interface ThrowawayPostgres {
  url: string;
  /** Stops the server and removes its files. */
  stop(): Promise<void>;
}

/** The folder of the newest server that Debian's packages have installed, if any. */
function postgresBinDir(): string | undefined {
  if (!existsSync(DEBIAN_VERSIONS_DIR)) return undefined;
  return readdirSync(DEBIAN_VERSIONS_DIR)
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS_DIR, version, "bin"))
    .find((dir) => existsSync(join(dir, "initdb")));
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** An empty PostgreSQL server with its default, durable settings, on a free loopback port. */
export async function startThrowawayPostgres(): Promise<ThrowawayPostgres> {
  const binDir = postgresBinDir();
  if (!binDir)
    throw new Error("This needs PostgreSQL: apt-get install postgresql.");
  const { path: dir, remove } = makeTemporaryFolder();
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(binDir, program), ["-D", "data", ...args], {
      cwd: dir,
      ...owner,
    });

  const password = randomUUID();
  writeFileSync(join(dir, "password"), password, { mode: 0o644 });
  await run(
    "initdb",
    "-U",
    "postgres",
    "--pwfile=password",
    "--auth=scram-sha-256",
    "--encoding=UTF8",
    "--locale=C.UTF-8",
    "--no-sync",
  );
  const port = await freePort();
  await run(
    "pg_ctl",
    "start",
    "-l",
    "log",
    "-o",
    `-h 127.0.0.1 -p ${port} -k ''`,
  );
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      await run("pg_ctl", "stop", "-m", "immediate");
      remove();
    },
  };
}
