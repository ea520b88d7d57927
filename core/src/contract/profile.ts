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
