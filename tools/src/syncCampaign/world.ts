import { inflateAtMost as inflate } from "@ride-tracker/backend";
import type { ApiRequest } from "@ride-tracker/core/api";
import type { PushRequest } from "@ride-tracker/core/contract";
import { InMemoryApi } from "@ride-tracker/core/in-memory-api";
import { selectRows, type Writer } from "@ride-tracker/core/store";
import {
  LONGEST_WAIT_MS,
  countOwed,
  loadRideTrack,
  unpackUpload,
} from "@ride-tracker/core/sync";
import {
  SyncService,
  type SyncRepository,
} from "@ride-tracker/core/sync-server";
import { decodeTrack } from "@ride-tracker/core/track";
import assert from "node:assert/strict";
import { madeUpRide } from "../madeUpRide";
import { VirtualClock } from "./clock";
import { RecordStory } from "./expectations";
import { Network, type Link } from "./network";
import { Phone } from "./phone";
import type { Scenario, Step } from "./steps";

/** Where the server keeps one fresh account. */
export interface ServerStorage {
  repository: SyncRepository;
  userId: string;
  /** Returns the way to restore this moment. */
  backUp(): Promise<() => unknown>;
}

const STEP_MS = 1000;

/** Three phones on one account, a server, and the network between them. */
export class World {
  private readonly clock = new VirtualClock();
  private readonly network: Network;
  private readonly phones: Phone[];
  private readonly stories = new Map<string, RecordStory>();
  private readonly tracks = new Map<string, Uint8Array>();
  private restore?: () => unknown;
  private orderly: boolean;
  private count = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly storage: ServerStorage,
  ) {
    const { clock, newId } = this;
    const api = new InMemoryApi(
      new SyncService(storage.repository, {
        now: () => clock.now,
        newId,
        inflate,
      }),
    );
    this.network = new Network((request, link) => {
      this.noteSent(request, link);
      return api.transport(request);
    });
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
      await this.check();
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
      return this.network.releaseAll().then(this.restore);

    const phone = this.phones[step.phone];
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
      case "setClock":
        this.orderly = false;
        return (phone.skewMs = step.skewMs);
      default:
        // Not awaited: if the app is killed in this write, it never returns, and counts for nothing.
        return void phone.store
          .write((writer) => this.write(step, writer))
          .then((note) => note?.());
    }
  }

  /** Returns how to add the change to its record's story, once it has committed. */
  private async write(
    step: Extract<
      Step,
      { action: "save" | "edit" | "togglePublic" | "delete" }
    >,
    writer: Writer,
  ): Promise<(() => unknown) | undefined> {
    const kind = step.action === "togglePublic" ? "ride" : step.kind;
    if (step.action === "save") {
      const id = this.newId();
      const { ride, track } = madeUpRide({ seed: this.count, seconds: 5 });
      if (kind === "ride") await writer.createRide(id, ride, track);
      else
        await writer.create("bike", id, {
          name: "Bike",
          type: "road",
          startKm: 0,
          archived: false,
        });
      return () => [
        this.stories.set(id, new RecordStory(kind)),
        this.tracks.set(id, track),
      ];
    }
    const rows = await selectRows(
      writer.sql,
      "WHERE kind = ? AND NOT deleted ORDER BY id",
      [kind],
    );
    const record = rows[step.pick % rows.length]?.record;
    const story = this.stories.get(record?.id);
    if (!story) return undefined;
    if (step.action === "delete") {
      await writer.remove(kind, record.id);
      return () => (story.deleted = true);
    }
    if (step.action === "togglePublic") {
      await writer.update("ride", record.id, { isPublic: !record.isPublic });
      return () => story.setPrivacy(step.phone, !record.isPublic);
    }
    const field = kind === "ride" ? step.field : "name";
    const value = `Edit ${++this.count}`;
    await writer.update(kind, record.id, { [field]: value });
    return () => story.edits.push({ field, value, replaced: record[field] });
  }

  private noteSent({ method, body }: ApiRequest, sender: Link): void {
    if (method === "GET") return;
    const push = (
      method === "PUT"
        ? JSON.parse(body as string)
        : unpackUpload(body as Uint8Array, inflate).push
    ) as PushRequest;
    const phone = this.phones.findIndex(({ link }) => link === sender);
    for (const { record } of push.changes)
      this.stories.get(record.id)?.sentBy(phone);
  }

  private async heal(): Promise<void> {
    for (const phone of this.phones) {
      Object.assign(phone.link, { online: true, fates: [] });
      phone.statementsToLive = Infinity;
    }
    await this.relaunchKilled();
    await this.network.releaseAll();
    // With no trigger but their own timers, the queues must drain.
    await this.clock.advance(LONGEST_WAIT_MS, this.network.settle);
    for (const { store } of this.phones) {
      const { pendingRides, pendingChanges } = await countOwed(store);
      assert.equal(pendingRides + pendingChanges, 0, "a queue did not drain");
    }
    for (const { queue } of [...this.phones, ...this.phones])
      await queue.sync("retry");
  }

  private async check(): Promise<void> {
    const { repository, userId } = this.storage;
    assert.deepEqual(this.network.serverErrors, []);
    for (const kind of ["ride", "bike"] as const) {
      const onServer = (await repository.page(userId, kind, 0, 1000))
        .map(({ record }) => record)
        .sort((a, b) => a.id.localeCompare(b.id));
      const stories = [...this.stories].filter(
        ([, story]) => story.kind === kind,
      );
      assert.equal(
        onServer.length,
        stories.length,
        `the number of ${kind} records`,
      );
      for (const [id, story] of stories)
        story.check(
          onServer.find((record) => record.id === id),
          this.orderly,
        );

      for (const { store, api } of this.phones) {
        const rows = await store.database.read((sql) =>
          selectRows(sql, "WHERE kind = ? ORDER BY id", [kind]),
        );
        assert.deepEqual(
          rows,
          onServer.map((record) => ({
            record,
            edits: {},
            syncState: "synced",
            refusal: null,
          })),
        );
        for (const { id } of kind === "ride" ? await store.list("ride") : []) {
          assert.deepEqual(
            await loadRideTrack(store, api, id),
            decodeTrack(this.tracks.get(id) as Uint8Array),
          );
        }
      }
    }
  }
}
