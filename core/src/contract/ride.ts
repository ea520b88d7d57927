import { z } from "zod";
import { between, instant, name, text, uuid, wholeBetween } from "./values";

// Wide on purpose: an odd figure must never be why a ride cannot be saved.
const amount = between(0, 1e10);
const count = wholeBetween(0, 1e10);

export const NOTES_MAX_LENGTH = 10_000;
export const MAX_SPLITS = 50_000;

const splitSchema = z.object({
  /** 1 for the first kilometer. */
  index: count,
  distanceM: amount,
  sec: amount,
  /** The part of the distance that was covered while auto-paused, if any. */
  pushedM: amount.optional(),
  ascentM: amount.nullable(),
  avgHr: count.nullable(),
});
export type Split = z.infer<typeof splitSchema>;

/** What the metrics accumulator computes. `null` means not measured. */
export const rideFiguresSchema = z.object({
  startedAt: instant,
  endedAt: instant,
  movingSec: count,
  distanceM: amount,
  ascentM: amount.nullable(),
  avgKmh: amount,
  maxKmh: amount,
  avgHr: count.nullable(),
  maxHr: count.nullable(),
  avgPowerW: count.nullable(),
  kcal: count,
  splits: z.array(splitSchema).max(MAX_SPLITS),
});
export type RideFigures = z.infer<typeof rideFiguresSchema>;

export const trackSummarySchema = z.object({
  pointCount: count,
  trackChecksum: z.string().regex(/^[0-9a-f]{8}$/),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

export const rideSchema = z.object({
  name,
  notes: text(NOTES_MAX_LENGTH),
  favorite: z.boolean(),
  isPublic: z.boolean(),
  bikeId: uuid.nullable(),
  routeId: uuid.nullable(),
  source: z.enum(["recorded", "gpx", "fit"]),
  ...rideFiguresSchema.shape,
  ...trackSummarySchema.shape,
});
export type Ride = z.infer<typeof rideSchema>;
