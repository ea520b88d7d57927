import type {
  ApiRequest,
  ApiResponse,
  Transport,
} from "@ride-tracker/core/api";
import { errorResponse } from "@ride-tracker/core/in-memory-api";
import { setImmediate } from "node:timers/promises";
import { gzipSync } from "node:zlib";
import type { Fate } from "./steps";

/** One phone's connection. */
export interface Link {
  online: boolean;
  /** What happens to its next requests. */
  fates: Fate[];
  /** Each connection dies after so many bytes. */
  cutAfterBytes: number;
  bytesOnConnection: number;
}

const HEADER_BYTES = 300;

const noReply = (): Promise<never> =>
  Promise.reject(new Error("No reply came."));

export class Network {
  /** Requests and replies that are held up, each as the way to let it through. */
  readonly late: (() => unknown)[] = [];
  /** The server's own exceptions; a phone would take them for an outage. */
  readonly serverErrors: unknown[] = [];
  private requestsInServer = 0;

  constructor(
    private readonly server: (
      request: ApiRequest,
      sender: Link,
    ) => Promise<ApiResponse | null>,
  ) {}

  transportOver(link: Link): Transport {
    return (request) =>
      new Promise((resolve, reject) => {
        const abort = (): void => reject(new Error("Aborted."));
        request.signal?.addEventListener("abort", abort);
        this.carry(
          link.online ? (link.fates.shift() ?? "delivered") : "lostRequest",
          () => this.deliverUntilCut(request, link),
        )
          .then(resolve, reject)
          .finally(() => request.signal?.removeEventListener("abort", abort));
      });
  }

  /** Resolves when nothing moves any more without a timer or a held-up reply. */
  readonly settle = async (): Promise<void> => {
    do await setImmediate();
    while (this.requestsInServer > 0);
  };

  async releaseAll(): Promise<void> {
    while (this.late.length > 0) {
      this.late.shift()?.();
      await this.settle();
    }
  }

  private async deliverUntilCut(
    request: ApiRequest,
    link: Link,
  ): Promise<ApiResponse> {
    if (link.cutAfterBytes === Infinity) return this.deliver(request, link);
    /** How many of `bytes` get through. */
    const carried = (bytes: number): number => {
      const left = link.cutAfterBytes - link.bytesOnConnection - HEADER_BYTES;
      link.bytesOnConnection =
        bytes > left ? 0 : link.bytesOnConnection + HEADER_BYTES + bytes;
      return Math.min(bytes, left);
    };
    const body = (request.body ?? "") as string | Uint8Array;
    const sent = carried(body.length);
    if (sent < body.length) {
      if (request.path === "/sync/upload" && sent > 0)
        await this.deliver({ ...request, body: body.slice(0, sent) }, link);
      return noReply();
    }
    const reply = await this.deliver(request, link);
    const { length } = reply.contentRange
      ? reply.body
      : gzipSync(reply.body, { level: 1 });
    return carried(length) < length ? noReply() : reply;
  }

  private async deliver(
    request: ApiRequest,
    sender: Link,
  ): Promise<ApiResponse> {
    let reply: ApiResponse | null;
    this.requestsInServer++;
    try {
      reply = await this.server(request, sender);
    } catch (error) {
      this.serverErrors.push(error);
      return errorResponse(500, "internal");
    } finally {
      this.requestsInServer--;
    }
    return reply ?? noReply();
  }

  private async carry(
    fate: Fate,
    deliver: () => Promise<ApiResponse>,
  ): Promise<ApiResponse> {
    switch (fate) {
      case "delivered":
        return deliver();
      case "lostRequest":
        return noReply();
      case "lostReply":
        return deliver().then(noReply);
      case "repeated":
        return deliver().then(deliver);
      case "lateRequest":
        this.late.push(() => deliver().catch(() => undefined));
        return noReply();
      case "lateReply": {
        const reply = await deliver();
        return new Promise((resolve) => this.late.push(() => resolve(reply)));
      }
      case "unavailable":
        return errorResponse(503, "unavailable");
      case "tooMany":
        return { ...errorResponse(429, "rate_limited"), retryAfter: "120" };
      case "loginPage":
        return {
          status: 200,
          body: Buffer.from("<html>Welcome to our Wi-Fi</html>"),
        };
      case "blocked":
        return { status: 451, body: Buffer.from("<html>Not here</html>") };
      case "refused":
        return errorResponse(413, "too_large");
    }
  }
}
