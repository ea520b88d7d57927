import { Refusal } from "@ride-tracker/core/contract";
import { fork, type ChildProcess } from "node:child_process";
import { constants, setPriority } from "node:os";
import { VALHALLA_HOST } from "../../paths";
import { valhallaConfig } from "../../valhalla";

const CALL_TIMEOUT_MS = 30_000;

export type EngineAction = "route" | "traceAttributes" | "tile";

export interface Engine {
  call<Result>(action: EngineAction, query: object): Promise<Result>;
}

/** Valhalla's own refusal, with its numeric code. */
export class EngineError extends Error {
  constructor(
    readonly code: number | undefined,
    message: string,
  ) {
    super(message);
  }
}

export function routingUnavailable(message: string): Refusal {
  return new Refusal(503, "routing_unavailable", message);
}

interface Reply {
  id: number;
  result?: unknown;
  error?: { code?: number; message: string };
}

interface Host {
  child: ChildProcess;
  waiting: Map<number, (reply: Reply | null) => void>;
}

/** Valhalla on one region, in a child process that starts on demand, also after a crash. */
export class ValhallaEngine implements Engine {
  private host: Host | null = null;
  private nextId = 0;
  private closed = false;

  constructor(private readonly directory: string) {}

  get pid(): number | undefined {
    return this.host?.child.pid;
  }

  async call<Result>(action: EngineAction, query: object): Promise<Result> {
    if (this.closed) throw routingUnavailable("The region has been replaced.");
    const { child, waiting } = (this.host ??= this.start());
    const id = this.nextId++;
    const timer = setTimeout(() => child.kill("SIGKILL"), CALL_TIMEOUT_MS);
    const reply = await new Promise<Reply | null>((resolve) => {
      waiting.set(id, resolve);
      child.send({ id, action, query });
    });
    clearTimeout(timer);
    waiting.delete(id);
    if (!reply) throw routingUnavailable("The routing engine has stopped.");
    if (reply.error)
      throw new EngineError(reply.error.code, reply.error.message);
    return reply.result as Result;
  }

  close(): void {
    this.closed = true;
    this.host?.child.kill("SIGKILL");
  }

  private start(): Host {
    const config = JSON.stringify(valhallaConfig(this.directory));
    const child = fork(VALHALLA_HOST, [config], {
      execArgv: [],
      serialization: "advanced",
      stdio: ["ignore", "ignore", "inherit", "ipc"],
    });
    // Planning gets only the processor time that sync leaves.
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    const host: Host = { child, waiting: new Map() };
    const abandon = (): void => {
      if (this.host === host) this.host = null;
      for (const resolve of host.waiting.values()) resolve(null);
    };
    child.on("message", (reply: Reply) => host.waiting.get(reply.id)?.(reply));
    child.on("error", abandon).on("exit", abandon);
    return host;
  }
}
