import {
  toInstant,
  type BikeForm,
  type ComponentForm,
  type MaintenanceEvent,
} from "../contract";
import {
  getRecord,
  listRecords,
  readRow,
  type Store,
  type Stored,
  type Writer,
} from "../store";
import { placeInLine, replacementEventId, successorId } from "./lineage";

export async function addBike(store: Store, form: BikeForm): Promise<string> {
  const id = store.environment.newId();
  await store.write((writer) =>
    writer.create("bike", id, { ...form, archived: false }),
  );
  return id;
}

/** Rides that started before its fitting, which is now unless the form says otherwise, do not wear it. */
export async function addComponent(
  store: Store,
  bikeId: string,
  form: ComponentForm,
): Promise<string> {
  const id = store.environment.newId();
  const installedAt = form.installedAt ?? toInstant(store.environment.now());
  await store.write((writer) =>
    writer.create("component", id, {
      ...form,
      bikeId,
      installedAt,
      retiredAt: null,
      remindedAt: null,
    }),
  );
  return id;
}

/** Does nothing to a part that is gone. Without `doneAt` the work is done now. */
function workOn(
  store: Store,
  componentId: string,
  doneAt: string | undefined,
  work: (
    writer: Writer,
    part: Stored<"component">,
    date: string,
  ) => Promise<unknown>,
): Promise<void> {
  return store.write(async (writer) => {
    const part = await getRecord(writer.sql, "component", componentId);
    if (!part) return;
    // Even on a clock that runs behind, work follows the fitting, and work done now follows the reminder.
    const earliest =
      Date.parse((doneAt ? null : part.remindedAt) ?? part.installedAt) + 1;
    await work(
      writer,
      part,
      toInstant(
        Math.max(
          doneAt ? Date.parse(doneAt) : store.environment.now(),
          earliest,
        ),
      ),
    );
  });
}

export function logService(
  store: Store,
  componentId: string,
  note: string,
  doneAt?: string,
): Promise<void> {
  return workOn(
    store,
    componentId,
    doneAt,
    async (writer, { remindedAt }, date) => {
      await writer.create("maintenance", store.environment.newId(), {
        componentId,
        type: "service",
        date,
        note,
      });
      // That reminder was for the interval before, and must not stand for the new one.
      if (remindedAt && remindedAt >= date)
        await writer.update("component", componentId, { remindedAt: null });
    },
  );
}

/** The first attempt at replacing this part that has not been undone. */
async function currentAttempt(
  { sql }: Writer,
  componentId: string,
): Promise<number> {
  let attempt = 0;
  while (
    (await readRow(sql, "component", successorId(componentId, attempt)))?.record
      .deleted
  )
    attempt++;
  return attempt;
}

/** Retires the part and fits a new one like it. Repeating it changes nothing. */
export function replaceComponent(
  store: Store,
  componentId: string,
  note: string,
  doneAt?: string,
): Promise<void> {
  return workOn(store, componentId, doneAt, async (writer, part, date) => {
    const attempt = await currentAttempt(writer, componentId);
    const fitted = await writer.create(
      "component",
      successorId(componentId, attempt),
      {
        ...part,
        installedAt: date,
        kmAtInstall: 0,
        retiredAt: null,
        remindedAt: null,
      },
    );
    if (!fitted) return;
    await writer.update("component", componentId, { retiredAt: date });
    await writer.create(
      "maintenance",
      replacementEventId(componentId, attempt),
      { componentId, type: "replace", date, note },
    );
  });
}

/** Takes the part off the bike. Its history stays. */
export function retireComponent(
  store: Store,
  componentId: string,
): Promise<void> {
  return workOn(store, componentId, undefined, (writer, _part, retiredAt) =>
    writer.update("component", componentId, { retiredAt }),
  );
}

/** A replacement can be undone only while the part that it fitted has not been replaced in turn. */
export function isRemovable(
  { type, componentId }: MaintenanceEvent,
  history: MaintenanceEvent[],
): boolean {
  const successor = placeInLine(successorId(componentId));
  return (
    type === "service" ||
    !history.some(
      (later) =>
        later.type === "replace" &&
        placeInLine(later.componentId) === successor,
    )
  );
}

/** Removing a replacement puts the old part back, with the services that were logged for the new one. */
export function removeEntry(store: Store, eventId: string): Promise<void> {
  return store.write(async (writer) => {
    const history = await listRecords(writer.sql, "maintenance");
    const event = history.find(({ id }) => id === eventId);
    if (!event || !isRemovable(event, history)) return;
    const { type, componentId } = event;
    await writer.remove("maintenance", eventId);
    if (type === "service") return;
    const fittedId = successorId(
      componentId,
      await currentAttempt(writer, componentId),
    );
    for (const { id } of history.filter(
      (later) => later.componentId === fittedId,
    ))
      await writer.update("maintenance", id, { componentId });
    await writer.remove("component", fittedId);
    await writer.update("component", componentId, { retiredAt: null });
  });
}
