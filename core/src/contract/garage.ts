import { z } from "zod";
import { between, instant, name, text, uuid, wholeBetween } from "./values";

const kilometers = between(0, 1_000_000);

export const bikeSchema = z.object({
  name,
  type: z.enum(["city", "road", "gravel", "mtb"]),
  startKm: kilometers,
  archived: z.boolean(),
});
export type Bike = z.infer<typeof bikeSchema>;

export const componentSchema = z.object({
  bikeId: uuid,
  kind: z.enum([
    "chain",
    "cassette",
    "tire_front",
    "tire_rear",
    "brake_pads",
    "other",
  ]),
  label: name,
  installedAt: instant,
  /** Kilometers that the part had been ridden when it was added. */
  kmAtInstall: kilometers,
  serviceIntervalKm: wholeBetween(1, 1_000_000),
  retiredAt: instant.nullable(),
  remindedAt: instant.nullable(),
});
export type Component = z.infer<typeof componentSchema>;

export const maintenanceEventSchema = z.object({
  componentId: uuid,
  type: z.enum(["service", "replace"]),
  date: instant,
  bikeKm: kilometers,
  note: text(2000),
});
export type MaintenanceEvent = z.infer<typeof maintenanceEventSchema>;
