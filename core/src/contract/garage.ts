import { z } from "zod";
import { between, instant, name, text, uuid, wholeBetween } from "./values";

// Totals and wear are not fields: `core/garage` derives them from the rides.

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
  /** When the rider was last told that a service is near. */
  remindedAt: instant.nullable(),
});
export type Component = z.infer<typeof componentSchema>;

export const maintenanceEventSchema = z.object({
  componentId: uuid,
  type: z.enum(["service", "replace"]),
  date: instant,
  note: text(2000),
});
export type MaintenanceEvent = z.infer<typeof maintenanceEventSchema>;

export type ComponentKind = Component["kind"];
export const BIKE_TYPES = bikeSchema.shape.type.options;
export const COMPONENT_KINDS = componentSchema.shape.kind.options;

export const bikeFormSchema = bikeSchema.omit({ archived: true });
export type BikeForm = z.infer<typeof bikeFormSchema>;

export const componentFormSchema = componentSchema
  .pick({
    kind: true,
    label: true,
    kmAtInstall: true,
    serviceIntervalKm: true,
  })
  .extend({ installedAt: instant.optional() });
export type ComponentForm = z.infer<typeof componentFormSchema>;

export const maintenanceFormSchema = maintenanceEventSchema
  .pick({
    note: true,
  })
  .extend({ date: instant.optional() });
