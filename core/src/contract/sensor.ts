import { z } from "zod";
import { name, wholeBetween } from "./values";

export const sensorSchema = z.object({
  kind: z.enum(["hr", "speed_cadence", "power"]),
  name,
  wheelCircMm: wholeBetween(500, 3500),
});
type Sensor = z.infer<typeof sensorSchema>;
export type SensorKind = Sensor["kind"];
export const SENSOR_KINDS = sensorSchema.shape.kind.options;
