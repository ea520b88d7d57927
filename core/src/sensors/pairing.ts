import { NAME_MAX_LENGTH } from "../contract";
import {
  listRecords,
  readSetting,
  writeSetting,
  type Sql,
  type Store,
  type Stored,
} from "../store";
import type { NearbySensor } from "./radio";

/** A 700×25C road wheel. */
const DEFAULT_WHEEL_MM = 2105;

/** `deviceId` is `null` for a sensor that was paired on another phone. */
export type KnownSensor = Stored<"sensor"> & { deviceId: string | null };

// Device ids by sensor id. They differ from phone to phone, so they do not sync.
const PAIRINGS = "sensorPairings";

async function readPairings(sql: Sql): Promise<Record<string, string>> {
  return (await readSetting<Record<string, string>>(sql, PAIRINGS)) ?? {};
}

export async function listSensors(sql: Sql): Promise<KnownSensor[]> {
  const pairings = await readPairings(sql);
  return (await listRecords(sql, "sensor")).map((sensor) => ({
    ...sensor,
    deviceId: pairings[sensor.id] ?? null,
  }));
}

export function isPaired(nearby: NearbySensor, known: KnownSensor[]): boolean {
  return known.some(
    ({ deviceId, kind }) =>
      deviceId === nearby.deviceId && kind === nearby.kind,
  );
}

/** A sensor of that name from another phone is taken over, with its wheel size. */
export async function pairSensor(
  store: Store,
  nearby: NearbySensor,
  fallbackName: string,
): Promise<void> {
  const { kind, deviceId } = nearby;
  // Some sensors pad their name with NULs.
  const advertised = nearby.name?.replaceAll("\0", "").trim();
  const name = (advertised || fallbackName).slice(0, NAME_MAX_LENGTH);
  await store.write(async (writer) => {
    const known = await listSensors(writer.sql);
    if (isPaired(nearby, known)) return;
    const id =
      known.find((it) => !it.deviceId && it.kind === kind && it.name === name)
        ?.id ?? store.environment.newId();
    await writer.create("sensor", id, {
      kind,
      name,
      wheelCircMm: DEFAULT_WHEEL_MM,
    });
    const pairings = await readPairings(writer.sql);
    await writeSetting(writer.sql, PAIRINGS, { ...pairings, [id]: deviceId });
    // Taking one over changes no record, but lists and links must follow.
    writer.changedKinds.add("sensor");
  });
}

export function forgetSensor(store: Store, sensorId: string): Promise<void> {
  return store.write(async (writer) => {
    const { [sensorId]: forgotten, ...others } = await readPairings(writer.sql);
    await writeSetting(writer.sql, PAIRINGS, others);
    await writer.remove("sensor", sensorId);
  });
}
