import { z } from "zod";

export const MANIFEST_NAME = "bike-ride-tracker.json";
export const MAX_MANIFEST_BYTES = 64 * 1024 * 1024;

/** The kinds that an export holds beside rides, by their keys in the manifest. */
export const LISTED_KINDS = {
  bikes: "bike",
  components: "component",
  maintenance: "maintenance",
  routes: "route",
} as const;

// Each record's own fields are checked when it is created, so that a bad one stops no other.
const records = z.array(z.looseObject({ id: z.string() }));
const path = z.string().optional();

export const manifestSchema = z.object({
  format: z.literal(1),
  /** `files` has their paths in the zip. `track` is in the app's own encoding, which is exact at any length. */
  rides: z.array(
    z.looseObject({
      id: z.string(),
      files: z.object({ gpx: path, track: path, original: path }),
    }),
  ),
  bikes: records,
  components: records,
  maintenance: records,
  routes: records,
});
export type Manifest = z.infer<typeof manifestSchema>;
