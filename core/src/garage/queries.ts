import { COMPONENT_KINDS, PROFILE_ID } from "../contract";
import { getRecord, listRecords, type Sql, type Stored } from "../store";
import { foldForSearch } from "../text";
import {
  deriveFigures,
  type BikeFigures,
  type ComponentFigures,
  type EventFigures,
} from "./figures";
import type { MeterReader } from "./odometer";

export type Part = Stored<"component"> & ComponentFigures;
export type HistoryEntry = Stored<"maintenance"> &
  EventFigures & { part: Part };

export type GarageBike = Stored<"bike"> &
  BikeFigures & {
    /** The parts that are fitted now. */
    parts: Part[];
    /** Newest first, retired parts included. */
    history: HistoryEntry[];
  };

function rideIndexReader(sql: Sql): MeterReader {
  return async (spans) => {
    const rows = await sql.all<{ meters: number }>(
      `SELECT (
         SELECT total(round(distance_m)) FROM ride_index
         WHERE bike_id = span.value ->> 'bikeId'
           AND started_at >= span.value ->> 'from'
           AND started_at < span.value ->> 'to'
       ) AS meters
       FROM json_each(?) AS span ORDER BY span.key`,
      [JSON.stringify(spans)],
    );
    return rows.map((row) => row.meters);
  };
}

const ascending = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

/** By name, the archived ones last. */
export async function listBikes(sql: Sql): Promise<Stored<"bike">[]> {
  return (await listRecords(sql, "bike")).sort(
    (a, b) =>
      Number(a.archived) - Number(b.archived) ||
      ascending(foldForSearch(a.name), foldForSearch(b.name)),
  );
}

function inFittingOrder(
  a: Stored<"component">,
  b: Stored<"component">,
): number {
  return (
    COMPONENT_KINDS.indexOf(a.kind) - COMPONENT_KINDS.indexOf(b.kind) ||
    ascending(a.label, b.label)
  );
}

/** Every bike with its kilometers, parts and history, in the order of `listBikes`. */
export async function loadGarage(sql: Sql): Promise<GarageBike[]> {
  const bikes = await listBikes(sql);
  const components = await listRecords(sql, "component");
  const events = await listRecords(sql, "maintenance");
  const figures = await deriveFigures(
    {
      bikes,
      components,
      events,
      units: (await getRecord(sql, "profile", PROFILE_ID))?.units,
    },
    rideIndexReader(sql),
  );

  const garage = new Map<string, GarageBike>();
  for (const bike of bikes) {
    const derived = figures.bikes.get(bike.id);
    if (derived)
      garage.set(bike.id, { ...bike, ...derived, parts: [], history: [] });
  }
  const parts = new Map<string, Part>();
  for (const component of components.sort(inFittingOrder)) {
    const derived = figures.components.get(component.id);
    if (!derived) continue;
    const part = { ...component, ...derived };
    parts.set(part.id, part);
    if (part.status === "active") garage.get(part.bikeId)?.parts.push(part);
  }
  for (const event of events.sort((a, b) => ascending(b.date, a.date))) {
    const part = parts.get(event.componentId);
    const derived = figures.events.get(event.id);
    if (part && derived)
      garage.get(part.bikeId)?.history.push({ ...event, ...derived, part });
  }
  return [...garage.values()];
}

/** The bike to offer for a new ride: of those not archived, the one ridden last. */
export async function defaultBikeId(sql: Sql): Promise<string | null> {
  const inUse = (await listBikes(sql)).filter((bike) => !bike.archived);
  const [latest] = await sql.all<{ id: string }>(
    `SELECT bike.value AS id FROM json_each(?) AS bike
     ORDER BY (SELECT max(started_at) FROM ride_index WHERE bike_id = bike.value) DESC, bike.key
     LIMIT 1`,
    [JSON.stringify(inUse.map((bike) => bike.id))],
  );
  return latest?.id ?? null;
}
