import { oneAtATime } from "@ride-tracker/core/async";
import { Refusal } from "@ride-tracker/core/contract";
import { setTimeout as sleep } from "node:timers/promises";
import type { Db } from "../database/tables";
import { readCurrentRegion, type Region } from "../mapdata/folder";
import { findGraphBuilder, NO_VALHALLA } from "../valhalla";
import { loadAddressIndex } from "./geocoding/load";
import {
  routingUnavailable,
  ValhallaEngine,
  type Engine,
} from "./routing/engine";

const WAIT_FOR_INDEX_MS = 5000;

interface Running {
  region: Region;
  engine: ValhallaEngine;
  stopLoading: AbortController;
  /** Whether the address index was filled; it never rejects. */
  indexed: Promise<boolean>;
}

/** The engine and address index of the region in DATA_DIR, following it when a build replaces it. */
export class InstalledRegion {
  readonly hasEngine = findGraphBuilder() !== null;
  private running: Running | null = null;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly dataDir: string,
    private readonly db: Db,
    private readonly logError: (error: unknown) => void,
  ) {}

  async current(): Promise<Region | null> {
    return (await this.follow())?.region ?? null;
  }

  async forRouting(): Promise<{ region: Region; engine: Engine }> {
    const running = await this.required();
    if (!this.hasEngine) throw routingUnavailable(NO_VALHALLA);
    return running;
  }

  async forSearch(): Promise<Region> {
    const running = await this.required();
    const loading = running.indexed;
    const indexed = await Promise.race([
      loading,
      sleep(WAIT_FOR_INDEX_MS, null, { ref: false }),
    ]);
    if (indexed) return running.region;
    // A load that failed is tried again for the next search.
    if (indexed === false && running.indexed === loading)
      running.indexed = this.load(running);
    throw new Refusal(
      503,
      "search_loading",
      "The address index is still being loaded.",
      WAIT_FOR_INDEX_MS / 1000,
    );
  }

  close(): Promise<void> {
    return this.inTurn(() => this.stop());
  }

  private async required(): Promise<Running> {
    const running = await this.follow();
    if (running) return running;
    throw new Refusal(
      409,
      "no_region",
      "No region is installed on this server. Its operator adds one with `npm run region`.",
    );
  }

  /** One look at a time, so that a slow read cannot bring back a replaced region. */
  private follow(): Promise<Running | null> {
    return this.inTurn(async () => {
      const region = await readCurrentRegion(this.dataDir);
      if (region?.id === this.running?.region.id) return this.running;
      const stopped = this.stop();
      if (!region) return (this.running = null);
      const started = { region, stopLoading: new AbortController() };
      return (this.running = {
        ...started,
        engine: new ValhallaEngine(region.directory),
        indexed: this.load(started, stopped),
      });
    });
  }

  private async load(
    { region, stopLoading }: Pick<Running, "region" | "stopLoading">,
    after?: Promise<void>,
  ): Promise<boolean> {
    try {
      await after;
      if (stopLoading.signal.aborted) return false;
      await loadAddressIndex(this.db, region, stopLoading.signal);
      return !stopLoading.signal.aborted;
    } catch (error) {
      this.logError(error);
      return false;
    }
  }

  private async stop(): Promise<void> {
    this.running?.engine.close();
    this.running?.stopLoading.abort();
    await this.running?.indexed;
  }
}
