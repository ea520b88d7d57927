import { z } from "zod";
import { name, wholeBetween } from "./values";

export const sensorSchema = z.object({
  kind: z.enum(["hr", "speed_cadence", "power"]),
  name,
  wheelCircMm: wholeBetween(500, 3500),
});
export type SensorKind = z.infer<typeof sensorSchema>["kind"];
export const SENSOR_KINDS = sensorSchema.shape.kind.options;
