import { madeUpRide } from "@ride-tracker/tools/madeUpRide";
import { VirtualClock } from "@ride-tracker/tools/virtualClock";
import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { inflateRawSync } from "node:zlib";
import { ApiClient, fixedToken } from "../../src/api";
import { InMemoryApi, InMemoryRepository } from "../../src/in-memory-api";
import { RetryQueue, syncOnce } from "../../src/sync";
import { SyncService } from "../../src/sync-server";
import { openTestStore } from "./stores";

export const fitBytes = (length = 100) =>
  new Uint8Array(
    Buffer.from("\x0e\x10\0\0\0\0\0\0.FIT".padEnd(length, "ride")),
  );

export async function saveRide(
  store,
  { seconds = 60, original = undefined, ...fields } = {},
) {
  const id = randomUUID();
  const { ride, track } = madeUpRide({ seconds });
  await store.write((writer) =>
    writer.createRide(id, { ...ride, ...fields }, track, original),
  );
  return id;
}

/** One account on the in-memory API, on a clock that tests move. */
export function syncWorld() {
  const clock = new VirtualClock();
  const repository = new InMemoryRepository();
  const inflate = (packed, maxOutputLength) =>
    inflateRawSync(packed, { maxOutputLength });
  const server = new InMemoryApi(
    new SyncService(repository, {
      now: () => clock.now,
      newId: randomUUID,
      inflate,
    }),
  );

  async function newPhone(skewMs = 0, file = ":memory:") {
    const store = await openTestStore({
      file,
      now: () => clock.now + phone.skewMs,
    });
    const device = {
      id: async () => phone.deviceId,
      isMetered: async () => phone.isMetered,
    };
    const phone = {
      store,
      skewMs,
      deviceId: randomUUID(),
      isMetered: false,
      statuses: [],
      requests: [],
      schedule: null,
      /** Stands between the phone and the server; tests replace it. */
      carry: server.transport,
      api: new ApiClient((request) => {
        phone.requests.push({ ...request, at: clock.now });
        return phone.carry(request);
      }, fixedToken("rider")),
      sync: (options?) => syncOnce(store, phone.api, { device, ...options }),
      save: (fields?) => saveRide(store, fields),
      edit: (id, patch) =>
        store.write((writer) => writer.update("ride", id, patch)),
      remove: (id) => store.write((writer) => writer.remove("ride", id)),
      ride: (id) => store.get("ride", id),
      startQueue: (savedSchedule?) =>
        new RetryQueue({
          store,
          api: phone.api,
          savedSchedule,
          device,
          onStatus: (status) => {
            phone.statuses.push(status);
            phone.schedule = status.schedule;
          },
          setTimer: clock.setTimer,
          random: () => (phone.requests.length * 0.618) % 1,
        }),
    };
    return phone;
  }

  /** Two phones that both hold one synced ride. */
  async function twoPhones(skewOfFirstMs = 0, fields = {}) {
    const [a, b] = [await newPhone(skewOfFirstMs), await newPhone()];
    const id = await a.save(fields);
    await syncAll(a, b);
    await wait(60_000);
    return { a, b, id };
  }

  /** Twice round, so that everyone has heard from everyone. */
  async function syncAll(...phones) {
    for (const phone of [...phones, ...phones]) await phone.sync();
  }

  const wait = async (ms) => {
    await setImmediate();
    await clock.advance(ms, setImmediate);
  };
  const ridesOnServer = async () =>
    (await repository.page("rider", "ride", 0, 1000)).map(
      ({ record }) => record,
    );
  return {
    clock,
    repository,
    server,
    newPhone,
    twoPhones,
    syncAll,
    wait,
    ridesOnServer,
  };
}
