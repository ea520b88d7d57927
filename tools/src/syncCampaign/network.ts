import type {
  ApiRequest,
  ApiResponse,
  Transport,
} from "@ride-tracker/core/api";
import { errorResponse } from "@ride-tracker/core/in-memory-api";
import { setImmediate } from "node:timers/promises";
import type { Fate } from "./steps";

/** One phone's connection. */
export interface Link {
  online: boolean;
  /** What happens to its next requests. */
  fates: Fate[];
}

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
    ) => Promise<ApiResponse>,
  ) {}

  transportOver(link: Link): Transport {
    return (request) =>
      this.carry(
        link.online ? (link.fates.shift() ?? "delivered") : "lostRequest",
        () => this.deliver(request, link),
      );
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

  private async deliver(
    request: ApiRequest,
    sender: Link,
  ): Promise<ApiResponse> {
    this.requestsInServer++;
    try {
      return await this.server(request, sender);
    } catch (error) {
      this.serverErrors.push(error);
      return errorResponse(500, "internal");
    } finally {
      this.requestsInServer--;
    }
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
        this.late.push(deliver);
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
      case "refused":
        return errorResponse(413, "too_large");
    }
  }
}
