import { toInstant, type BikeForm, type ComponentForm } from "../contract";
import { getRecord, type Store, type Stored, type Writer } from "../store";
import { replacementEventId, successorId } from "./lineage";

export async function addBike(store: Store, form: BikeForm): Promise<string> {
  const id = store.environment.newId();
  await store.write((writer) =>
    writer.create("bike", id, { ...form, archived: false }),
  );
  return id;
}

/** Fits the part now: rides that started earlier do not wear it. */
export async function addComponent(
  store: Store,
  bikeId: string,
  form: ComponentForm,
): Promise<string> {
  const id = store.environment.newId();
  await store.write((writer) =>
    writer.create("component", id, {
      ...form,
      bikeId,
      installedAt: toInstant(store.environment.now()),
      retiredAt: null,
      remindedAt: null,
    }),
  );
  return id;
}

/** Does nothing to a part that is gone. */
function workOn(
  store: Store,
  componentId: string,
  work: (
    writer: Writer,
    part: Stored<"component">,
    date: string,
  ) => Promise<unknown>,
): Promise<void> {
  return store.write(async (writer) => {
    const part = await getRecord(writer.sql, "component", componentId);
    if (!part) return;
    // Even on a clock that runs behind, work follows the fitting and the reminder.
    const earliest = Date.parse(part.remindedAt ?? part.installedAt) + 1;
    await work(
      writer,
      part,
      toInstant(Math.max(store.environment.now(), earliest)),
    );
  });
}

export function logService(
  store: Store,
  componentId: string,
  note: string,
): Promise<void> {
  return workOn(store, componentId, (writer, _part, date) =>
    writer.create("maintenance", store.environment.newId(), {
      componentId,
      type: "service",
      date,
      note,
    }),
  );
}

/** Retires the part and fits a new one like it. Repeating it changes nothing. */
export function replaceComponent(
  store: Store,
  componentId: string,
  note: string,
): Promise<void> {
  return workOn(store, componentId, async (writer, part, date) => {
    const fitted = await writer.create("component", successorId(componentId), {
      ...part,
      installedAt: date,
      kmAtInstall: 0,
      retiredAt: null,
      remindedAt: null,
    });
    if (!fitted) return;
    await writer.update("component", componentId, { retiredAt: date });
    await writer.create("maintenance", replacementEventId(componentId), {
      componentId,
      type: "replace",
      date,
      note,
    });
  });
}

/** Takes the part off the bike. Its history stays. */
export function retireComponent(
  store: Store,
  componentId: string,
): Promise<void> {
  return workOn(store, componentId, (writer, _part, retiredAt) =>
    writer.update("component", componentId, { retiredAt }),
  );
}
