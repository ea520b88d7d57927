import { z } from "zod";
import { userSchema } from "./auth";
import { latitude, longitude, uuid } from "./values";

/** The name in `/u/:name`. Plain letters only, so that none can pass for another. */
export const handle = z
  .string("required")
  .trim()
  .overwrite((typed) => typed.replace(/^@/, ""))
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9_-]{2,29}$/, "notAHandle");

export const handleRequestSchema = z.object({ handle });

export const accountDetailsSchema = z.object({
  user: userSchema,
  handle: z.string().nullable(),
  /** Places the hidden circles, on the server and on posters alike. */
  privacySecret: z.string(),
  /** The origin that links start with. */
  publicUrl: z.string(),
});
export type AccountDetails = z.infer<typeof accountDetailsSchema>;

export const profilePath = (name: string): string => `/u/${name}`;
export const ridePath = (id: string): string => `/r/${id}`;

export const publicRideSchema = z.object({
  id: uuid,
  name: z.string(),
  date: z.iso.date(),
  distanceM: z.number(),
  movingSec: z.number(),
  ascentM: z.number().nullable(),
  lines: z.array(z.array(z.object({ lat: latitude, lon: longitude }))),
});
export type PublicRide = z.infer<typeof publicRideSchema>;

export const sharedRideSchema = publicRideSchema.extend({
  /** `null` unless the rider's profile is public too. */
  rider: z
    .object({ displayName: z.string(), handle: z.string().nullable() })
    .nullable(),
});
export type SharedRide = z.infer<typeof sharedRideSchema>;

export const publicProfileSchema = z.object({
  displayName: z.string(),
  handle: z.string(),
  level: z.int(),
  totalKm: z.number(),
  yearKm: z.number(),
  /** One page, newest first. */
  rides: z.array(publicRideSchema),
  more: z.boolean(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const MEDIA_MAX_BYTES = 10 * 1024 * 1024;
export const mediaReplySchema = z.object({ id: uuid, url: z.string() });
export type MediaReply = z.infer<typeof mediaReplySchema>;
