import { z } from "zod";
import { between, language, name, wholeBetween } from "./values";

/** An account has one profile, so every phone writes to the same record. */
export const PROFILE_ID = "me";

export const profileSchema = z.object({
  displayName: name,
  birthYear: wholeBetween(1900, 2200),
  weightKg: between(20, 300),
  maxHrOverride: wholeBetween(100, 230).nullable(),
  goalOverrideKm: between(1, 2000).nullable(),
  units: z.enum(["metric", "imperial"]),
  language,
  isPublic: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

const RIDER_AGE = { min: 3, max: 120 };

/** What a rider may type. The stored year's bounds are wider, so that they hold whatever the date. */
export function typedProfileSchema(now: number): typeof profileSchema {
  const year = new Date(now).getFullYear();
  return profileSchema.extend({
    birthYear: wholeBetween(year - RIDER_AGE.max, year - RIDER_AGE.min),
  });
}
