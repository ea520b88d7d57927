import { inflateAtMost as inflate } from "@ride-tracker/backend";
import type { ApiRequest, ApiResponse } from "@ride-tracker/core/api";
import type { PushRequest } from "@ride-tracker/core/contract";
import { errorResponse, InMemoryApi } from "@ride-tracker/core/in-memory-api";
import { selectRows, type RecordRow } from "@ride-tracker/core/store";
import {
  LONGEST_WAIT_MS,
  unpackJson,
  unpackUpload,
} from "@ride-tracker/core/sync";
import {
  SyncService,
  type SyncRepository,
} from "@ride-tracker/core/sync-server";
import assert from "node:assert/strict";
import { VirtualClock } from "./clock";
import { checkFinalState } from "./finalState";
import { LATER_FIELD, writeAsLaterRelease } from "./laterRelease";
import { Network, type Link } from "./network";
import { Phone } from "./phone";
import { Riders } from "./riders";
import type { Scenario, Step } from "./steps";

/** Where the server keeps one fresh account. */
export interface ServerStorage {
  repository: SyncRepository;
  userId: string;
  /** Returns the way to restore this moment. */
  backUp(): Promise<() => unknown>;
}

const STEP_MS = 1000;
const MAX_PHONES = 5;

const unsentRowsOf = ({ store }: Phone): Promise<RecordRow[]> =>
  store.query(selectRows, "WHERE sync_state <> 'synced'", []);

/** Three phones on one account and their copies, a server, and the network between them. */
export class World {
  private readonly clock = new VirtualClock();
  private readonly api: InMemoryApi;
  private readonly network: Network;
  private readonly phones: Phone[];
  private readonly riders = new Riders(() => this.newId());
  /** Records whose every push draws this status, or no reply. */
  private readonly broken = new Map<string, number | null>();
  private restore?: () => unknown;
  private wasRestored = false;
  private orderly: boolean;
  private count = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly storage: ServerStorage,
  ) {
    const { clock, newId } = this;
    this.api = new InMemoryApi(
      new SyncService(storage.repository, {
        now: () => clock.now,
        newId,
        inflate,
      }),
    );
    this.network = new Network((request, link) => this.serve(request, link));
    const surroundings = {
      clock,
      network: this.network,
      userId: storage.userId,
      newId,
    };
    this.phones = scenario.skewsMs.map(
      (skewMs) => new Phone(surroundings, skewMs),
    );
    const anyLateRequest = scenario.steps.some(
      (step) =>
        step.action === "misbehave" && step.fates.includes("lateRequest"),
    );
    this.orderly = scenario.skewsMs.every(
      (skewMs) => skewMs === 0 || (skewMs > 0 && !anyLateRequest),
    );
  }

  /** Throws if a promise of sync was broken. */
  async run(): Promise<void> {
    try {
      this.restore = await this.storage.backUp();
      for (const step of this.scenario.steps) {
        await this.relaunchKilled();
        await this.take(step);
        await this.network.settle();
        await this.clock.advance(STEP_MS, this.network.settle);
      }
      await this.heal();
      assert.deepEqual(this.network.serverErrors, []);
      const { orderly, wasRestored } = this;
      await checkFinalState(
        this.storage,
        this.phones.map(({ store }) => store),
        this.riders.stories,
        { orderly, wasRestored },
      );
    } finally {
      for (const phone of this.phones) await phone.close();
    }
  }

  private readonly newId = (): string =>
    `${(++this.count).toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;

  private async relaunchKilled(): Promise<void> {
    for (const phone of this.phones.filter(({ isRunning }) => !isRunning)) {
      await phone.launch();
      await this.network.settle();
    }
  }

  private async take(step: Step): Promise<unknown> {
    if (step.action === "wait")
      return this.clock.advance(step.ms, this.network.settle);
    if (step.action === "releaseLate")
      return void this.network.late.splice(
        step.pick % this.network.late.length,
        1,
      )[0]?.();
    if (step.action === "backUp")
      return (this.restore = await this.storage.backUp());
    // No request outlives the restart that a restore takes.
    if (step.action === "restore")
      return this.network.releaseAll().then(() => this.restoreServer());
    if (step.action === "breakRecord") {
      const ids = [...this.riders.stories.keys()];
      return this.broken.set(
        ids.reverse()[step.pick % ids.length],
        step.status,
      );
    }
    if (step.action === "writeAsLaterRelease")
      return this.writeAsLaterRelease(step.pick, step.readable);

    const index = step.phone % this.phones.length;
    const phone = this.phones[index];
    switch (step.action) {
      case "open":
        return void phone.queue.sync("open");
      case "toggleConnection":
        phone.link.online = !phone.link.online;
        return void (phone.link.online && phone.queue.sync("reconnect"));
      case "misbehave":
        return phone.link.fates.push(...step.fates);
      case "kill":
        if (!step.keepsSchedule) phone.savedSchedule = null;
        return (phone.statementsToLive = step.afterStatements);
      case "copyPhone":
        return this.phones.length < MAX_PHONES && this.copy(phone);
      case "cutLink":
        return (phone.link.cutAfterBytes = step.afterBytes);
      case "setClock":
        this.orderly = false;
        return (phone.skewMs = step.skewMs);
      default:
        // Not awaited: if the app is killed in this write, it never returns, and counts for nothing.
        return void phone.store
          .write((writer) => this.riders.write(step, index, writer))
          .then((note) => note?.());
    }
  }

  private restoreServer(): unknown {
    this.wasRestored = true;
    for (const story of this.riders.stories.values())
      story.addedField = undefined;
    return this.restore?.();
  }

  private async copy(phone: Phone): Promise<void> {
    const copy = phone.copy();
    this.phones.push(copy);
    await copy.launch();
    for (const { record } of await unsentRowsOf(copy)) {
      const story = this.riders.stories.get(record.id);
      if (story) story.editWasCopied = true;
    }
  }

  private async writeAsLaterRelease(
    pick: number,
    readable: boolean,
  ): Promise<void> {
    const bikes = [...this.riders.stories].filter(
      ([, { kind }]) => kind === "bike",
    );
    const [id, story] = bikes[pick % bikes.length] ?? [];
    const commit = {
      readable,
      now: this.clock.now,
      token: this.newId().slice(0, 13),
    };
    if (id && (await writeAsLaterRelease(this.storage, id, commit)))
      story.addedField = LATER_FIELD;
  }

  private async serve(
    request: ApiRequest,
    sender: Link,
  ): Promise<ApiResponse | null> {
    const ids = await this.recordsPushedBy(request);
    const status = ids
      .map((id) => this.broken.get(id))
      .find((each) => each !== undefined);
    if (status !== undefined)
      return status === null ? null : errorResponse(status, "bad_gateway");
    const phone = this.phones.findIndex(({ link }) => link === sender);
    for (const id of ids) this.riders.stories.get(id)?.sentBy(phone);
    return this.api.transport(request);
  }

  private async recordsPushedBy({
    method,
    path,
    query,
    body,
  }: ApiRequest): Promise<string[]> {
    if (
      method === "GET" ||
      path === "/sync/upload" ||
      path.endsWith("/original")
    )
      return [];
    const { repository, userId } = this.storage;
    let { changes } = (
      method === "PUT"
        ? JSON.parse(body as string)
        : unpackUpload(body as Uint8Array, inflate).push
    ) as PushRequest;
    if (query?.changes) {
      const parts = await repository.transaction(userId, (account) =>
        account.uploadParts(String(query.changes)),
      );
      const packed = Buffer.concat(parts);
      if (packed.length === parseInt(String(query.changes)))
        changes = unpackJson(packed, inflate) as typeof changes;
    }
    return changes.map(({ record }) => record.id);
  }

  /** With no trigger but their own timers, the queues must send all but `except`. */
  private async drain(except: Map<string, unknown>): Promise<void> {
    await this.clock.advance(
      LONGEST_WAIT_MS * (except.size > 2 ? 3 : 1),
      this.network.settle,
    );
    for (const phone of this.phones)
      for (const { record, refusal } of await unsentRowsOf(phone))
        assert(
          except.has(record.id) || refusal?.code === "too_large",
          "a queue did not drain",
        );
  }

  /** Links that cut connections stay so. */
  private async heal(): Promise<void> {
    for (const phone of this.phones) {
      Object.assign(phone.link, { online: true, fates: [] });
      phone.statementsToLive = Infinity;
    }
    await this.relaunchKilled();
    await this.network.releaseAll();
    await this.drain(this.broken);
    this.broken.clear();
    await this.drain(this.broken);
    for (const { queue } of [...this.phones, ...this.phones])
      await queue.sync("retry");
  }
}
