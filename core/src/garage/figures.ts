import type { Bike, Component, MaintenanceEvent } from "../contract";
import type { Units } from "../units";
import { placeInLine, successorId } from "./lineage";
import { readOdometer, type MeterReader, type Odometer } from "./odometer";
import { wearOf, type Wear } from "./wear";

type Identified<Fields> = Fields & { id: string };

export interface GarageRecords {
  units?: Units;
  bikes: Identified<Bike>[];
  components: Identified<Component>[];
  events: Identified<MaintenanceEvent>[];
}

export interface BikeFigures {
  totalKm: number;
}

export interface ComponentFigures {
  status: "active" | "retired";
  /** `kmAtInstall` and what the bike rode while the part was fitted. */
  totalKm: number;
  /** The part's `totalKm` when it was last serviced; 0 if it never was. */
  lastServiceKm: number;
  lastServiceAt: string | null;
  kmSinceService: number;
  wear: Wear;
}

export interface EventFigures {
  /** The bike's `totalKm` on that date. */
  bikeKm: number;
}

/** By record id. A part or an event whose bike is unknown has no figures. */
export interface GarageFigures {
  bikes: Map<string, BikeFigures>;
  components: Map<string, ComponentFigures>;
  events: Map<string, EventFigures>;
}

const toMeters = (km: number): number => Math.round(km * 1000);

function componentFigures(
  part: Component,
  lastServiceAt: string | null,
  odometer: Odometer,
  units: Units,
): ComponentFigures {
  const fittedAtM = odometer(part.bikeId, part.installedAt);
  const endM = odometer(part.bikeId, part.retiredAt);
  const partMetersAt = (bikeM: number): number =>
    toMeters(part.kmAtInstall) + Math.max(0, Math.min(bikeM, endM) - fittedAtM);
  const totalM = partMetersAt(endM);
  const servicedM = lastServiceAt
    ? partMetersAt(odometer(part.bikeId, lastServiceAt))
    : 0;
  return {
    status: part.retiredAt ? "retired" : "active",
    totalKm: totalM / 1000,
    lastServiceKm: servicedM / 1000,
    lastServiceAt,
    kmSinceService: (totalM - servicedM) / 1000,
    wear: wearOf((totalM - servicedM) / 1000, part.serviceIntervalKm, units),
  };
}

/** A part with a successor is retired, even if another phone's late write cleared its `retiredAt`. */
function withRetirement(
  components: Identified<Component>[],
): Identified<Component>[] {
  const fittings = new Map(
    components.map((it) => [placeInLine(it.id), it.installedAt]),
  );
  return components.map((part) => ({
    ...part,
    retiredAt:
      part.retiredAt ?? fittings.get(placeInLine(successorId(part.id))) ?? null,
  }));
}

/** Every garage figure, for the phone and the server alike. */
export async function deriveFigures(
  records: GarageRecords,
  readMeters: MeterReader,
): Promise<GarageFigures> {
  const startM = new Map(
    records.bikes.map((it) => [it.id, toMeters(it.startKm)]),
  );
  const parts = withRetirement(records.components).filter((part) =>
    startM.has(part.bikeId),
  );
  const bikeOfPart = new Map(parts.map((part) => [part.id, part.bikeId]));
  const events = records.events.flatMap((event) => {
    const bikeId = bikeOfPart.get(event.componentId);
    return bikeId ? [{ ...event, bikeId }] : [];
  });

  const instants = new Map(records.bikes.map(({ id }) => [id, [] as string[]]));
  for (const { bikeId, installedAt, retiredAt } of parts)
    instants.get(bikeId)?.push(installedAt, retiredAt ?? installedAt);
  const lastServices = new Map<string, string>();
  for (const { bikeId, componentId, type, date } of events) {
    instants.get(bikeId)?.push(date);
    if (type === "service" && date > (lastServices.get(componentId) ?? ""))
      lastServices.set(componentId, date);
  }

  const odometer = await readOdometer(instants, readMeters);
  const bikeKm = (bikeId: string, date?: string): number =>
    ((startM.get(bikeId) ?? 0) + odometer(bikeId, date)) / 1000;
  return {
    bikes: new Map(
      records.bikes.map(({ id }) => [id, { totalKm: bikeKm(id) }]),
    ),
    components: new Map(
      parts.map((part) => [
        part.id,
        componentFigures(
          part,
          lastServices.get(part.id) ?? null,
          odometer,
          records.units ?? "metric",
        ),
      ]),
    ),
    events: new Map(
      events.map(({ id, bikeId, date }) => [
        id,
        { bikeKm: bikeKm(bikeId, date) },
      ]),
    ),
  };
}
